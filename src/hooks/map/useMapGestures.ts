import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { MapPoint, Viewport } from '../../types/map';
import { panCamera, zoomCamera } from '../../utils/map/mapCamera';
import { getPointAtOffset } from '../../utils/map/mapProjection';
import type { MapCamera } from './useMapCamera';

const DOUBLE_TAP_DELAY_MS = 250;
const MIN_FLING_DP_PER_SECOND = 300;
// A fling travels as far as the finger would have in this time.
const FLING_SECONDS = 0.15;

/** Drag and fling to pan, pinch or double tap to zoom, and tap to call `onPress`. */
export function useMapGestures(
  { getCamera, moveCamera, animateCamera }: MapCamera,
  viewport: Viewport,
  onPress?: (point: MapPoint) => void,
): ComposedGesture {
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      moveCamera(camera => panCamera(camera, { x: changeX, y: changeY })),
    onDeactivate({ velocityX, velocityY }) {
      if (Math.hypot(velocityX, velocityY) >= MIN_FLING_DP_PER_SECOND) {
        const translation = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        animateCamera(camera => panCamera(camera, translation));
      }
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      moveCamera(camera => zoomCamera(camera, viewport, Math.log2(scaleChange), { x, y })),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({ x, y }) => animateCamera(camera => zoomCamera(camera, viewport, 1, { x, y })),
  });
  const singleTap = useTapGesture({
    onActivate: ({ x, y }) => onPress?.(getPointAtOffset({ x, y }, getCamera(), viewport)),
  });

  const movement = useSimultaneousGestures(pan, pinch);
  const taps = useExclusiveGestures(doubleTap, singleTap);
  return useCompetingGestures(movement, taps);
}
