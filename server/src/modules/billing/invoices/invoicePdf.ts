import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { formatAmount } from '../../../common/money.js';
import { FONTS_DIRECTORY } from '../../../paths.js';
import type { Invoice } from './invoices.schemas.js';

/** A row whose `value` is null is omitted. */
export type LabelledValue = { label: string; value: string | null };

export type InvoicePdfContent = {
  issuer: { name: string; address: string };
  heading: string;
  invoice: Invoice;
  details: LabelledValue[];
  totalLabel: string;
  note: string;
};

type Column = { x: number; width: number; align: 'left' | 'right' };

// The standard PDF fonts have no Cyrillic or Latin Extended glyphs.
const REGULAR_FONT = readFileSync(join(FONTS_DIRECTORY, 'Inter-Regular.ttf'));
const BOLD_FONT = readFileSync(join(FONTS_DIRECTORY, 'Inter-Bold.ttf'));

const COLORS = { primary: '#1B4F72', text: '#1A1A2E', mutedText: '#5F6672', border: '#E5E7EB' };
const MARGIN = 56;
const CONTENT_WIDTH = 483;
const ROW_GAP = 8;

const DETAIL_COLUMNS: Column[] = [
  { x: 0, width: 80, align: 'left' },
  { x: 90, width: 393, align: 'left' },
];
const LINE_COLUMNS: Column[] = [
  { x: 0, width: 220, align: 'left' },
  { x: 225, width: 48, align: 'right' },
  { x: 278, width: 100, align: 'right' },
  { x: 383, width: 100, align: 'right' },
];
const TOTAL_COLUMNS: Column[] = [
  { x: 0, width: 220, align: 'left' },
  { x: 225, width: 258, align: 'right' },
];

/** Draws `cells` side by side, on a new page if the tallest does not fit. */
function drawRow(pdf: PDFKit.PDFDocument, columns: Column[], cells: string[]): void {
  const height = Math.max(
    ...columns.map(({ width }, index) => pdf.heightOfString(cells[index] ?? '', { width })),
  );
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
  const top = pdf.y;
  columns.forEach(({ x, width, align }, index) =>
    pdf.text(cells[index] ?? '', MARGIN + x, top, { width, align }),
  );
  pdf.x = MARGIN;
  pdf.y = top + height + ROW_GAP;
}

function drawDivider(pdf: PDFKit.PDFDocument): void {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y)
    .stroke(COLORS.border);
  pdf.y += ROW_GAP;
}

function drawHeader(
  pdf: PDFKit.PDFDocument,
  { issuer, heading, invoice }: InvoicePdfContent,
): void {
  pdf.font('bold').fontSize(12).fillColor(COLORS.text).text(issuer.name);
  pdf.font('regular').fontSize(10).fillColor(COLORS.mutedText).text(issuer.address).moveDown(3);
  pdf.font('bold').fontSize(26).fillColor(COLORS.primary).text(heading);
  pdf
    .font('regular')
    .fontSize(12)
    .fillColor(COLORS.mutedText)
    .text(`${invoice.number} · ${invoice.title}`)
    .moveDown(1.5);
}

function drawDetails(pdf: PDFKit.PDFDocument, details: LabelledValue[]): void {
  pdf.font('regular').fontSize(10).fillColor(COLORS.text);
  for (const { label, value } of details) {
    if (value !== null) {
      drawRow(pdf, DETAIL_COLUMNS, [label, value]);
    }
  }
  pdf.moveDown(2);
}

function drawLines(pdf: PDFKit.PDFDocument, { invoice, totalLabel }: InvoicePdfContent): void {
  const { lines, amount, currency } = invoice;
  pdf.font('bold').fontSize(9).fillColor(COLORS.mutedText);
  drawRow(pdf, LINE_COLUMNS, ['Item', 'Quantity', 'Price', 'Amount']);
  drawDivider(pdf);

  pdf.font('regular').fontSize(10).fillColor(COLORS.text);
  for (const line of lines) {
    drawRow(pdf, LINE_COLUMNS, [
      line.title,
      String(line.qty),
      formatAmount(line.price, currency),
      formatAmount(line.total, currency),
    ]);
  }
  drawDivider(pdf);

  pdf.font('bold').fontSize(14).fillColor(COLORS.primary);
  drawRow(pdf, TOTAL_COLUMNS, [totalLabel, formatAmount(amount, currency)]);
}

export async function renderInvoicePdf(content: InvoicePdfContent): Promise<Uint8Array> {
  // Imported on first use, because it adds 16 MB to a thread that may run another task.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    info: { Title: `${content.heading} ${content.invoice.number}`, Author: content.issuer.name },
  });
  pdf.registerFont('regular', REGULAR_FONT);
  pdf.registerFont('bold', BOLD_FONT);

  drawHeader(pdf, content);
  drawDetails(pdf, content.details);
  drawLines(pdf, content);
  pdf
    .font('regular')
    .fontSize(10)
    .fillColor(COLORS.mutedText)
    .moveDown(2)
    .text(content.note, { lineGap: 3 });

  pdf.end();
  return buffer(pdf);
}
