import { randomUUID } from 'node:crypto';
import { LEDGER_RULES, MANAGE_ACCOUNT } from './ledger.js';

export const RECEIVABLE_RULES = {
  getReceivables: MANAGE_ACCOUNT,
  getAccountPayment: {
    ...LEDGER_RULES.reverseAccountPayment,
    createRequest: ({ record, payment }) => ({ params: { id: record.id, paymentId: payment.id } }),
  },
  getRefund: {
    ...LEDGER_RULES.reverseRefund,
    createRequest: ({ record, refund }) => ({ params: { id: record.id, refundId: refund.id } }),
  },
  getPaymentSettings: MANAGE_ACCOUNT,
  updatePaymentSettings: {
    ...MANAGE_ACCOUNT,
    createRequest: ({ record }) => ({
      params: { id: record.id },
      body: { allowsPartPayments: true },
    }),
  },
  extendDueDate: {
    ...MANAGE_ACCOUNT,
    createRequest: ({ invoice }) => ({
      params: { id: invoice.id },
      body: { clientId: randomUUID(), dueDate: '2027-03-01', note: 'As agreed by phone' },
    }),
  },
};
