import { expect, test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { choosePhotos, openReportWithPhotos, renderPhoto } from '../support/photos';
import { saveScreenshot } from '../support/screenshots';

const PICTURES = ['brokenStreetLamp', 'pothole', 'drippingTap', 'childDrawing'];

test('photo field', async ({ page }) => {
  await signIn(page, (await callFactory('createUser')).email);
  await page.goto('/requests/new/city/city_problem');
  await page.getByRole('radio', { name: 'Street lighting' }).click();
  await page.getByLabel('Description').fill('The street lamp is out.');
  await page.getByRole('textbox', { name: 'Place' }).fill('Mill Lane');

  await choosePhotos(page, await Promise.all(PICTURES.map(renderPhoto)));
  await page.getByText('4 of 5 photos').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'photos-picked', '4 of 5 photos');

  // The browser's resizer rejects a damaged file itself, so the server's rejection is written here.
  const heldUploads = [];
  await page.route('**/uploads?*', route => heldUploads.push(route));
  await clickButton(page, 'Send report');
  await expect.poll(() => heldUploads.length).toBe(1);
  await saveScreenshot(page, 'photos-uploading', '4 of 5 photos');

  const fieldErrors = { file: { code: 'photo_damaged' } };
  const json = { status: 422, code: 'validation_failed', fieldErrors };
  await heldUploads[0].fulfill({ status: 422, json });
  await page.getByText(/^Photo 1: /).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'photos-rejected', /^Photo 1: /);
});

test('photo viewer', async ({ page }) => {
  const { photos } = await openReportWithPhotos(page, PICTURES.slice(0, 3));
  await getButton(page, 'Open photo 1 of 3').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'photos-strip', 'The street lamp is out.');

  await page.route(`**${photos[1]}?variant=full`, route => route.abort());
  await clickButton(page, 'Open photo 1 of 3');
  await saveScreenshot(page, 'photos-viewer', 'Photo 1 of 3');
  await clickButton(page, 'Next photo');
  await saveScreenshot(page, 'photos-viewer-failed', 'We couldn’t load the full photo');
});
