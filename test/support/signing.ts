import { screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';
import { enterCode } from './signIn';
import { getLatestCode } from './testServer';

export const LOCK_TITLE = 'Signing is locked for 15 minutes';

export async function requestCode(expert) {
  await pressButton('Sign');
  await screen.findByLabelText('6-digit code');
  return getLatestCode(expert.email);
}

export function listWrongCodes(code) {
  return ['111111', '222222', '333333', '444444'].filter(candidate => candidate !== code);
}

export async function enterThreeWrongCodes(expert) {
  const wrongCodes = listWrongCodes(await requestCode(expert));
  await enterCode(wrongCodes[0]);
  await screen.findByText(/^2 attempts left/);
  await screen.findByText(/^That code isn’t right/);
  await enterCode(wrongCodes[1]);
  await screen.findByText(/^1 attempt left/);
  await screen.findByText(/^That code isn’t right/);
  await enterCode(wrongCodes[2]);
}
