import {StyleSheet, View} from 'react-native';
import {colors, radii, type Tone, tones} from '../../theme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({icon, tone = 'accent', size = 40}: IconBadgeProps) {
  const {color, tint} = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: colors[tint]},
      ]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
