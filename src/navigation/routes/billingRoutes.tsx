import type { PathConfigMap } from '@react-navigation/native';
import { BillingScreen } from '../../screens/billing/BillingScreen';
import { InvoiceBatchesScreen } from '../../screens/billing/InvoiceBatchesScreen';
import { InvoiceBatchScreen } from '../../screens/billing/InvoiceBatchScreen';
import { NewInvoiceScreen } from '../../screens/billing/NewInvoiceScreen';
import { RecordPaymentScreen } from '../../screens/billing/RecordPaymentScreen';
import { ReversePaymentScreen } from '../../screens/billing/ReversePaymentScreen';
import { VoidInvoiceScreen } from '../../screens/billing/VoidInvoiceScreen';
import { InvoiceDetailScreen } from '../../screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../../screens/invoices/InvoicesScreen';
import type { Section } from '../../types/api';
import type { BillingSection } from '../../types/billing';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type BillingParamList = {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  Billing: { section: Section };
  NewInvoice: { section: BillingSection };
  InvoiceBatches: { section: BillingSection };
  InvoiceBatch: { batchId: string };
  RecordPayment: { invoiceId: string };
  ReversePayment: { invoiceId: string; paymentId: string };
  VoidInvoice: { invoiceId: string };
};

export const billingLinks: PathConfigMap<BillingParamList> = {
  Invoices: 'invoices',
  InvoiceDetail: 'invoices/:invoiceId',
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
    <Stack.Screen name="Billing" component={BillingScreen} getId={getRouteId} />
    <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatches" component={InvoiceBatchesScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatch" component={InvoiceBatchScreen} getId={getRouteId} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} getId={getRouteId} />
    <Stack.Screen name="ReversePayment" component={ReversePaymentScreen} getId={getRouteId} />
    <Stack.Screen name="VoidInvoice" component={VoidInvoiceScreen} getId={getRouteId} />
  </>
);
