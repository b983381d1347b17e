import { t } from 'i18next';
import type { InvoiceBatch } from '../../types/billing';
import { joinDetails } from '../text';

/** "Museum trip · 5B". An import can hold many titles, so it has its file's name. */
export function getBatchTitle({ kind, name, firstInvoice }: InvoiceBatch): string {
  return joinDetails(kind === 'import' ? null : firstInvoice.title, name);
}

export function formatInvoiceCount(count: number): string {
  return t('billing.batches.invoiceCount', { count });
}
