import type { PathConfigMap } from '@react-navigation/native';
import { AccountInvoicesScreen } from '../../screens/billing/accounts/AccountInvoicesScreen';
import { BatchInvoicesScreen } from '../../screens/billing/batches/BatchInvoicesScreen';
import { InvoiceBatchesScreen } from '../../screens/billing/batches/InvoiceBatchesScreen';
import { InvoiceBatchScreen } from '../../screens/billing/batches/InvoiceBatchScreen';
import { ExtendDueDateScreen } from '../../screens/billing/collection/ExtendDueDateScreen';
import { IssueCreditNoteScreen } from '../../screens/billing/collection/IssueCreditNoteScreen';
import { RecordAccountPaymentScreen } from '../../screens/billing/collection/RecordAccountPaymentScreen';
import { RecordPaymentScreen } from '../../screens/billing/collection/RecordPaymentScreen';
import { RecordPaymentsScreen } from '../../screens/billing/collection/RecordPaymentsScreen';
import { RecordRefundScreen } from '../../screens/billing/collection/RecordRefundScreen';
import { ReversePaymentScreen } from '../../screens/billing/collection/ReversePaymentScreen';
import { ReverseRefundScreen } from '../../screens/billing/collection/ReverseRefundScreen';
import { VoidInvoiceScreen } from '../../screens/billing/collection/VoidInvoiceScreen';
import { InvoiceDetailScreen } from '../../screens/billing/invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../../screens/billing/invoices/InvoicesScreen';
import { IssuerScreen } from '../../screens/billing/issuers/IssuerScreen';
import { NewInvoiceScreen } from '../../screens/billing/issuing/NewInvoiceScreen';
import { DebtorsScreen } from '../../screens/billing/monthEnd/DebtorsScreen';
import { MonthReportScreen } from '../../screens/billing/monthEnd/MonthReportScreen';
import { BillingScreen } from '../../screens/billing/reports/BillingScreen';
import { StatementScreen } from '../../screens/billing/statements/StatementScreen';
import { BankTransferScreen } from '../../screens/billing/transfers/BankTransferScreen';
import { UnjoinedAccountsScreen } from '../../screens/billing/unjoined/UnjoinedAccountsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const billingLinks: PathConfigMap<StackParamList> = {
  Invoices: 'invoices',
  InvoiceDetail: 'invoices/:invoiceId',
  BankTransfer: 'pay-by-transfer/:section/:invoiceIds',
  Statement: 'statements/:accountId',
  MonthReport: 'staff/:section/billing/reports/:month',
  Debtors: 'staff/:section/billing/reports/:month/debtors',
  UnjoinedAccounts: 'staff/:section/billing/not-joined',
  Billing: 'staff/:section/billing',
  NewInvoice: 'staff/:section/billing/new',
  Issuer: 'staff/:section/billing/issuer',
  InvoiceBatches: 'staff/:section/billing/batches',
  InvoiceBatch: 'invoice-batches/:batchId',
  RecordPayment: 'invoices/:invoiceId/record-payment',
  RecordAccountPayment: 'accounts/:accountId/record-payment',
  RecordPayments: 'staff/:section/billing/payments',
  RecordRefund: 'accounts/:accountId/record-refund',
  ReversePayment: 'accounts/:accountId/reverse-payment/:paymentId',
  ReverseRefund: 'accounts/:accountId/reverse-refund/:refundId',
  IssueCreditNote: 'invoices/:invoiceId/credit-note',
  ExtendDueDate: 'invoices/:invoiceId/extend',
  AccountInvoices: 'staff/:section/accounts/:accountId/invoices',
  VoidInvoice: 'invoices/:invoiceId/void',
};

export const billingScreens = (
  <>
    <Stack.Screen name="Invoices" component={InvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} getId={getRouteId} />
    <Stack.Screen name="BankTransfer" component={BankTransferScreen} getId={getRouteId} />
    <Stack.Screen name="Statement" component={StatementScreen} getId={getRouteId} />
    <Stack.Screen name="MonthReport" component={MonthReportScreen} getId={getRouteId} />
    <Stack.Screen name="Debtors" component={DebtorsScreen} getId={getRouteId} />
    <Stack.Screen name="UnjoinedAccounts" component={UnjoinedAccountsScreen} getId={getRouteId} />
    <Stack.Screen name="Billing" component={BillingScreen} getId={getRouteId} />
    <Stack.Screen name="NewInvoice" component={NewInvoiceScreen} getId={getRouteId} />
    <Stack.Screen name="Issuer" component={IssuerScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatches" component={InvoiceBatchesScreen} getId={getRouteId} />
    <Stack.Screen name="InvoiceBatch" component={InvoiceBatchScreen} getId={getRouteId} />
    <Stack.Screen name="BatchInvoices" component={BatchInvoicesScreen} getId={getRouteId} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} getId={getRouteId} />
    <Stack.Screen name="ReversePayment" component={ReversePaymentScreen} getId={getRouteId} />
    <Stack.Screen name="ExtendDueDate" component={ExtendDueDateScreen} getId={getRouteId} />
    <Stack.Screen name="IssueCreditNote" component={IssueCreditNoteScreen} getId={getRouteId} />
    <Stack.Screen
      name="RecordAccountPayment"
      component={RecordAccountPaymentScreen}
      getId={getRouteId}
    />
    <Stack.Screen name="RecordPayments" component={RecordPaymentsScreen} getId={getRouteId} />
    <Stack.Screen name="RecordRefund" component={RecordRefundScreen} getId={getRouteId} />
    <Stack.Screen name="ReverseRefund" component={ReverseRefundScreen} getId={getRouteId} />
    <Stack.Screen name="AccountInvoices" component={AccountInvoicesScreen} getId={getRouteId} />
    <Stack.Screen name="VoidInvoice" component={VoidInvoiceScreen} getId={getRouteId} />
  </>
);
