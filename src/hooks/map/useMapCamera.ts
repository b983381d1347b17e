import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, PixelRatio } from 'react-native';
import type { Camera, Offset, TileRange, Viewport } from '../../types/map';
import { clampCamera, interpolateCamera } from '../../utils/map/mapCamera';
import { getOffsetInViewport } from '../../utils/map/mapProjection';
import {
  DISTRICT_NORTH_WEST,
  getVisibleTileRange,
  isSameTileRange,
} from '../../utils/map/mapTiles';

const ANIMATION_DURATION_MS = 300;

export type MapTransform = {
  /** The offset of the district's north-west corner in the viewport. */
  corner: Animated.ValueXY;
  /** 2 to the power of the zoom level. */
  scale: Animated.Value;
};

type CameraUpdate = (camera: Camera) => Camera;

export type MapCamera = {
  transform: MapTransform;
  tileRange: TileRange;
  getCamera: () => Camera;
  /** Applies `update` at once, and ends any animation. */
  moveCamera: (update: CameraUpdate) => void;
  /** `update` receives the target of a running animation, so that quick presses add up. */
  animateCamera: (update: CameraUpdate) => void;
};

/** Rounded to whole pixels, which keeps the tiles sharp. */
function getCornerOffset(camera: Camera, viewport: Viewport): Offset {
  const { x, y } = getOffsetInViewport(DISTRICT_NORTH_WEST, camera, viewport);
  return { x: PixelRatio.roundToNearestPixel(x), y: PixelRatio.roundToNearestPixel(y) };
}

/** A move changes only `transform`. The caller renders again when other tiles become visible. */
export function useMapCamera(initialCamera: Camera, viewport: Viewport): MapCamera {
  const camera = useRef(initialCamera);
  const targetCamera = useRef(initialCamera);
  const animation = useRef<Animated.CompositeAnimation>(null);
  const [tileRange, setTileRange] = useState(() => getVisibleTileRange(initialCamera, viewport));
  const latestTileRange = useRef(tileRange);
  const [transform] = useState(() => ({
    corner: new Animated.ValueXY(getCornerOffset(initialCamera, viewport)),
    scale: new Animated.Value(2 ** initialCamera.zoom),
  }));

  function applyCamera(nextCamera: Camera): void {
    camera.current = nextCamera;
    transform.corner.setValue(getCornerOffset(nextCamera, viewport));
    transform.scale.setValue(2 ** nextCamera.zoom);

    const nextTileRange = getVisibleTileRange(nextCamera, viewport);
    if (!isSameTileRange(nextTileRange, latestTileRange.current)) {
      latestTileRange.current = nextTileRange;
      setTileRange(nextTileRange);
    }
  }

  function moveCamera(update: CameraUpdate): void {
    animation.current?.stop();
    targetCamera.current = clampCamera(update(camera.current), viewport);
    applyCamera(targetCamera.current);
  }

  function animateCamera(update: CameraUpdate): void {
    animation.current?.stop();
    const start = camera.current;
    const end = clampCamera(update(targetCamera.current), viewport);
    targetCamera.current = end;

    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => applyCamera(interpolateCamera(start, end, value)));
    animation.current = Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    });
    animation.current.start();
  }

  const handleResize = useEffectEvent(() => moveCamera(() => targetCamera.current));
  useLayoutEffect(() => handleResize(), [viewport.width, viewport.height]);
  useEffect(() => () => animation.current?.stop(), []);

  return { transform, tileRange, getCamera: () => camera.current, moveCamera, animateCamera };
}
