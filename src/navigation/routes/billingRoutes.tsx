import type { PathConfigMap } from '@react-navigation/native';
import { InvoiceDetailScreen } from '../../screens/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../../screens/invoices/InvoicesScreen';
import type { Section } from '../../types/api';
import { Stack } from '../Stack';

export type BillingParamList = {
  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  Billing: { section: Section };
};

export const billingLinks: PathConfigMap<BillingParamList> = {
  Invoices: 'invoices',
  InvoiceDetail: 'invoices/:invoiceId',
};

export const billingScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
  </>
);
