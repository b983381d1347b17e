import jsQR from 'jsqr';
import sharp from 'sharp';
import { extractText, renderPageAsImage } from 'unpdf';

// Node 20 lacks this method, with which pdf.js trims a font's buffer while it renders a page.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteCount) {
  return this.slice(0, byteCount);
};

export const PDF_CONTENT = {
  issuer: { name: 'Linden School', address: '1 Campus Square', taxId: null, footer: null },
  recipient: { name: 'Mia', externalId: 'S-1', className: null, billingAddress: null, taxId: null },
  recipientLabel: 'Student',
  externalIdLabel: 'Student ID',
  heading: 'Invoice',
  number: 'SCH-2027-0001',
  title: 'Trip',
  details: [],
  tables: [],
  notes: [],
};

export async function extractPdfPages(pdf) {
  return (await extractText(new Uint8Array(pdf))).text;
}

export async function extractPdfText(pdf) {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text;
}

/** Renders a page at 216 dpi, and returns the text of its QR code. */
export async function decodePdfQrCode(pdf, pageNumber = 1) {
  const png = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
    canvasImport: () => import('@napi-rs/canvas'),
    scale: 3,
  });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
