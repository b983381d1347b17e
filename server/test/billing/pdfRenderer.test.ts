import { expect, it } from 'vitest';
import { renderBillingPdf } from '../../src/modules/billing/documents/pdfRenderer.js';
import { extractPdfPages, extractPdfText, PDF_CONTENT } from '../support/pdf.js';

async function renderTitle(title) {
  return Buffer.from(await renderBillingPdf({ ...PDF_CONTENT, title }));
}

it.each([
  ['محمد', 'NotoSansArabic'],
  ['שרה', 'NotoSansHebrew'],
  ['王小明', 'NotoSansSC'],
  ['さくら', 'NotoSansSC'],
  ['𠮷', 'NotoSansJP'],
  ['김민준', 'NotoSansKR'],
  ['प्रिया', 'NotoSansDevanagari'],
  ['สมชาย', 'NotoSansThai'],
])('prints %s with the font %s', async (title, fontName) => {
  expect((await renderTitle(title)).includes(fontName)).toBe(true);
});

it('keeps the text around a character that no font has', async () => {
  expect(await extractPdfText(await renderTitle('Ana 🎉 Novak'))).toMatch(/Ana \S+ Novak/);
});

it.each(['#panic("x")', '*bold* _x_ $y$ @z', 'a -> b -- "c"', '\\u{41} ] }'])(
  'prints the markup %s as text',
  async title => {
    expect(await extractPdfText(await renderTitle(title))).toContain(title);
  },
);

it('wraps a word that is wider than the page', async () => {
  const [page] = await extractPdfPages(await renderTitle('W'.repeat(120)));

  expect(page).toMatch(/W\nW/);
});

it('repeats the headings, the number, the ID and the page count on a later page', async () => {
  const columns = [{ heading: 'Item', kind: 'description' }];
  const table = { columns, rows: Array(40).fill(['Lesson']), totals: [] };

  const pages = await extractPdfPages(await renderBillingPdf({ ...PDF_CONTENT, tables: [table] }));

  expect(pages[1]).toMatch(/^Item\s.+Invoice SCH-2027-0001 · Student ID S-1 Page 2 of 2$/s);
});
