import { t } from 'i18next';
import type { StackParamList } from '../../types/navigation';

type PdfRoute = StackParamList['PdfViewer'];

export function getInvoicePdfRoute(invoice: { id: string; number: string }): PdfRoute {
  return {
    title: t('invoices.invoice'),
    subtitle: invoice.number,
    filePath: `/invoices/${invoice.id}/pdf`,
  };
}

export function getInvoiceReceiptRoute(invoice: { id: string; number: string }): PdfRoute {
  return {
    title: t('invoices.receipt'),
    subtitle: invoice.number,
    filePath: `/invoices/${invoice.id}/receipt`,
  };
}

export function getReceiptRoute(
  accountId: string,
  payment: { id: string; reference: string },
): PdfRoute {
  return {
    title: t('invoices.receipt'),
    subtitle: payment.reference,
    filePath: `/billing-accounts/${accountId}/payments/${payment.id}/receipt`,
  };
}

export function getCreditNoteRoute(creditNote: { id: string; number: string }): PdfRoute {
  return {
    title: t('statement.kinds.credit_note'),
    subtitle: creditNote.number,
    filePath: `/credit-notes/${creditNote.id}/pdf`,
  };
}

export function getStatementPdfRoute(
  account: { id: string; name: string },
  year: number,
): PdfRoute {
  return {
    title: t('statement.title'),
    subtitle: t('statement.pdfSubtitle', { name: account.name, year }),
    filePath: `/billing-accounts/${account.id}/statement?year=${year}`,
  };
}
