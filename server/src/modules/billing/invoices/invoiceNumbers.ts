import type { BillingSection } from '../../../common/schemas.js';

export const NUMBER_PREFIXES: Record<BillingSection, string> = {
  school: 'SCH',
  apartment: 'APT',
  office: 'OFF',
};

const TYPED_NUMBER_PATTERN = /^(?:[a-z]{3}[- ]?)?(?:(\d{4})[- ])?(\d{1,9})$/i;

export function formatInvoiceNumber(
  section: BillingSection,
  year: number,
  sequenceNumber: number,
): string {
  return `${NUMBER_PREFIXES[section]}-${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

export function formatCreditNoteNumber(
  section: BillingSection,
  year: number,
  sequenceNumber: number,
): string {
  return `CN-${formatInvoiceNumber(section, year, sequenceNumber)}`;
}

/** Lists the numbers in `years` that `text` can mean: "sch-2027-0142", "2027-142" or "142". */
export function expandInvoiceNumber(
  section: BillingSection,
  years: number[],
  text: string,
): string[] {
  const [, typedYear, sequenceNumber] = TYPED_NUMBER_PATTERN.exec(text) ?? [];
  if (sequenceNumber === undefined) {
    return [];
  }
  return years
    .filter(year => typedYear === undefined || year === Number(typedYear))
    .map(year => formatInvoiceNumber(section, year, Number(sequenceNumber)));
}
