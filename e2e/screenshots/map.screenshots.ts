import { test } from '@playwright/test';
import { clickButton, signIn } from '../support/app';
import { openTaxiForm, tapMap, waitForZoom } from '../support/map';
import { saveScreenshot } from '../support/screenshots';

test('the location picker', async ({ page, context }) => {
  await openTaxiForm(page);
  await clickButton(page, 'Pickup: choose on map');
  await saveScreenshot(page, 'map-picker', 'Tap the map to mark the place');

  await context.grantPermissions([]);
  await clickButton(page, 'Use my location');
  await saveScreenshot(page, 'map-picker-blocked', 'Location is blocked for Quadra');

  await tapMap(page, { x: -60, y: 50 });
  await clickButton(page, 'Zoom in');
  await clickButton(page, 'Zoom in');
  await waitForZoom(page, 18);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.4284, longitude: 13.5262 });
  await clickButton(page, 'Use my location');
  await saveScreenshot(page, 'map-picker-located', 'Marked at 52.42840, 13.52620');

  await clickButton(page, 'Confirm place');
  await saveScreenshot(page, 'map-field', 'Choose on map');
  await clickButton(page, 'Drop-off: choose on map');
  await clickButton(page, 'Zoom out');
  await clickButton(page, 'Zoom out');
  await waitForZoom(page, 15);
  await tapMap(page, { x: 90, y: -150 });
  await saveScreenshot(page, 'map-picker-two-markers', /^Marked at/);
});

test('the location permission in Settings', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await signIn(page, 'tenant@example.com');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Location/);
  await saveScreenshot(page, 'settings-location', 'Open phone settings');
});
