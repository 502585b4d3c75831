import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 64;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 29,
  strokeWidth: 6,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  children: ReactNode;
}

export function ProgressRing({progress, children}: ProgressRingProps) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.successTint} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.success}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
