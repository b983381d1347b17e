import { extractText } from 'unpdf';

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
