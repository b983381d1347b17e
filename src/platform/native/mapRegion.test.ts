import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';

const camera = { center: { lat: 60, lon: 13 }, zoom: 16 };
const viewport = { width: 256, height: 256 };

// One tile spans 360 / 2^16 degrees of longitude, and at 60° north half as many of latitude.
const region = {
  latitude: 60,
  longitude: 13,
  latitudeDelta: 0.00274658,
  longitudeDelta: 0.00549316,
};

it('converts a camera to a MapKit region', () => {
  expect(convertCameraToRegion(camera, viewport)).toEqual({
    ...region,
    latitudeDelta: expect.closeTo(region.latitudeDelta, 7),
    longitudeDelta: expect.closeTo(region.longitudeDelta, 7),
  });
});

it('converts a MapKit region to a camera', () => {
  expect(convertRegionToCamera(region, viewport)).toEqual({
    ...camera,
    zoom: expect.closeTo(16, 4),
  });
});
