import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { InvoiceStatus } from '../../../types/billing';
import type { Tone } from '../../../types/theme';

export const INVOICE_APPEARANCE: Record<InvoiceStatus, { icon: LucideIcon; tone: Tone }> = {
  unpaid: { icon: ReceiptText, tone: 'info' },
  overdue: { icon: ReceiptText, tone: 'danger' },
  pending: { icon: Clock, tone: 'warning' },
  failed: { icon: ReceiptText, tone: 'danger' },
  paid: { icon: Check, tone: 'success' },
  void: { icon: Ban, tone: 'neutral' },
};
