import '../../config/i18n';
import { DistrictCalendar } from '../dates';
import { describePendingPayment } from './payments';

const calendar = new DistrictCalendar('Europe/Berlin');
const ownPayment = {
  amount: '1250.50',
  expiresAt: '2027-01-08T09:12:00Z',
  total: { amount: '1250.50', invoiceCount: 1 },
};

it.each([
  [
    'the payer',
    ownPayment,
    '09:00',
    'We have not received €1,250.50 yet. If you have paid, this page will update by itself. If not, continue before 10:12.',
  ],
  [
    'the other parent',
    { ...ownPayment, total: null, payerName: 'Daniel Weber' },
    '09:00',
    'Daniel Weber started paying €1,250.50, and we have not received it yet. If it has not arrived by 10:12, the invoice can be paid again.',
  ],
  [
    'the other parent, when it is a part payment',
    { ...ownPayment, amount: '625.25', total: null, payerName: 'Daniel Weber' },
    '09:00',
    'Daniel Weber started paying €625.25, and we have not received it yet. If it has not arrived by 10:12, the invoice can be paid again.',
  ],
  [
    'the payer after its expiry',
    ownPayment,
    '09:12',
    'The checkout closed at 10:12, and we have not received the payment yet. This page will update by itself.',
  ],
  [
    'a reader of a cached list',
    null,
    '09:00',
    'A payment was started. Connect to the internet to see whether we have received it.',
  ],
])('describes a pending payment to %s', (_reader, openPayment, utcTime, expectedText) => {
  const invoice = { amount: '1250.50', currency: 'EUR', openPayment };

  expect(describePendingPayment(invoice, calendar, Date.parse(`2027-01-08T${utcTime}Z`))).toBe(
    expectedText,
  );
});
