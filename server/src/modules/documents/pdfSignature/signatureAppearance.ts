import type { PDFDocument, PDFPage, PDFRef } from '@cantoo/pdf-lib';
import { renderTemplate } from '../../../common/typst.js';

/** The entries of a widget annotation that make it visible. */
export type Appearance = { Rect: number[]; AP: { N: PDFRef } };

type Size = { width: number; height: number };

/** In points: below most footers, and inside most printers' area. */
const EDGE_DISTANCE = 12;
const LINE_HEIGHT = 12;

/** Centres `size` at the bottom edge of `page` as it is displayed, which depends on its rotation. */
function placeAtBottom(
  page: PDFPage,
  size: Size,
  lineIndex: number,
): { rectangle: number[]; matrix: number[] } {
  const { x, y, width, height } = page.getCropBox();
  const angle = ((page.getRotation().angle % 360) + 360) % 360;
  const edgeLength = angle % 180 === 0 ? width : height;
  const scale = Math.min(1, (edgeLength - 2 * EDGE_DISTANCE) / size.width);
  const start = (edgeLength - size.width * scale) / 2;
  const end = edgeLength - start;
  const near = EDGE_DISTANCE + lineIndex * LINE_HEIGHT;
  const far = near + size.height * scale;

  switch (angle) {
    case 90:
      return {
        rectangle: [x + width - far, y + start, x + width - near, y + end],
        matrix: [0, 1, -1, 0, 0, 0],
      };
    case 180:
      return {
        rectangle: [x + start, y + height - far, x + end, y + height - near],
        matrix: [-1, 0, 0, -1, 0, 0],
      };
    case 270:
      return { rectangle: [x + near, y + start, x + far, y + end], matrix: [0, -1, 1, 0, 0, 0] };
    default:
      return { rectangle: [x + start, y + near, x + end, y + far], matrix: [1, 0, 0, 1, 0, 0] };
  }
}

/** Draws `text` above `lineIndex` earlier lines. Typst sets it, because a name can be in any script. */
export async function createAppearance(
  document: PDFDocument,
  page: PDFPage,
  text: string,
  lineIndex: number,
): Promise<Appearance> {
  const [line] = await document.embedPdf(await renderTemplate('signature.typ', text));
  if (!line) {
    throw new Error('signature.typ rendered no page');
  }
  const { rectangle, matrix } = placeAtBottom(page, line, lineIndex);
  const form = document.context.stream('/Line Do', {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, line.width, line.height],
    Matrix: matrix,
    Resources: { XObject: { Line: line.ref } },
  });
  return { Rect: rectangle, AP: { N: document.context.register(form) } };
}
