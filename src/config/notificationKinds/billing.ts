import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { getInvoiceListPath } from '../../utils/invoices/invoices';
import type { NotificationKind } from './types';

type GetPath = NotificationKind['getPath'];

const getInvoicePath: GetPath = ({ refId }) => `invoices/${refId}`;
const getListPath: GetPath = ({ section }) => getInvoiceListPath(section);
const getBillingPath: GetPath = ({ section }) => `staff/${section}/billing`;

/** A kind that starts with "invoices" covers several invoices, so it opens a list. */
export const BILLING_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  invoice_issued: { icon: ReceiptText, tone: 'info', getPath: getInvoicePath },
  invoices_issued: { icon: ReceiptText, tone: 'info', getPath: getListPath },
  invoice_paid: { icon: Check, tone: 'success', getPath: getInvoicePath },
  invoices_paid: { icon: Check, tone: 'success', getPath: getListPath },
  invoice_declined: { icon: X, tone: 'danger', getPath: getInvoicePath },
  invoices_declined: { icon: X, tone: 'danger', getPath: getListPath },
  invoice_due_soon: { icon: BellRing, tone: 'warning', getPath: getInvoicePath },
  invoices_due_soon: { icon: BellRing, tone: 'warning', getPath: getListPath },
  invoice_overdue: { icon: BellRing, tone: 'danger', getPath: getInvoicePath },
  invoices_overdue: { icon: BellRing, tone: 'danger', getPath: getListPath },
  invoice_refund_due: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoices_refund_due: { icon: Undo2, tone: 'warning', getPath: getBillingPath },
  invoice_refunded: { icon: Undo2, tone: 'success', getPath: getInvoicePath },
  invoice_reversed: { icon: Undo2, tone: 'warning', getPath: getInvoicePath },
  invoice_voided: { icon: Ban, tone: 'neutral', getPath: getInvoicePath },
};
