import { test } from '@playwright/test';
import { callApi, callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from '../support/app';
import { openDemoRequest } from '../support/requests';
import { saveScreenshot } from '../support/screenshots';

test('a tenant’s requests', async ({ page }) => {
  await signIn(page, 'tenant@example.com');
  await openDemoRequest(page, 'apartment', 'demo-car-pass');
  await saveScreenshot(page, 'request-pass', 'Share pass');
  await openDemoRequest(page, 'apartment', 'demo-taxi');
  await saveScreenshot(page, 'request-tracking', /^Position /);
  await openDemoRequest(page, 'apartment', 'demo-past-cleaning');
  await saveScreenshot(page, 'request-cancelled', 'Cancelled');

  await openDemoRequest(page, 'apartment', 'demo-problem');
  await saveScreenshot(page, 'request-new', 'Cancel request');
  await clickButton(page, 'Cancel request');
  await saveScreenshot(page, 'request-cancel', 'Cancel this request?');
  await clickButton(page, 'Keep it');
  await clickButton(page, 'Add a comment');
  await saveScreenshot(page, 'request-comment', 'Send comment');
});

test('a parent’s requests', async ({ page }) => {
  await signIn(page, 'parent@example.com');
  await openDemoRequest(page, 'school', 'demo-certificate');
  await saveScreenshot(page, 'request-done', 'Certificate of enrolment');
  await openDemoRequest(page, 'school', 'demo-benefit');
  await saveScreenshot(page, 'request-rejected', 'Rejected');
});

test('the staff queue', async ({ page }) => {
  await signIn(page, (await callFactory('createAdmin')).email);
  await page.goto('/staff/apartment/requests');
  await saveScreenshot(page, 'request-queue', 'Urgent');
  await page.getByRole('radio', { name: 'Unassigned' }).click();
  await clickButton(page, 'The tap drips');
  await saveScreenshot(page, 'request-staff', 'Accept');
  await clickButton(page, 'Assign someone');
  await saveScreenshot(page, 'request-assign', 'Tomas Reyes');
  await clickButton(page, 'Close');
  await clickButton(page, /^Reject$/);
  await saveScreenshot(page, 'request-reject', 'Reason');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await page.getByRole('tab', { name: 'Office' }).click();
  await clickButton(page, /^Late/);
  await saveScreenshot(page, 'request-queue-empty', 'No matching requests');
  await page.getByLabel('Number, name or plate').fill('xt 905');
  await saveScreenshot(page, 'request-queue-search', /^XT905/);
  await clickButton(page, 'XT905');
  await saveScreenshot(page, 'request-pass-revoked', 'This pass was revoked');
});

test('attaching and removing a PDF', async ({ page }) => {
  const { staff, request, attachmentUrl } = await callFactory('createAttachedRequest');
  const download = await page.request.get(process.env.TEST_API_URL + attachmentUrl, {
    headers: { Authorization: `Bearer ${staff.accessToken}` },
  });
  await signIn(page, staff.email);
  await page.goto(`/requests/${request.id}`);

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Attach a PDF');
  const file = {
    name: 'Transcript Mia Novak.pdf',
    mimeType: 'application/pdf',
    buffer: await download.body(),
  };
  await (await fileChooser).setFiles(file);
  await saveScreenshot(page, 'request-attach', 'Send this PDF?');
  await clickButton(page, 'Open it to check');
  await page.getByRole('button', { name: 'Share' }).waitFor();
  await clickButton(page, 'Back');
  await clickButton(page, 'Send and finish');
  await saveScreenshot(page, 'request-delivered', 'Transcript Mia Novak');

  await clickButton(page, 'Remove Certificate of enrolment');
  await saveScreenshot(page, 'request-attachment-remove', 'Yes, remove');
  await clickButton(page, 'Yes, remove');
  await saveScreenshot(page, 'request-attachment-removed', 'A document was taken back');
});

test('a guest’s report with an unread reply', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'City report');
  await clickButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Street lighting' }).click();
  await page.getByLabel('Description').fill('The street lamp is out.');
  await page.getByLabel('Place', { exact: true }).fill('Mill Lane');
  const creation = page.waitForResponse(
    response => response.url().endsWith('/requests') && response.status() === 201,
  );
  await clickButton(page, 'Send report');
  const report = await (await creation).json();
  await page.getByText('Cancel request').waitFor();
  await page.goto('/');

  const staff = await callFactory('createStaff', { section: 'city' });
  await callApi(staff, 'POST', `/requests/${report.id}/comments`, { text: 'Which lamp is it?' });
  await page.getByLabel('1 unread').waitFor();
  await saveScreenshot(page, 'guest-home-unread', 'City report');
  await clickButton(page, 'City report');
  await saveScreenshot(page, 'guest-reports-unread', 'Your reports');
});

test.describe('an executor', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 52.43, longitude: 13.53 } });

  test('jobs', async ({ page, context }) => {
    await signIn(page, 'executor@example.com');
    await page.goto('/jobs');
    await clickButton(page, 'Taxi');
    await page.getByRole('switch', { name: 'Share my position' }).click();
    await saveScreenshot(page, 'job-in-progress', 'Mark as done');
    await clickButton(page, 'Back');
    await saveScreenshot(page, 'jobs', /^You are sharing/);
    await clickButton(page, 'Taxi');
    await context.setOffline(true);
    await page.getByRole('switch', { name: 'Share my position' }).click();
    await saveScreenshot(page, 'job-sharing-stopped-offline', /^Your last position stays/);
  });
});
