import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(async ({ service }) => entries.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({ service }) => entries.delete(service));
  setGenericPassword.mockImplementation(async (username, password, { service }) =>
    entries.set(service, { username, password }),
  );
});

it('maps a missing entry to null', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

it('clears the stored token', async () => {
  await tokenStorage.setToken('token');

  await tokenStorage.clearToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('prevents the token from migrating to another device', async () => {
  await tokenStorage.setToken('token');

  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('maps a missing entry of signed-out tokens to an empty list', async () => {
  expect(await tokenStorage.getSignedOutTokens()).toEqual([]);
});

it('keeps the signed-out tokens when the token is cleared', async () => {
  await tokenStorage.setSignedOutTokens(['first', 'second']);

  await tokenStorage.clearToken();

  expect(await tokenStorage.getSignedOutTokens()).toEqual(['first', 'second']);
});
