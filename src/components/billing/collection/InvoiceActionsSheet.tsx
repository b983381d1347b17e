import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Contact from 'lucide-react-native/icons/contact';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { getCreditableAmount } from '../../../utils/billing/creditNotes';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { MenuSheet, type MenuItem } from '../../common';

type InvoiceActionsSheetProps = { invoice: InvoiceDetail; onDismiss: () => void };

/** A manager's rare actions. It offers only those that apply to `invoice`. */
export function InvoiceActionsSheet({
  invoice,
  onDismiss,
}: InvoiceActionsSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { id: invoiceId, billingAccountId: accountId, section } = invoice;

  const items: MenuItem[] = [
    {
      icon: Contact,
      title: invoice.billingAccountName,
      subtitle: t('collection.account.hint'),
      onPress: () => navigation.navigate('BillingAccountDetail', { section, accountId }),
    },
  ];
  if (isInvoiceOpen(invoice)) {
    items.push({
      icon: CalendarClock,
      title: t('collection.extension.title'),
      subtitle: t('collection.extension.hint'),
      onPress: () => navigation.navigate('ExtendDueDate', { invoiceId }),
    });
  }
  if (isPositiveAmount(getCreditableAmount(invoice))) {
    items.push({
      icon: FileMinus,
      title: t('collection.creditNote.title'),
      subtitle: t('collection.creditNote.hint'),
      onPress: () => navigation.navigate('IssueCreditNote', { invoiceId }),
    });
  }
  for (const { id: paymentId, amount, paidOn, payerName, method } of invoice.payments) {
    items.push({
      icon: Undo2,
      tone: 'danger',
      title: t('collection.paymentReversal.title'),
      subtitle: joinDetails(
        formatAmount(amount, invoice.currency),
        calendar.formatShortDate(paidOn),
        payerName ?? t(`collection.methods.${method}`),
      ),
      onPress: () => navigation.navigate('ReversePayment', { accountId, paymentId }),
    });
  }
  if (invoice.isVoidable) {
    items.push({
      icon: Ban,
      tone: 'danger',
      title: t('collection.void.title'),
      subtitle: t('collection.void.hint'),
      onPress: () => navigation.navigate('VoidInvoice', { invoiceId }),
    });
  }

  return <MenuSheet title={invoice.title} items={items} onDismiss={onDismiss} />;
}
