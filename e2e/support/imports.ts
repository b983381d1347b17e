import type { Page } from '@playwright/test';
import { clickButton } from './app';

/** Picks a CSV file with `lines` on the Import screen or on its preview. */
export async function chooseCsvFile(page: Page, name: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose (a|another) file$/);
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await (await fileChooser).setFiles(file);
}
