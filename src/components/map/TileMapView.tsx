import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import tileset from '../../assets/map/tileset.json';
import { useMapCamera, type MapTransform } from '../../hooks/map/useMapCamera';
import { useMapGestures } from '../../hooks/map/useMapGestures';
import type { MapViewProps } from '../../platform/mapTypes';
import type { MapMarker, TileRange, Viewport } from '../../types/map';
import { fitCamera, focusCamera, zoomCamera } from '../../utils/map/mapCamera';
import { projectPoint } from '../../utils/map/mapProjection';
import {
  DISTRICT_CORNERS,
  DISTRICT_NORTH_WEST,
  getBoundingBox,
  getParentTileRange,
} from '../../utils/map/mapTiles';
import { MapFrame } from './MapFrame';
import { PositionedMapPin } from './MapPin';
import { TileGrid } from './TileGrid';

/** A MapView made of images and gestures, which needs no native map SDK. */
export function TileMapView(props: MapViewProps): React.JSX.Element {
  return <MapFrame>{viewport => <TileMap {...props} viewport={viewport} />}</MapFrame>;
}

type TileMapProps = MapViewProps & { viewport: Viewport };

function TileMap({ ref, markers, onPress, viewport }: TileMapProps): React.JSX.Element {
  const { t } = useTranslation();
  const mapCamera = useMapCamera(fitCamera(markers, viewport), viewport);
  const gesture = useMapGestures(mapCamera, viewport, onPress);
  const { transform, tileRange, animateCamera } = mapCamera;

  useImperativeHandle(ref, () => ({
    zoomBy: levelCount => animateCamera(camera => zoomCamera(camera, viewport, levelCount)),
    showPoint: point => animateCamera(camera => focusCamera(camera, point)),
  }));

  // The lower level shows through while the tiles of a new level are loading.
  const tileRanges = [getParentTileRange(tileRange), tileRange].filter(
    ({ zoom }) => zoom >= tileset.minZoom,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('map.title')} style={styles.map}>
        <View style={styles.content}>
          {tileRanges.map(range => (
            <TileLayer key={range.zoom} range={range} transform={transform} />
          ))}
          {markers.map(marker => (
            <TileMapMarker key={marker.label} marker={marker} transform={transform} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

type TileLayerProps = { range: TileRange; transform: MapTransform };

/** Offsets are relative to the district: global ones exceed the precision of native layout. */
function TileLayer({ range, transform: { corner, scale } }: TileLayerProps): React.JSX.Element {
  const { left, top, right, bottom } = getBoundingBox(DISTRICT_CORNERS, range.zoom);
  const transform = [
    { translateX: corner.x },
    { translateY: corner.y },
    { scale: Animated.divide(scale, 2 ** range.zoom) },
  ];
  return (
    <Animated.View style={[styles.layer, { width: right - left, height: bottom - top, transform }]}>
      <TileGrid range={range} origin={{ x: left, y: top }} />
    </Animated.View>
  );
}

type TileMapMarkerProps = { marker: MapMarker; transform: MapTransform };

function TileMapMarker({
  marker,
  transform: { corner, scale },
}: TileMapMarkerProps): React.JSX.Element {
  const origin = projectPoint(DISTRICT_NORTH_WEST, 0);
  const { x, y } = projectPoint(marker.point, 0);
  return (
    <PositionedMapPin
      marker={marker}
      x={Animated.add(corner.x, Animated.multiply(scale, x - origin.x))}
      y={Animated.add(corner.y, Animated.multiply(scale, y - origin.y))}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
