import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { callFactory } from '../test/support/testServer';
import { clickButton, requestCode, signIn } from './support/app';
import { chooseCsvFile } from './support/imports';
import { ALL_ROUTE_CASES } from './support/routeCases';
import { navigateInPage, openRoute, recordConsoleErrors, waitUntilLoaded } from './support/routes';
import { listAccessibilityViolations, listOverflowingTexts } from './support/screenChecks';

const LOGINS = new Set(ALL_ROUTE_CASES.map(({ login }) => login).sort());

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 844 } });

/** Empties `consoleErrors`, so that an error fails only the screen that logged it. */
async function listDefects(page: Page, consoleErrors: string[]) {
  const overflowingTexts = await listOverflowingTexts(page);
  return [
    ...overflowingTexts.map(text => `overflow: ${text}`),
    ...(await listAccessibilityViolations(page)),
    ...consoleErrors.splice(0),
  ];
}

for (const login of LOGINS) {
  test.describe(`as ${login}`, () => {
    // One user's routes share a worker and a page, so that the user signs in once.
    test.describe.configure({ mode: 'default' });
    let page: Page;
    let consoleErrors: string[];

    test.beforeAll(async ({ browser }) => {
      page = await (await browser.newContext()).newPage();
      consoleErrors = recordConsoleErrors(page);
      await signIn(page, `${login}@example.com`);
    });

    test.afterAll(() => page.context().close());

    for (const routeCase of ALL_ROUTE_CASES.filter(candidate => candidate.login === login)) {
      test(`${routeCase.title} has no defects`, async () => {
        await openRoute(page, routeCase);

        await waitUntilLoaded(page, routeCase.routeName, routeCase.text);
        expect(await listDefects(page, consoleErrors)).toEqual([]);
      });
    }
  });
}

test('Welcome has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);

  await page.goto('/');

  await waitUntilLoaded(page, 'Welcome', 'Continue as guest');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test("a guest's Home has no defects", async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  await page.goto('/');

  await clickButton(page, 'Continue as guest');

  await waitUntilLoaded(page, 'Tabs', 'City report');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('UnlockSignIn has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);

  await page.goto('/unlock?recipient=mira%40example.org&unlockKey=K7M2-QX9R-TW4D-HB6N');

  await waitUntilLoaded(page, 'UnlockSignIn', 'One more step');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('CodeEntry has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);

  await requestCode(page, `${randomUUID()}@example.com`);

  await waitUntilLoaded(page, 'CodeEntry', /@example\.com/);
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('DisplayName has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  const code = await requestCode(page, `${randomUUID()}@example.com`);

  await page.getByLabel('6-digit code').fill(code);

  await waitUntilLoaded(page, 'DisplayName', 'Continue');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('ConfirmEmail has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  await signIn(page, (await callFactory('createUser')).email);
  await navigateInPage(page, '/settings/email');
  await page.getByLabel('New email address').fill(`${randomUUID()}@example.com`);

  await clickButton(page, 'Send codes');

  await waitUntilLoaded(page, 'ConfirmEmail', 'Use the new address');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('DeleteGuestData has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  await page.goto('/');
  await clickButton(page, 'Continue as guest');
  await clickButton(page, 'Support');
  await clickButton(page, 'Privacy and terms');

  await clickButton(page, 'Delete my data');

  await waitUntilLoaded(page, 'DeleteGuestData', 'Delete everything');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('ImportDetail has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  await signIn(page, (await callFactory('createManager')).email);
  await navigateInPage(page, '/staff/school/import/accounts');

  await chooseCsvFile(page, 'Students.csv', ['Student ID,Name,Class', 'S-9001,Zoë Lindqvist,5B']);

  await waitUntilLoaded(page, 'ImportDetail', /Zoë Lindqvist/);
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});

test('ImportColumns has no defects', async ({ page }) => {
  const consoleErrors = recordConsoleErrors(page);
  await signIn(page, (await callFactory('createManager')).email);
  await navigateInPage(page, '/staff/school/import/accounts');
  await chooseCsvFile(page, 'Students.csv', ['Student ID,Name', 'S-9002,Yusuf Demir']);

  await page.getByRole('button', { name: 'Change columns' }).click();

  await waitUntilLoaded(page, 'ImportColumns', 'Use these columns');
  expect(await listDefects(page, consoleErrors)).toEqual([]);
});
