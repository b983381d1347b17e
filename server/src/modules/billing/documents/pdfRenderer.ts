import { encode } from 'uqr';
import { splitIntoBatches } from '../../../common/collections.js';
import { renderTemplate } from '../../../common/typst.js';
import type { PdfContent, PdfNote } from './pdfContent.js';

const TEMPLATE = 'document.typ';

/** Typst needs about 2 MB for each document that it lays out at once. */
const DOCUMENTS_PER_RENDERING = 20;

/** Draws each horizontal run of dark modules as one rectangle, which halves the path's length. */
function drawRow(modules: boolean[], y: number): string[] {
  const runs = modules.map(Number).join('').matchAll(/1+/g);
  return Array.from(runs, run => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`);
}

/** EPC069-12 requires error level M. The border is the quiet zone, in modules. */
function renderQrSvg(text: string): string {
  const { data: rows, size } = encode(text, { ecc: 'M', border: 4 });
  const shapes = `<rect width="${size}" height="${size}" fill="white"/><path d="${rows.flatMap(drawRow).join('')}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${shapes}</svg>`;
}

function addQrImage({ qrText, ...note }: PdfNote): PdfNote & { qrSvg: string | null } {
  return { ...note, qrSvg: qrText ? renderQrSvg(qrText) : null };
}

function toTemplateInput(content: PdfContent): PdfContent {
  return { ...content, notes: content.notes.map(addQrImage) };
}

export function renderBillingPdf(content: PdfContent): Promise<Uint8Array> {
  return renderTemplate(TEMPLATE, [toTemplateInput(content)]);
}

/** Each document starts a page, and has its own page numbers. */
export async function renderCombinedPdf(contents: PdfContent[]): Promise<Uint8Array> {
  const { ParseSpeeds, PDFDocument } = await import('@cantoo/pdf-lib');
  const combinedPdf = await PDFDocument.create({ updateMetadata: false });
  for (const batch of splitIntoBatches(contents, DOCUMENTS_PER_RENDERING)) {
    const bytes = await renderTemplate(TEMPLATE, batch.map(toTemplateInput), { cacheMaxAge: 0 });
    const pdf = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
    const pages = await combinedPdf.copyPages(pdf, pdf.getPageIndices());
    pages.forEach(page => combinedPdf.addPage(page));
  }
  return combinedPdf.save({ objectsPerTick: Infinity });
}
