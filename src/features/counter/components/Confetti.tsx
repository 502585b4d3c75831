import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {colors} from '../../../theme';

const PARTICLE_COUNT = 16;
const PARTICLE_COLORS = [colors.highlight, colors.onPrimary, colors.accentSoft];

/** Each particle moves horizontally from the origin and stops above the title. */
const PARTICLE_STYLES = Array.from({length: PARTICLE_COUNT}, (_, index) => {
  const direction = index % 2 === 0 ? 1 : -1;
  const transform = [
    {translateX: direction * (60 + index * 5)},
    {translateY: ((index * 23) % 60) - 40},
    {rotate: `${200 + index * 47}deg`},
  ];
  return {
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    transform,
    animationName: {
      from: {transform: [{translateX: 0}, {translateY: 0}, {rotate: '0deg'}]},
      to: {transform},
    },
    animationDuration: 700,
    animationTimingFunction: 'ease-out' as const,
  };
});

export function Confetti() {
  const prefersReducedMotion = useReducedMotion();
  if (prefersReducedMotion) return null;

  return (
    <View style={styles.origin}>
      {PARTICLE_STYLES.map((particleStyle, index) => (
        <Animated.View key={index} style={[styles.particle, particleStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {position: 'absolute', top: '45%', left: '50%'},
  particle: {
    position: 'absolute',
    left: -4,
    width: 7,
    height: 12,
    borderRadius: 2,
  },
});
