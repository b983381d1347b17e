/* eslint-env browser */
import { expect, type Page } from '@playwright/test';
import { callApi } from '../../test/support/testServer';
import { clickButton, getAccessToken, getVisibleText } from './app';
import type { RouteCase } from './routeCase';

/** Navigates as the browser's Back button does, which is much faster than loading the bundle again. */
export function navigateInPage(page: Page, path: string) {
  return page.evaluate(url => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function fetchFirstId(page: Page, listPath: string): Promise<string> {
  const accessToken = await getAccessToken(page);
  const { body } = await callApi({ accessToken }, 'GET', listPath);
  expect(body.items, `items of ${listPath}`).not.toHaveLength(0);
  return body.items[0].id;
}

export async function openRoute(page: Page, { path, list, button = [] }: RouteCase) {
  await navigateInPage(page, list ? path.replace(':id', await fetchFirstId(page, list)) : path);
  for (const name of [button].flat()) {
    await clickButton(page, name);
  }
}

/** React Navigation sets the document's title to the name of the focused route. */
export async function waitUntilLoaded(page: Page, routeName: string, text: string | RegExp) {
  await expect(page).toHaveTitle(routeName);
  await expect(getVisibleText(page, text)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

/** Returns an array to which the page's console errors and uncaught exceptions are appended. */
export function recordConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', error => errors.push(error.message));
  return errors;
}
