/** A row whose `value` is null is omitted. */
export type LabelledValue = { label: string; value: string | null };

/** `captions` are printed below `text`, each in its own writing direction. Nulls are omitted. */
export type PdfCell = string | { text: string; captions: (string | null)[] };

export type PdfTotal = { label: string; value: string; isEmphasized?: boolean };

export type PdfTable = {
  /** The "description" column takes the width that the others leave. */
  columns: { heading: string; kind: 'date' | 'description' | 'number' }[];
  rows: PdfCell[][];
  totals: PdfTotal[];
};

/** `qrText` is printed as a QR code beside the details. */
export type PdfNote = { text: string; details: LabelledValue[]; qrText?: string };

export type Recipient = {
  name: string;
  externalId: string;
  className: string | null;
  billingAddress: string | null;
  taxId: string | null;
};

export type PdfParties = {
  issuer: { name: string; address: string; taxId: string | null; footer: string | null };
  recipient: Recipient;
  recipientLabel: string;
  externalIdLabel: string;
};

/** What differs between the kinds of document. */
export type PdfBody = {
  heading: string;
  number: string;
  title: string | null;
  details: LabelledValue[];
  tables: PdfTable[];
  notes: PdfNote[];
};

/** One document of assets/templates/document.typ. */
export type PdfContent = PdfParties & PdfBody;
