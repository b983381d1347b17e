import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { LocalTile, Marker, type Region } from 'react-native-maps';
import tileset from '../../assets/map/tileset.json';
import { MapFrame } from '../../components/map/MapFrame';
import { MAP_PIN_HEIGHT, MapPin } from '../../components/map/MapPin';
import { useThemedTileUri } from '../../hooks/map/useThemedTileUri';
import type { Camera, Viewport } from '../../types/map';
import { clampCamera, fitCamera, focusCamera, zoomCamera } from '../../utils/map/mapCamera';
import type { MapViewProps } from '../mapTypes';
import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';

// MapKit can request the level above the visible one, and LocalTile draws nothing for a missing file.
const MAX_ZOOM = tileset.maxZoom - 1;

// MapKit adjusts each region slightly. A smaller difference is not corrected, to avoid a loop.
const ZOOM_TOLERANCE = 0.1;
const DEGREE_TOLERANCE = 0.0001;

function isSimilarCamera(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE &&
    Math.abs(first.center.lat - second.center.lat) < DEGREE_TOLERANCE &&
    Math.abs(first.center.lon - second.center.lon) < DEGREE_TOLERANCE
  );
}

function limitCamera({ center, zoom }: Camera, viewport: Viewport): Camera {
  return clampCamera({ center, zoom: Math.min(zoom, MAX_ZOOM) }, viewport);
}

export function MapView(props: MapViewProps): React.JSX.Element {
  return <MapFrame>{viewport => <MapKitMap {...props} viewport={viewport} />}</MapFrame>;
}

type MapKitMapProps = MapViewProps & { viewport: Viewport };

function MapKitMap({ ref, markers, onPress, viewport }: MapKitMapProps): React.JSX.Element {
  const tileDirectory = useThemedTileUri().replace('file://', '');
  const nativeMap = useRef<NativeMapView>(null);
  const camera = useRef(limitCamera(fitCamera(markers, viewport), viewport));
  const [initialRegion] = useState(() => convertCameraToRegion(camera.current, viewport));

  function animateCamera(nextCamera: Camera): void {
    camera.current = limitCamera(nextCamera, viewport);
    nativeMap.current?.animateToRegion(convertCameraToRegion(camera.current, viewport));
  }

  // The library has no boundary for Apple Maps, so the map returns after a gesture that left the tiles.
  function handleRegionChange(region: Region): void {
    camera.current = convertRegionToCamera(region, viewport);
    if (!isSimilarCamera(camera.current, limitCamera(camera.current, viewport))) {
      animateCamera(camera.current);
    }
  }

  useImperativeHandle(ref, () => ({
    zoomBy: levelCount => animateCamera(zoomCamera(camera.current, viewport, levelCount)),
    showPoint: point => animateCamera(focusCamera(camera.current, point)),
  }));

  return (
    <NativeMapView
      ref={nativeMap}
      initialRegion={initialRegion}
      pitchEnabled={false}
      rotateEnabled={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      <LocalTile
        pathTemplate={`${tileDirectory}/{z}/{x}/{y}.png`}
        tileSize={tileset.tilePixelSize}
      />
      {markers.map(marker => (
        <Marker
          key={marker.label}
          coordinate={{ latitude: marker.point.lat, longitude: marker.point.lon }}
          centerOffset={{ x: 0, y: -MAP_PIN_HEIGHT / 2 }}
        >
          <MapPin marker={marker} />
        </Marker>
      ))}
    </NativeMapView>
  );
}
