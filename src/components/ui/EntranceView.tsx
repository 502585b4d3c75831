import type {ViewProps} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {entrances} from '../../theme';

interface EntranceViewProps extends ViewProps {
  entrance: keyof typeof entrances;
}

/** A view that animates when it mounts, unless the user prefers reduced motion. */
export function EntranceView({
  entrance,
  style,
  ...viewProps
}: EntranceViewProps) {
  const prefersReducedMotion = useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[style, !prefersReducedMotion && entrances[entrance]]}
    />
  );
}
