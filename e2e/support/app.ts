/* eslint-env browser */
import { expect, type Page } from '@playwright/test';
import { getLatestCode } from '../../test/support/testServer';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Ignores the screens that are mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeAttached();
  return getLatestCode(email);
}

export function getAccessToken(page: Page) {
  return page.evaluate(() => localStorage.getItem('quadra.accessToken'));
}

export async function signIn(page: Page, email: string) {
  const code = await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  // Home opens before the token is stored, and a reload in between would sign the user out.
  await expect.poll(() => getAccessToken(page)).not.toBeNull();
}
