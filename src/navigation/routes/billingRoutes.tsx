import type { PathConfigMap } from '@react-navigation/native';
import { InvoiceBatchesScreen } from '../../screens/billing/batches/InvoiceBatchesScreen';
import { InvoiceBatchScreen } from '../../screens/billing/batches/InvoiceBatchScreen';
import { RecordPaymentScreen } from '../../screens/billing/collection/RecordPaymentScreen';
import { ReversePaymentScreen } from '../../screens/billing/collection/ReversePaymentScreen';
import { VoidInvoiceScreen } from '../../screens/billing/collection/VoidInvoiceScreen';
import { InvoiceDetailScreen } from '../../screens/billing/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../../screens/billing/invoices/InvoicesScreen';
import { NewInvoiceScreen } from '../../screens/billing/issuing/NewInvoiceScreen';
import { BillingScreen } from '../../screens/billing/reports/BillingScreen';
import { StatementScreen } from '../../screens/billing/statements/StatementScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const billingLinks: PathConfigMap<StackParamList> = {
  Invoices: 'invoices',
  InvoiceDetail: 'invoices/:invoiceId',
  Statement: 'statements/:accountId',
  Billing: 'staff/:section/billing',
  NewInvoice: 'staff/:section/billing/new',
  InvoiceBatches: 'staff/:section/billing/batches',
  InvoiceBatch: 'invoice-batches/:batchId',
  RecordPayment: 'invoices/:invoiceId/record-payment',
  ReversePayment: 'invoices/:invoiceId/reverse-payment/:paymentId',
  VoidInvoice: 'invoices/:invoiceId/void',
};

export const billingScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} getId={getRouteId} />
    <Stack.Screen name="Statement" component={StatementScreen} getId={getRouteId} />
    <Stack.Screen name="Billing" component={BillingScreen} getId={getRouteId} />
    <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatches" component={InvoiceBatchesScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatch" component={InvoiceBatchScreen} getId={getRouteId} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} getId={getRouteId} />
    <Stack.Screen name="ReversePayment" component={ReversePaymentScreen} getId={getRouteId} />
    <Stack.Screen name="VoidInvoice" component={VoidInvoiceScreen} getId={getRouteId} />
  </>
);
