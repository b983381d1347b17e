import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clampZoom,
  INITIAL_ZOOM,
  scaleZoom,
  type Zoom,
  type ZoomBounds,
} from '../../utils/files/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const SWIPE_MIN_DISTANCE = 60;
const ANIMATION = { duration: 200, useNativeDriver: true };

type PhotoGestureOptions = {
  pageIndex: number;
  bounds: ZoomBounds;
  /** `pageOffset` is 1 for the next page and -1 for the previous one. */
  onSwipe: (pageOffset: number) => void;
};

type PhotoGestures = {
  gesture: ComposedGesture;
  /** Moves the row of pages. */
  pagerStyle: Animated.WithAnimatedObject<ViewStyle>;
  /** Zooms the photo within its page. */
  zoomStyle: Animated.WithAnimatedObject<ViewStyle>;
};

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise turns the page. */
export function usePhotoGestures({
  pageIndex,
  bounds,
  onSwipe,
}: PhotoGestureOptions): PhotoGestures {
  const zoom = useRef(INITIAL_ZOOM);
  const isSwiping = useRef(false);
  const [pagePosition] = useState(() => new Animated.Value(pageIndex));
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  const animateZoom = useCallback(
    (nextZoom: Zoom) => {
      zoom.current = nextZoom;
      Animated.timing(pagePosition, { ...ANIMATION, toValue: pageIndex }).start();
      Animated.timing(scale, { ...ANIMATION, toValue: nextZoom.scale }).start();
      Animated.timing(offset, { ...ANIMATION, toValue: { x: nextZoom.x, y: nextZoom.y } }).start();
    },
    [pageIndex, pagePosition, scale, offset],
  );
  // Runs again when pageIndex changes, which slides to that page.
  useEffect(() => animateZoom(INITIAL_ZOOM), [animateZoom]);

  function setZoom(nextZoom: Zoom): void {
    zoom.current = nextZoom;
    scale.setValue(nextZoom.scale);
    offset.setValue(nextZoom);
  }

  const pinch = usePinchGesture({
    onActivate() {
      isSwiping.current = false;
      pagePosition.setValue(pageIndex);
    },
    onUpdate({ scaleChange, focalX: x, focalY: y }) {
      setZoom(scaleZoom(zoom.current, zoom.current.scale * scaleChange, { x, y }, bounds));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onActivate({ numberOfPointers }) {
      isSwiping.current = numberOfPointers === 1 && zoom.current.scale === 1;
    },
    onUpdate({ translationX, changeX, changeY }) {
      if (isSwiping.current) {
        pagePosition.setValue(pageIndex - translationX / bounds.viewport.width);
      } else {
        const { x, y } = zoom.current;
        setZoom(clampZoom({ ...zoom.current, x: x + changeX, y: y + changeY }, bounds));
      }
    },
    onDeactivate({ translationX }) {
      if (!isSwiping.current) {
        return;
      }
      animateZoom(INITIAL_ZOOM);
      if (Math.abs(translationX) >= SWIPE_MIN_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate({ x, y }) {
      const targetScale = zoom.current.scale === 1 ? DOUBLE_TAP_SCALE : 1;
      animateZoom(scaleZoom(zoom.current, targetScale, { x, y }, bounds));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    pagerStyle: {
      transform: [{ translateX: Animated.multiply(pagePosition, -bounds.viewport.width) }],
    },
    zoomStyle: { transform: [...offset.getTranslateTransform(), { scale }] },
  };
}
