import {StyleSheet, View} from 'react-native';
import {QrCode} from '../../../components/common/QrCode';
import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useMaxBrightness} from '../../../hooks/useMaxBrightness';
import type {RouteProps} from '../../../navigation/types';
import {useBrand, useServices} from '../../../store/context';
import {colors, spacing} from '../../../theme';
import {useKeepScreenOn} from '../hooks/useKeepScreenOn';

export function JoinQrScreen({navigation}: RouteProps<'JoinQr'>) {
  useKeepScreenOn();
  const {name, joinUrl} = useBrand();
  const {shareText} = useServices();
  useMaxBrightness();

  return (
    <Screen
      title="Join QR"
      onClose={navigation.goBack}
      actions={[
        {
          icon: 'share-variant-outline',
          label: 'Share the join link',
          onPress: () => shareText(joinUrl),
        },
      ]}>
      <View style={styles.backdrop}>
        <ScrollContent>
          <View style={styles.invitation}>
            <AppText
              variant="headline"
              color="onPrimary"
              isCentered
              numberOfLines={3}>
              Join {name}
            </AppText>
            <QrCode value={joinUrl} label="QR code of the join link" />
            <AppText color="onPrimaryMuted" isCentered>
              Point your camera here to get your card. There is no app to
              install.
            </AppText>
          </View>
          <Button label="Done" variant="inverse" onPress={navigation.goBack} />
        </ScrollContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.primary},
  invitation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
