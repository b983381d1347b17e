import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './renderApp';
import { getLatestCode } from './testServer';

export async function requestEmailCode(email) {
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return getLatestCode(email);
}

export async function signInByEmail(email) {
  await fillField('6-digit code', await requestEmailCode(email));
}

export async function signOut() {
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email address');
}
