import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '../../../types/billing';
import { InvoiceCard } from '../invoices/InvoiceCard';
import { InvoiceCardFooter } from '../invoices/InvoiceCardFooter';

type AccountInvoiceCardProps = { invoice: Invoice };

/** A manager's card in a list of one account's invoices. */
export function AccountInvoiceCard({ invoice }: AccountInvoiceCardProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <InvoiceCard
      invoice={invoice}
      title={invoice.title}
      footer={<InvoiceCardFooter invoice={invoice} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
