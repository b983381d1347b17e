import { test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test("a parent's offer", async ({ page, context }) => {
  await signIn(page, 'parent@example.com');
  await saveScreenshot(page, 'offers-home', 'Science museum');
  await clickButton(page, 'View invoices');
  await saveScreenshot(page, 'offers-hub', 'Spring term');
  await clickButton(page, /^Science museum/);
  await saveScreenshot(page, 'offers-open', '6 places left');
  await context.setOffline(true);
  await saveScreenshot(page, 'offers-offline', 'Connect to the internet to answer');
});

test('answering an offer', async ({ page }) => {
  const { manager, classId, parent, offer } = await callFactory('createOffer', {
    title: 'Three days of hiking and astronomy in the Harz mountains, with an overnight stay',
    price: '1234567.50',
    capacity: 1,
  });
  const sibling = await callFactory('createBillingAccount', { classId, name: 'Maximiliana Novak' });
  await callFactory('createMembership', { userId: parent.id, billingAccountId: sibling.id });
  const { billingAccountId } = parent;
  await callApi(parent, 'POST', `/offers/${offer.id}/accept`, { billingAccountId });
  await signIn(page, parent.email);
  await clickButton(page, 'View invoices');
  await clickButton(page, 'Show all 2');
  await saveScreenshot(page, 'offers-hub-siblings', 'Going');

  await clickButton(page, /^Three days.*Going/);
  await saveScreenshot(page, 'offers-going', 'Withdraw sign-up');
  await page.getByRole('radio', { name: 'Maximiliana' }).click();
  await saveScreenshot(page, 'offers-full', /^All places are taken/);
  await page.getByRole('radio', { name: 'Leo' }).click();
  await clickButton(page, 'Withdraw sign-up');
  await saveScreenshot(page, 'offers-withdraw', 'Withdraw Leo?');
  await clickButton(page, 'Yes, withdraw');
  await saveScreenshot(page, 'offers-withdrawn', 'Void');

  await callApi(manager, 'POST', `/offers/${offer.id}/cancel`, {
    reason: 'The hostel has closed.',
  });
  await saveScreenshot(page, 'offers-cancelled', 'This offer was cancelled');
});

test("a manager's offers", async ({ page }) => {
  await signIn(page, (await callFactory('createManager')).email);
  await page.goto('/staff/school/billing');
  await clickButton(page, 'More options');
  await clickButton(page, 'Offers');
  await saveScreenshot(page, 'offers-staff-list', 'Ice skating');

  await clickButton(page, 'New offer');
  await saveScreenshot(page, 'offers-staff-new', 'Publish offer');
  await clickButton(page, 'Back');

  await clickButton(page, /^Ice skating/);
  await saveScreenshot(page, 'offers-staff-cancelled', 'Had signed up');
  await clickButton(page, 'Back');

  await clickButton(page, /^Science museum/);
  await saveScreenshot(page, 'offers-staff-students', 'Alma Lindqvist');
  await clickButton(page, /^Alma Lindqvist/);
  await saveScreenshot(page, 'offers-staff-student', 'Open invoice');
  await clickButton(page, 'Take off the list');
  await saveScreenshot(page, 'offers-staff-remove', 'Yes, take off the list');
  await clickButton(page, 'Close');
  await clickButton(page, 'Send a reminder');
  await saveScreenshot(page, 'offers-staff-remind', 'Remind the families?');
  await clickButton(page, /^Cancel$/);

  await clickButton(page, 'More options');
  await clickButton(page, 'Cancel offer');
  await saveScreenshot(page, 'offers-staff-cancel', 'Refund it');
});
