import {createContext, useContext, useId, useLayoutEffect} from 'react';
import {create} from 'zustand';

/** Whether the enclosing `Screen` has navigation focus. */
export const ScreenFocusContext = createContext(true);

/** The open overlays of the focused screen, oldest first. */
const useOverlayStack = create<{ids: string[]}>(() => ({ids: []}));

/**
 * Adds the calling overlay to the stack while its screen has focus, and returns whether it is on top.
 * Only that one may mount a `Modal`: iOS refuses to present a second one, and keeps
 * a presented one over every screen.
 */
export function useIsTopOverlay(): boolean {
  const id = useId();
  const isScreenFocused = useContext(ScreenFocusContext);

  useLayoutEffect(() => {
    if (!isScreenFocused) return;
    useOverlayStack.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useOverlayStack.setState(({ids}) => ({
        ids: ids.filter(otherId => otherId !== id),
      }));
  }, [id, isScreenFocused]);

  return useOverlayStack(({ids}) => ids.at(-1) === id);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStack(({ids}) => ids.length > 0);
}
