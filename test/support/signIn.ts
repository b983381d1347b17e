import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './renderApp';
import { getLatestCode } from './testServer';

export async function requestEmailCode(email) {
  await fillField('Email address', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return getLatestCode(email);
}

/** Unlike `fillField`, this sends one event, because a complete code can unmount the input. */
export async function enterCode(text) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), text);
}

export async function signInByEmail(email) {
  await enterCode(await requestEmailCode(email));
}

export async function signOut() {
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Email address');
}
