import type { AllocationChoice, OpenInvoice } from '../../types/collection';
import { isSharedPayment, planPayment } from './paymentPlan';

const MAX_ALLOCATION_COUNT = 50;

function createInvoice(id: string, billingAccountId: string, amountDue: string): OpenInvoice {
  const dates = { issueDate: '2027-01-08', dueDate: '2027-01-15' };
  return {
    id,
    billingAccountId,
    amountDue,
    ...dates,
    number: id,
    title: id,
    hasOpenCheckout: false,
  };
}

const receivables = {
  account: { id: 'mia', name: 'Mia Novak', className: '5B' },
  invoices: [
    createInvoice('museum', 'leo', '85.00'),
    createInvoice('term', 'mia', '625.25'),
    createInvoice('swimming', 'mia', '96.00'),
  ],
};

function createTarget(choice: Partial<AllocationChoice> = {}, firstInvoiceId?: string) {
  return {
    receivables,
    firstInvoiceId,
    choice: { siblingIds: [], isManual: false, typedAmounts: {}, ...choice },
  };
}

it("pays the earliest due first, including a chosen sibling's invoices", () => {
  const plan = planPayment('750.00', createTarget({ siblingIds: ['leo'] }), MAX_ALLOCATION_COUNT);

  expect(plan.explicitAllocations.map(({ amount }) => amount)).toEqual([
    '85.00',
    '625.25',
    '39.75',
  ]);
});

it('pays the invoice that the manager started from first', () => {
  const plan = planPayment('100.00', createTarget({}, 'swimming'), MAX_ALLOCATION_COUNT);

  expect(plan.explicitAllocations).toMatchObject([
    { invoice: { id: 'swimming' }, amount: '96.00' },
    { invoice: { id: 'term' }, amount: '4.00' },
  ]);
});

it('keeps a surplus as credit instead of paying a sibling who is not chosen', () => {
  expect(planPayment('750.00', createTarget(), MAX_ALLOCATION_COUNT).creditAmount).toBe('28.75');
});

it("pays the account's own invoices with what typed amounts leave", () => {
  const target = createTarget({
    siblingIds: ['leo'],
    isManual: true,
    typedAmounts: { term: '600' },
  });

  expect(planPayment('630.00', target, MAX_ALLOCATION_COUNT).implicitAllocations).toMatchObject([
    { invoice: { id: 'term' }, amount: '25.25' },
    { invoice: { id: 'swimming' }, amount: '4.75' },
  ]);
});

it('returns negative credit when typed amounts exceed the payment', () => {
  const target = createTarget({ isManual: true, typedAmounts: { term: '60,5' } });

  expect(planPayment('50.00', target, MAX_ALLOCATION_COUNT).creditAmount).toBe('-10.50');
});

it('leaves the invoices beyond the maximum count to the server', () => {
  expect(planPayment('721.25', createTarget(), 1)).toMatchObject({
    explicitAllocations: [{ invoice: { id: 'term' } }],
    implicitAllocations: [{ invoice: { id: 'swimming' } }],
  });
});

it.each([
  ['85.00', false],
  ['85.01', true],
])('reports a payment of %s with a chosen sibling as shared: %s', (amount, expected) => {
  const plan = planPayment(amount, createTarget({ siblingIds: ['leo'] }), MAX_ALLOCATION_COUNT);

  expect(isSharedPayment(plan, 'mia')).toBe(expected);
});
