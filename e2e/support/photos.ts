import type { Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton } from './app';

/** `picture` names a drawing in `server/dev/demo/pictures/`. */
export async function renderPhoto(picture: string) {
  return Buffer.from(await callFactory('renderPhoto', { picture }), 'base64');
}

/** Picks one file with each of `contents` in the photo field on the screen. */
export async function choosePhotos(page: Page, contents: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  const files = contents.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}
