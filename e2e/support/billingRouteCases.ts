import { defineCase } from './routeCase';

const OVERDUE_INVOICES = '/billing/invoices?section=school&status=overdue&search=Conti';
export const STUDENTS = '/billing-accounts?section=school&search=S-1001';
const SCHEDULES = '/billing-schedules?section=school';

export const BILLING_ROUTE_CASES = {
  Invoices: defineCase('parent', '/invoices', 'Spring term'),
  InvoiceDetail: defineCase('parent', '/invoices/:id', 'Total', {
    list: '/invoices?status=unpaid',
  }),
  BankTransfer: defineCase('tenant', '/pay-by-transfer/apartment/:id', 'Show QR code', {
    list: '/invoices?status=overdue',
  }),
  Statement: defineCase('tenant', '/invoices', /^.* · Sofia Marin$/, { button: 'Statement' }),
  Billing: defineCase('manager', '/staff/school/billing', 'Collected'),
  UnjoinedAccounts: defineCase(
    'manager',
    '/staff/school/billing/not-joined',
    'Get one PDF to print',
  ),
  MonthReport: defineCase('manager', '/staff/school/billing/reports/2100-01', 'Debts by age'),
  Debtors: defineCase(
    'manager',
    '/staff/school/billing/reports/2100-01/debtors',
    'Over 60 days late',
  ),
  NewInvoice: defineCase('manager', '/staff/apartment/billing/new', 'Add discount'),
  Issuer: defineCase('admin', '/staff/school/billing/issuer', 'Bank account'),
  InvoiceBatches: defineCase('manager', '/staff/school/billing/batches', 'Spring term · 5B'),
  InvoiceBatch: defineCase('manager', '/invoice-batches/:id', /of \d+ invoices?$/, {
    list: '/invoice-batches?section=school',
  }),
  RecordPayment: defineCase('manager', '/invoices/:id/record-payment', /€/, {
    list: OVERDUE_INVOICES,
  }),
  ReversePayment: defineCase('manager', '/invoices/:id', /€/, {
    list: '/billing/invoices?section=school&status=paid&search=Vogel',
    button: ['More actions', 'Reverse payment'],
  }),
  ReverseRefund: defineCase('manager', '/statements/:id', 'Reverse €40.00', {
    list: STUDENTS,
    button: [/^Refund/, 'Reverse refund'],
  }),
  RecordAccountPayment: defineCase('manager', '/accounts/:id/record-payment', 'Goes towards', {
    list: STUDENTS,
  }),
  RecordPayments: defineCase(
    'manager',
    '/staff/apartment/billing/payments',
    'Who is the next payment for?',
  ),
  RecordRefund: defineCase('manager', '/accounts/:id/record-refund', 'Can be refunded', {
    list: STUDENTS,
  }),
  IssueCreditNote: defineCase('manager', '/invoices/:id/credit-note', /^Up to €/, {
    list: OVERDUE_INVOICES,
  }),
  ExtendDueDate: defineCase('manager', '/invoices/:id/extend', 'New due date', {
    list: OVERDUE_INVOICES,
  }),
  AccountInvoices: defineCase('manager', '/staff/school/accounts/:id/invoices', 'Spring term', {
    list: STUDENTS,
  }),
  VoidInvoice: defineCase('manager', '/invoices/:id/void', /€/, { list: OVERDUE_INVOICES }),
  BankStatements: defineCase('manager', '/staff/school/bank-statements', /transfers to check/),
  BankStatement: defineCase('manager', '/bank-statements/:id', 'Brightline Robotics', {
    list: '/bank-statements?section=school',
  }),
  BankTransfers: defineCase('manager', '/staff/school/bank-transfers', 'Brightline Robotics'),
  AssignTransfer: defineCase('manager', '/bank-transfers/:id/assign', 'Alma Lindqvist', {
    list: '/bank-transfers?section=school&status=review',
  }),
  Schedules: defineCase('manager', '/staff/school/billing/schedules', 'Homework club'),
  NewSchedule: defineCase('manager', '/staff/school/billing/schedules/new', 'Days to pay'),
  ScheduleDetail: defineCase('manager', '/billing-schedules/:id', 'Preview', { list: SCHEDULES }),
  EditSchedule: defineCase('manager', '/billing-schedules/:id', 'Save', {
    list: SCHEDULES,
    button: 'Edit repeating invoice',
  }),
  BatchInvoices: defineCase('manager', '/staff/school/billing/schedules', /^SCH-\d+-\d+$/, {
    button: ['Homework club', /of 8 paid/],
  }),
  NewDiscount: defineCase('manager', '/staff/school/accounts/:id', 'Percent off', {
    list: STUDENTS,
    button: 'Add a standing discount',
  }),
  EditDiscount: defineCase('manager', '/staff/school/accounts/:id', 'Save', {
    list: '/billing-accounts?section=school&search=S-1002',
    button: /^Sibling discount/,
  }),
  Offer: defineCase('parent', '/', '6 places left', { button: /^Science museum/ }),
  ManageOffers: defineCase('manager', '/staff/school/billing/offers', 'Science museum'),
  ManagedOffer: defineCase('manager', '/offers/:id/students', 'Alma Lindqvist', {
    list: '/offers',
  }),
  NewOffer: defineCase('manager', '/offers/new', 'Publish offer'),
  EditOffer: defineCase('manager', '/offers/:id/edit', 'Save', { list: '/offers' }),
  CancelOffer: defineCase('manager', '/offers/:id/cancel', 'Refund it', { list: '/offers' }),
};
