import { sumOpenInvoices } from './invoiceTotals';

it('adds up what is still due on cached invoices, by due date', () => {
  const invoices = [
    { status: 'overdue', amount: '85.00', amountDue: '35.00', dueDate: '2027-01-05' },
    { status: 'pending', amount: '1250.50', amountDue: '625.25', dueDate: '2027-01-15' },
    { status: 'unpaid', amount: '96.00', amountDue: '96.00', dueDate: '2027-04-15' },
  ];

  expect(sumOpenInvoices(invoices, '2027-01-08', ({ dueDate }) => dueDate > '2027-02-07')).toEqual({
    outstandingAmount: '756.25',
    outstandingCount: 3,
    overdueAmount: '35.00',
    overdueCount: 1,
    dueSoonAmount: '660.25',
    dueSoonCount: 2,
    dueLaterAmount: '96.00',
    dueLaterCount: 1,
    pendingCount: 1,
    nextDueDate: '2027-01-15',
  });
});
