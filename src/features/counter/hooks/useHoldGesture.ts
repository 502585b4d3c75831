import {useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useLatestCallback} from '../../../hooks/useLatestCallback';

const HOLD_DURATION_MS = 1500;
/** How far, in points, the touch may move during the hold. */
const MAX_TOUCH_DISTANCE = 24;

/** A 1.5 s press. The gesture alone decides when it is complete; `progress` only shows it. */
export function useHoldGesture(isEnabled: boolean, onComplete: () => void) {
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);
  const handleComplete = useLatestCallback(onComplete);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(isEnabled)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAX_TOUCH_DISTANCE)
        .runOnJS(true)
        .onBegin(() => {
          setIsHolding(true);
          progress.set(0);
          progress.set(
            withTiming(1, {
              duration: HOLD_DURATION_MS,
              easing: Easing.linear,
              reduceMotion: ReduceMotion.Never,
            }),
          );
        })
        .onStart(() => handleComplete())
        .onFinalize(() => {
          setIsHolding(false);
          progress.set(withTiming(0, {duration: 150}));
        }),
    [isEnabled, progress, handleComplete],
  );

  return {gesture, progress, isHolding};
}
