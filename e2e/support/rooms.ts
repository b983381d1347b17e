import type { Page } from '@playwright/test';

/** `dayIndex` is 0 for the first day shown. */
export function clickDay(page: Page, dayIndex: number) {
  return page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(dayIndex).click();
}

export function clickSlot(page: Page, time: string) {
  return page.getByRole('checkbox', { name: time }).click();
}
