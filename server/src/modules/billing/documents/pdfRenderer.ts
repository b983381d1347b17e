import { join } from 'node:path';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { renderSVG } from 'uqr';
import { FONTS_DIRECTORY, TEMPLATES_DIRECTORY } from '../../../paths.js';
import type { PdfContent, PdfNote } from './pdfContent.js';

/** The number of documents for which Typst keeps an unused layout result. */
const CACHE_MAX_AGE = 10;

let compiler: NodeCompiler | undefined;

async function getCompiler(): Promise<NodeCompiler> {
  // Imported on first use, because the threads of other tasks also load this module.
  const { NodeCompiler } = await import('@myriaddreamin/typst-ts-node-compiler');
  compiler ??= NodeCompiler.create({
    workspace: TEMPLATES_DIRECTORY,
    fontArgs: [{ fontPaths: [FONTS_DIRECTORY] }],
  });
  return compiler;
}

/** EPC069-12 requires error level M. The border is the quiet zone, in modules. */
function addQrImage({ qrText, ...note }: PdfNote): PdfNote & { qrSvg: string | null } {
  return {
    ...note,
    qrSvg: qrText ? renderSVG(qrText, { ecc: 'M', border: 4, pixelSize: 1 }) : null,
  };
}

/**
 * Each document starts a page, and has its own page numbers. The template receives `contents` as
 * JSON, so none of it is evaluated as markup.
 */
export async function renderCombinedPdf(contents: PdfContent[]): Promise<Uint8Array> {
  const typst = await getCompiler();
  const documents = contents.map(content => ({ ...content, notes: content.notes.map(addQrImage) }));
  const pdf = typst.pdf({
    mainFilePath: join(TEMPLATES_DIRECTORY, 'document.typ'),
    inputs: { documents: JSON.stringify(documents) },
  });
  typst.evictCache(contents.length > 1 ? 0 : CACHE_MAX_AGE);
  return pdf;
}

export function renderBillingPdf(content: PdfContent): Promise<Uint8Array> {
  return renderCombinedPdf([content]);
}
