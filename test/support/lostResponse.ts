import { screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';

/** Presses a button whose `request` the server saves, waits for the app's message, and reconnects. */
export async function pressAndLoseResponse(proxy, buttonName, request) {
  proxy.disconnectBeforeResponse(request);
  await pressButton(buttonName);
  await screen.findByText(/we can’t tell whether this went through/);
  proxy.isReachable = true;
}
