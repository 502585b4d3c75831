import {useEffect, useReducer} from 'react';

/** The whole seconds until `deadline` (epoch milliseconds). It renders again each second until 0. */
export function useSecondsLeft(deadline: number): number {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
