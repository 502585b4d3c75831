import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../../components/common/EmptyState';
import {ScrollContent} from '../../../../components/common/ScrollContent';
import {useServices} from '../../../../store/context';
import {colors} from '../../../../theme';

interface CameraUnavailableProps {
  /** False if the camera is allowed but did not start. */
  isDenied: boolean;
}

export function CameraUnavailable({isDenied}: CameraUnavailableProps) {
  const {openSettings} = useServices();
  return (
    <View style={styles.page}>
      <ScrollContent>
        {isDenied ? (
          <EmptyState
            icon="camera-off-outline"
            title="Allow the camera to scan"
            message="Stampwell needs it to read cards and tickets. Until then, you can type below."
            action={{
              label: 'Open Settings',
              variant: 'secondary',
              onPress: openSettings,
            }}
          />
        ) : (
          <EmptyState
            icon="camera-off-outline"
            tone="warning"
            title="The camera did not start"
            message="Close other apps that use it and open this screen again, or type below."
          />
        )}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
});
