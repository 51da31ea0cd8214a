import { useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useStableCallback } from './useStableCallback';

/**
 * A tap or a sideways drag, reported as its distance from the view's left
 * edge. A drag up or down is left to the screen, to scroll.
 */
export const useScrub = (
  onMove: (x: number) => void,
  onRelease: (x: number) => void,
  enabled = true,
) => {
  const move = useStableCallback(({ x }: { x: number }) => onMove(x));
  const release = useStableCallback(({ x }: { x: number }) => onRelease(x));
  // A new configuration would be sent to the native side at each render.
  const drag = usePanGesture(
    useMemo(
      (): PanGestureConfig => ({
        enabled,
        runOnJS: true,
        activeOffsetX: [-4, 4],
        failOffsetY: [-12, 12],
        onActivate: move,
        onUpdate: move,
        onDeactivate: release,
      }),
      [enabled, move, release],
    ),
  );
  const tap = useTapGesture(
    useMemo(
      () => ({ enabled, runOnJS: true, maxDistance: 8, onActivate: release }),
      [enabled, release],
    ),
  );
  return useCompetingGestures(drag, tap);
};
