import '../../config/i18n';
import { describeCollectedShare } from './collectedShare';

it.each([
  ['200.00', '0.00', '100.00', '50% of €200.00 invoiced'],
  ['200.00', '100.00', '100.00', '100% of €100.00, after voids and credit notes'],
  ['200.00', '0.00', '300.00', '€200.00 invoiced in this period'],
  ['200.00', '300.00', '0.00', '€200.00 invoiced in this period'],
  ['0.00', '0.00', '100.00', 'Nothing invoiced in this period'],
])(
  'for %s invoiced, %s credited and %s collected, returns "%s"',
  (invoicedAmount, creditedAmount, collectedAmount, expectedCaption) => {
    const movements = { invoicedAmount, creditedAmount, collectedAmount };

    expect(describeCollectedShare(movements, 'EUR').caption).toBe(expectedCaption);
  },
);
