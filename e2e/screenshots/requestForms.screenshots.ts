import { test } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, getButton, signIn } from '../support/app';
import { tapMap } from '../support/map';
import { choosePhotos, renderPhoto } from '../support/photos';
import { saveScreenshot } from '../support/screenshots';

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).first().click();
}

async function dismissToast(page, text) {
  await page.getByText(text).click();
  await page.getByText(text).waitFor({ state: 'hidden' });
}

async function pickPoint(page, label, offset) {
  await clickButton(page, `${label}: choose on map`);
  await tapMap(page, offset);
  await clickButton(page, 'Confirm place');
}

test('school forms', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await clickButton(page, /^School/);
  await selectTab(page, 'Services');
  await saveScreenshot(page, 'services', 'Invite a visitor for a day');

  await clickButton(page, 'Certificate');
  await chooseOption(page, 'Mia');
  await chooseOption(page, 'Proof of enrolment');
  await page.getByLabel('Comment').fill('For the swimming club, by next Friday if possible.');
  await saveScreenshot(page, 'form-certificate', 'Which certificate?');
  await clickButton(page, 'Back');
  await clickButton(page, 'Yes, discard');

  await clickButton(page, 'Application');
  await clickButton(page, 'Send application');
  await saveScreenshot(page, 'form-application', 'Choose one to continue.');
  await clickButton(page, 'Back');
  await clickButton(page, 'Benefit');
  await saveScreenshot(page, 'form-benefit', 'Which benefit?');
  await clickButton(page, 'Back');
  await clickButton(page, 'Guest pass');
  await saveScreenshot(page, 'form-guest-pass', 'Day of the visit');
});

test('apartment forms', async ({ page }) => {
  await signIn(page, 'tenant@example.com');
  await selectTab(page, 'Requests');
  await saveScreenshot(page, 'requests', 'Everywhere');
  await clickButton(page, 'New request');
  await saveScreenshot(page, 'new-request', 'What do you need?');

  await clickButton(page, 'Car pass');
  await page.getByLabel('Number plate').fill('AB 123');
  await clickButton(page, 'Start time');
  await saveScreenshot(page, 'time-picker', 'Minutes');
  await clickButton(page, 'Close');
  await clickButton(page, 'End date');
  await clickButton(page, 'Next month');
  await chooseOption(page, /^3 /);
  await clickButton(page, 'Request pass');
  await saveScreenshot(page, 'form-car-pass', 'A car pass can last at most 24 hours.');
  await clickButton(page, 'Back');
  await clickButton(page, 'Yes, discard');

  await clickButton(page, 'Cleaning');
  await chooseOption(page, '16:00–18:00');
  await saveScreenshot(page, 'form-cleaning', 'Book cleaning');
  await clickButton(page, 'Back');
  await clickButton(page, 'Yes, discard');

  await clickButton(page, 'Taxi');
  await pickPoint(page, 'Pickup', { x: -60, y: 50 });
  await selectTab(page, 'Later');
  await saveScreenshot(page, 'form-taxi', 'Departure');
  await clickButton(page, 'Back');
  await clickButton(page, 'Yes, discard');

  await clickButton(page, 'Problem report');
  await saveScreenshot(page, 'form-problem', 'Plumbing');
});

test('a city report that is queued and then rejected', async ({ page, context }) => {
  const user = await callFactory('createUser');
  await signIn(page, user.email);
  await selectTab(page, 'Requests');
  await saveScreenshot(page, 'requests-empty', 'No requests yet');
  await selectTab(page, 'Home');
  await clickButton(page, 'City report');
  await saveScreenshot(page, 'reports-empty', 'No reports yet');

  await clickButton(page, 'Report a problem');
  await chooseOption(page, 'Roads and pavements');
  await page.getByLabel('Description').fill('A deep pothole has opened in the cycle lane.');
  await pickPoint(page, 'Place', { x: 40, y: -30 });
  await page.getByLabel('Place', { exact: true }).fill('Mill Lane');
  await choosePhotos(page, [await renderPhoto('pothole')]);
  await getButton(page, 'Remove photo 1').waitFor();
  await page.getByText('1 of 5 photos').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'form-city-report', '1 of 5 photos');

  await context.setOffline(true);
  await clickButton(page, 'Send report');
  await dismissToast(page, /^Saved\./);
  await saveScreenshot(page, 'reports-queued', 'Queued');

  const fieldErrors = { file: { code: 'photo_damaged' } };
  await page.route('**/uploads?*', route =>
    route.fulfill({ status: 422, json: { status: 422, code: 'validation_failed', fieldErrors } }),
  );
  await context.setOffline(false);
  await dismissToast(page, /^A request wasn’t sent/);
  await saveScreenshot(page, 'reports-failed', 'Failed');
  await clickButton(page, 'Edit');
  await saveScreenshot(page, 'form-edit', 'This wasn’t sent');
});
