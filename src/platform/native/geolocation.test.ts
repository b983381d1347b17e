import GeolocationService from 'react-native-geolocation-service';
import { geolocation } from './geolocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const coords = { latitude: 52.43, longitude: 13.53 };

it('returns the current position as a point', async () => {
  GeolocationService.getCurrentPosition.mockImplementation(onSuccess => onSuccess({ coords }));

  expect(await geolocation.getCurrentPosition()).toEqual({ lat: 52.43, lon: 13.53 });
});

it('rejects when the position times out', async () => {
  GeolocationService.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(geolocation.getCurrentPosition()).rejects.toThrow('code 3');
});

it.each([
  { intervalMs: 9_999, expectedCount: 1 },
  { intervalMs: 10_000, expectedCount: 2 },
])(
  'reports $expectedCount of two positions $intervalMs ms apart',
  ({ intervalMs, expectedCount }) => {
    const onPosition = jest.fn();
    geolocation.watchPosition(onPosition, jest.fn());
    const [emitPosition] = GeolocationService.watchPosition.mock.lastCall;

    emitPosition({ coords, timestamp: 0 });
    emitPosition({ coords, timestamp: intervalMs });

    expect(onPosition).toHaveBeenCalledTimes(expectedCount);
  },
);

it('clears the watch on unsubscribe', () => {
  const unsubscribe = geolocation.watchPosition(jest.fn(), jest.fn());

  unsubscribe();

  expect(GeolocationService.clearWatch).toHaveBeenCalledWith(7);
});
