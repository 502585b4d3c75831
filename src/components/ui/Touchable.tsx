import {type ReactNode, useState} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 90,
} as const;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that scales down while it is pressed. */
export function Touchable({style, ...pressableProps}: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        PRESS_TRANSITION,
        isPressed ? styles.pressed : styles.released,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  released: {transform: [{scale: 1}]},
  pressed: {transform: [{scale: 0.97}], opacity: 0.85},
});
