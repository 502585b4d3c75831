import {
  ActivityIndicator,
  type ActivityIndicatorProps,
  View,
} from 'react-native';
import {type ColorName, colors} from '../../theme';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** The accessible name. Without it, the spinner is decorative. */
  label?: string;
  color?: ColorName;
}

/** On a phone, `ActivityIndicator` ignores `aria-*` props, so a `View` carries them. */
export function Spinner({label, color = 'accent', size, style}: SpinnerProps) {
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      style={style}>
      <View aria-hidden>
        <ActivityIndicator size={size} color={colors[color]} />
      </View>
    </View>
  );
}
