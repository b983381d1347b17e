import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

async function openSettings() {
  const platform = await renderApp({ user: await callFactory('createUser') });
  await pressControl('tab', 'Settings');
  await screen.findByText('Not allowed');
  return platform;
}

it('requests no location permission at launch or in Settings', async () => {
  const { geolocation } = await openSettings();

  await pressButton('Location');
  await screen.findByText('Quadra will ask when you choose to use your location.');

  expect(geolocation.permissionRequestCount).toBe(0);
});

it('opens the system settings from Settings', async () => {
  const { geolocation } = await openSettings();

  await pressButton('Location');
  await pressButton('Open phone settings');

  expect(geolocation.areSystemSettingsOpen).toBe(true);
});

it('shows a permission that was changed in the system settings', async () => {
  const { geolocation, appLifecycle } = await openSettings();

  await appLifecycle.emit(false);
  geolocation.permission = 'granted';
  await appLifecycle.emit(true);

  expect(await screen.findByText('Allowed while using the app')).toBeOnTheScreen();
});
