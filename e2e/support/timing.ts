import type { Page } from '@playwright/test';

/** Makes `page` load the minified production bundle instead of the development one. */
export async function selectReleaseBundle(page: Page) {
  await page.route('**/main.bundle?*', route =>
    route.continue({ url: route.request().url().replace('dev=true', 'dev=false&minify=true') }),
  );
}

/** Prints the time from the start of `action` to the first frame that shows `expectedText`. */
export async function measureAction(
  page: Page,
  label: string,
  action: () => Promise<unknown>,
  expectedText: string,
) {
  const startTime = performance.now();
  await action();
  await page.waitForFunction(text => document.body.innerText.includes(text), expectedText);
  console.log(`${label}: ${Math.round(performance.now() - startTime)} ms`);
}
