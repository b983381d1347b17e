import type { Metadata } from 'sharp';
import { ValidationError } from '../../common/errors.js';
import {
  BUFFERED_PHOTO_MAX_MEGAPIXELS,
  FILE_LIMITS,
  PHOTO_DECODE_TIMEOUT_SECONDS,
  PHOTO_MAX_MEGAPIXELS,
  THUMBNAIL_MAX_SIDE_LENGTH,
  UPLOADED_PHOTO_MAX_SIDE_LENGTH,
} from './files.limits.js';
import type { FileVariant } from './files.schemas.js';

// Optimised Huffman tables would need the whole image in memory.
const JPEG_OPTIONS = { quality: 82, optimiseCoding: false };
const PIXELS_PER_MEGAPIXEL = 1_000_000;

const SIGNATURE_LENGTH = 12;
const SUPPORTED_SIGNATURES = [/^\xFF\xD8\xFF/, /^\x89PNG\r\n/, /^RIFF.{4}WEBP/s];
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s;

/** Runs before sharp sees `content`, so that its SVG, TIFF and HEIF parsers get no upload. */
function assertSupportedFormat(content: Buffer): void {
  const header = content.toString('latin1', 0, SIGNATURE_LENGTH);
  if (!SUPPORTED_SIGNATURES.some(signature => signature.test(header))) {
    const code = HEIC_SIGNATURE.test(header) ? 'heic_unsupported' : 'not_a_photo';
    throw new ValidationError({ file: { code, message: 'Expected a JPEG, PNG or WebP image' } });
  }
}

function rejectDamagedPhoto(error: unknown): never {
  throw new ValidationError({
    file: { code: 'photo_damaged', message: `The image cannot be decoded: ${String(error)}` },
  });
}

async function readHeader(content: Buffer): Promise<Metadata> {
  const { default: sharp } = await import('sharp');
  return sharp(content, { limitInputPixels: false }).metadata().catch(rejectDamagedPhoto);
}

function assertPixelCount({ width, height, format, isProgressive }: Metadata): void {
  const maxMegapixels =
    isProgressive || format === 'webp' ? BUFFERED_PHOTO_MAX_MEGAPIXELS : PHOTO_MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * PIXELS_PER_MEGAPIXEL) {
    throw new ValidationError({
      file: {
        code: 'too_many_pixels',
        message: `${width} × ${height} pixels exceed ${maxMegapixels} megapixels`,
        limit: maxMegapixels,
      },
    });
  }
}

function assertSideLength({ width, height, depth }: Metadata): void {
  const bytesPerSample = depth === 'ushort' ? 2 : 1;
  const maxSideLength = UPLOADED_PHOTO_MAX_SIDE_LENGTH / bytesPerSample;
  if (Math.max(width, height) > maxSideLength) {
    throw new ValidationError({
      file: {
        code: 'side_too_long',
        message: `${width} × ${height} pixels exceed ${maxSideLength} pixels a side`,
        limit: maxSideLength,
      },
    });
  }
}

/** Returns an upright sRGB JPEG. sharp copies no metadata to its output. */
async function encodeJpeg(content: Buffer, maxSideLength: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // No image is decoded twice, so the operation cache would only retain memory.
  sharp.cache(false);
  // The default level, "warning", also rejects intact photos from some phone cameras.
  return sharp(content, { failOn: 'error', autoOrient: true })
    .timeout({ seconds: PHOTO_DECODE_TIMEOUT_SECONDS })
    .resize(maxSideLength, maxSideLength, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(rejectDamagedPhoto);
}

/** Validates `content` by decoding all of it. Throws ValidationError for the field "file". */
export async function createPhotoVariants(content: Buffer): Promise<Record<FileVariant, Buffer>> {
  assertSupportedFormat(content);
  const header = await readHeader(content);
  assertPixelCount(header);
  assertSideLength(header);
  const full = await encodeJpeg(content, FILE_LIMITS.photoMaxSideLength);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_MAX_SIDE_LENGTH) };
}
