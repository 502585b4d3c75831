import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {colors, radii} from '../../../theme';
import {getInitials} from '../describeCustomer';

interface AvatarProps {
  name: string;
}

export function Avatar({name}: AvatarProps) {
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="captionBold" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
});
