import { randomUUID } from 'node:crypto';
import { pressButton } from './renderApp';
import { callFactory } from './testServer';

export async function createJpeg() {
  return Buffer.from(await callFactory('renderPhoto'), 'base64');
}

/** Picks one file with each of `contents` in the photo field on the screen. */
export function choosePhotos(platform, contents) {
  const files = contents.map(content =>
    platform.fileStore.createFile(`${randomUUID()}.jpg`, 'image/jpeg', content),
  );
  platform.photoPicker.nextResult = { files };
  return pressButton('Choose photos');
}
