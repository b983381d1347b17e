import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import { createLocationPermission } from './locationPermission';

jest.mock('react-native-geolocation-service', () => ({ requestAuthorization: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('maps the request result "%s" to "%s"', async (result, expected) => {
    GeolocationService.requestAuthorization.mockResolvedValue(result);

    expect(await createLocationPermission().requestPermission()).toBe(expected);
  });

  it.each([
    ['notDetermined', 'denied'],
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('reads the status "%s" as "%s" without a prompt', async (status, expected) => {
    NativeModules.LocationAuthorization = { getStatus: async () => status };

    expect(await createLocationPermission().getPermission()).toBe(expected);
    expect(GeolocationService.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

  function mockRequestResults(fine, coarse) {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse });
  }

  function mockGrantedPermissions(names) {
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => names.includes(name));
  }

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['never_ask_again', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'blocked'],
  ])('maps fine "%s" and coarse "%s" to "%s"', async (fine, coarse, expected) => {
    mockRequestResults(fine, coarse);

    expect(await createLocationPermission().requestPermission()).toBe(expected);
  });

  it.each([
    [[ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION], 'granted'],
    [[ACCESS_COARSE_LOCATION], 'granted'],
    [[], 'denied'],
  ])('reads the grants %j as "%s" without a prompt', async (names, expected) => {
    mockRequestResults('granted', 'granted');
    mockGrantedPermissions(names);

    expect(await createLocationPermission().getPermission()).toBe(expected);
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('reads "blocked" after a request ended with "never_ask_again"', async () => {
    mockRequestResults('never_ask_again', 'never_ask_again');
    mockGrantedPermissions([]);
    const permission = createLocationPermission();

    await permission.requestPermission();

    expect(await permission.getPermission()).toBe('blocked');
  });
});
