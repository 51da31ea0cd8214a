import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/**
 * A tap or a sideways drag, reported as its distance from the view's left
 * edge. A drag up or down is left to the screen, to scroll.
 */
export const useScrub = (
  onMove: (x: number) => void,
  onRelease: (x: number) => void,
  enabled = true,
) => {
  const drag = usePanGesture({
    enabled,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: ({ x }) => onMove(x),
    onUpdate: ({ x }) => onMove(x),
    onDeactivate: ({ x }) => onRelease(x),
  });
  const tap = useTapGesture({
    enabled,
    runOnJS: true,
    maxDistance: 8,
    onActivate: ({ x }) => onRelease(x),
  });
  return useCompetingGestures(drag, tap);
};
