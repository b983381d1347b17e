import { Pressable, Text } from 'react-native';
import type { MapViewProps } from '../../src/platform/mapTypes';
import { FakeGeolocation } from './FakeGeolocation';

/** Shows its markers as text. `tapMap` in test/support/map.ts presses it. */
function FakeMapView({ markers, onPress }: MapViewProps) {
  return (
    <Pressable role="img" aria-label="District map" onPress={event => onPress?.(event.point)}>
      {markers.map(({ label, point }) => (
        <Text key={label}>{`${label} at ${point.lat}, ${point.lon}`}</Text>
      ))}
    </Pressable>
  );
}

export function createFakeMapPlatform() {
  return {
    geolocation: new FakeGeolocation(),
    tileDirectoryUri: 'file:///tiles',
    MapView: FakeMapView,
  };
}
