import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { MEGABYTE } from '../../src/common/limits.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { createImage, MINIMAL_PDF, uploadFile } from '../support/files.js';
import { factories, requestAs } from '../support/testServer.js';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

async function uploadAndDownload(content, variant = 'full') {
  const user = await factories.createUser();
  const { body: upload } = await uploadFile(user, content).expect(201);
  const { body } = await requestAs(user).get(upload.url).query({ variant }).expect(200);
  return body;
}

/** A black JPEG with a white square in `corner`, and with GPS tags. */
async function createCameraPhoto({ orientation, width, height, corner }) {
  const square = await createImage({ width: 16, height: 16, background: 'white' }).png().toBuffer();
  return createImage({ width, height, background: 'black' })
    .composite([{ input: square, gravity: corner }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function createTruncatedImage(format) {
  const raw = { width: 200, height: 200, channels: 3 };
  const content = await sharp(randomBytes(200 * 200 * 3), { raw })
    .toFormat(format)
    .toBuffer();
  return content.subarray(0, content.length / 2);
}

// Each row stores a 64 × 48 photo whose top left corner is white when it is shown upright.
const CAMERA_PHOTOS = [
  { orientation: 1, width: 64, height: 48, corner: 'northwest' },
  { orientation: 2, width: 64, height: 48, corner: 'northeast' },
  { orientation: 3, width: 64, height: 48, corner: 'southeast' },
  { orientation: 4, width: 64, height: 48, corner: 'southwest' },
  { orientation: 5, width: 48, height: 64, corner: 'northwest' },
  { orientation: 6, width: 48, height: 64, corner: 'southwest' },
  { orientation: 7, width: 48, height: 64, corner: 'southeast' },
  { orientation: 8, width: 48, height: 64, corner: 'northeast' },
];

it.each(CAMERA_PHOTOS)('serves EXIF orientation $orientation upright', async cameraPhoto => {
  const photo = await uploadAndDownload(await createCameraPhoto(cameraPhoto));

  const { data: pixels, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 64, height: 48 });
  expect(pixels[0]).toBeGreaterThan(240);
});

it.each(['full', 'thumbnail'])('strips the GPS tags from the %s variant', async variant => {
  const original = await createCameraPhoto(CAMERA_PHOTOS[5]);

  const photo = await uploadAndDownload(original, variant);

  expect(await sharp(original).metadata()).toHaveProperty('exif');
  expect(await sharp(photo).metadata()).not.toHaveProperty('exif');
});

it.each([
  ['full', { width: 2048, height: 1024 }],
  ['thumbnail', { width: 480, height: 240 }],
])('scales the %s variant of a large photo to %o', async (variant, expectedSize) => {
  const original = await createImage({ width: 3000, height: 1500 }).jpeg().toBuffer();

  const photo = await uploadAndDownload(original, variant);

  expect(await sharp(photo).metadata()).toMatchObject(expectedSize);
});

it.each(['png', 'webp'])('converts a transparent %s image to a white JPEG', async format => {
  const original = await createImage({ background: 'transparent' }).toFormat(format).toBuffer();

  const photo = sharp(await uploadAndDownload(original));

  expect((await photo.metadata()).format).toBe('jpeg');
  expect((await photo.raw().toBuffer())[0]).toBe(255);
});

it.each([
  ['an empty file', 'not_a_photo', Buffer.alloc(0)],
  ['text', 'not_a_photo', Buffer.from('The tap is dripping')],
  ['a PDF', 'not_a_photo', MINIMAL_PDF],
  ['an SVG image', 'not_a_photo', SVG],
  ['a HEIC image', 'heic_unsupported', HEIC_HEADER],
  ['a JPEG signature alone', 'photo_damaged', Buffer.from([0xff, 0xd8, 0xff])],
  ['a truncated JPEG', 'photo_damaged', await createTruncatedImage('jpeg')],
  ['a truncated PNG', 'photo_damaged', await createTruncatedImage('png')],
  ['a truncated WebP', 'photo_damaged', await createTruncatedImage('webp')],
])('rejects %s with code %s', async (_description, expectedCode, content) => {
  const response = await uploadFile(await factories.createUser(), content, { name: 'photo.jpg' });

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors.file.code).toBe(expectedCode);
});

it.each([
  [5000, 201],
  [5001, 422],
])('for a photo of 5000 × %i pixels, returns %i', async (height, expectedStatus) => {
  const content = await createImage({ width: 5000, height }).jpeg().toBuffer();

  const response = await uploadFile(await factories.createUser(), content);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [2000, 201],
  [2001, 422],
])('for a progressive JPEG of 4000 × %i pixels, returns %i', async (height, expectedStatus) => {
  const content = await createImage({ width: 4000, height }).jpeg({ progressive: true }).toBuffer();

  const response = await uploadFile(await factories.createUser(), content);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [16_384, 600, 'srgb'],
  [8192, 25, 'rgb16'],
])('accepts a panorama of %i × %i pixels in %s', async (width, height, colourspace) => {
  const content = await createImage({ width, height }).toColourspace(colourspace).png().toBuffer();

  const response = await uploadFile(await factories.createGuest(), content);

  expect(response.status).toBe(201);
});

it.each([
  [1_000_000, 1, 'rgb16', 8192],
  [8193, 25, 'rgb16', 8192],
  [16_385, 25, 'srgb', 16_384],
  [25, 16_385, 'srgb', 16_384],
])('rejects %i × %i pixels in %s from the header', async (width, height, colourspace, limit) => {
  const content = await createImage({ width, height }).toColourspace(colourspace).png().toBuffer();

  const response = await uploadFile(await factories.createGuest(), content.subarray(0, 200));

  expect(response.body.fieldErrors.file).toMatchObject({ code: 'side_too_long', limit });
});

it('rejects a small file that declares 60,000 × 60,000 pixels', async () => {
  const content = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(60_000, frameHeaderIndex + 5);
  content.writeUInt16BE(60_000, frameHeaderIndex + 7);

  const response = await uploadFile(await factories.createUser(), content);

  expect(response.body.fieldErrors.file).toMatchObject({ code: 'too_many_pixels', limit: 25 });
});

it.each([
  [10 * MEGABYTE, 201, undefined],
  [10 * MEGABYTE + 1, 413, 'file_too_large'],
  [11 * MEGABYTE, 413, 'file_too_large'],
])('for a photo of %i bytes, returns %i', async (byteCount, expectedStatus, expectedCode) => {
  const content = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

  const response = await uploadFile(await factories.createUser(), content);

  expect(response.status).toBe(expectedStatus);
  expect(response.body.code).toBe(expectedCode);
});

it('keeps processing concurrent uploads when some are damaged', async () => {
  const user = await factories.createUser();
  const contents = [await createTruncatedImage('jpeg'), await createImage().jpeg().toBuffer()];

  const responses = await runConcurrently(12, index => uploadFile(user, contents[index % 2]));

  expect(countStatuses(responses)).toEqual({ 201: 6, 422: 6 });
});
