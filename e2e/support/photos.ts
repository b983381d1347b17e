import type { Page } from '@playwright/test';
import { callFactory } from '../../test/support/testServer';
import { clickButton, signIn } from './app';
import { navigateInPage } from './routes';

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

/** Signs in as the author of a new city report that has `pictures`, and returns that report. */
export async function openReportWithPhotos(page: Page, pictures: string[]) {
  const author = await callFactory('createUser');
  const uploads = await Promise.all(
    pictures.map(picture => callFactory('createPhotoUpload', { userId: author.id, picture })),
  );
  const photos = uploads.map(upload => upload.url);
  const { request } = await callFactory('createRequest', { author, type: 'city_problem', photos });
  await signIn(page, author.email);
  await navigateInPage(page, `/requests/${request.id}`);
  return request;
}
