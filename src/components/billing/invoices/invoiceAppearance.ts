import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileMinus from 'lucide-react-native/icons/file-minus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Tone } from '../../../types/theme';
import type { DisplayStatus } from '../../../utils/billing/invoices';

export const INVOICE_APPEARANCE: Record<DisplayStatus, { icon: LucideIcon; tone: Tone }> = {
  unpaid: { icon: ReceiptText, tone: 'info' },
  part_paid: { icon: ReceiptText, tone: 'info' },
  overdue: { icon: ReceiptText, tone: 'danger' },
  pending: { icon: Clock, tone: 'warning' },
  failed: { icon: ReceiptText, tone: 'danger' },
  paid: { icon: Check, tone: 'success' },
  credited: { icon: FileMinus, tone: 'neutral' },
  void: { icon: Ban, tone: 'neutral' },
};
