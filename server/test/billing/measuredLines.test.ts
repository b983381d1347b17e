import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { multiplyDecimals } from '../../src/common/money.js';
import { factories, requestAs } from '../support/testServer.js';

async function issueLine(line) {
  const { billingAccountId } = await factories.createParent();
  return requestAs(await factories.createManager())
    .post('/invoices')
    .send({
      clientId: randomUUID(),
      billingAccountId,
      title: 'Utilities',
      dueDate: '2027-01-15',
      lines: [{ title: 'Usage', ...line }],
    });
}

describe('multiplyDecimals', () => {
  it.each([
    ['12400', '0.3142', '3896.08'],
    ['1.005', '1', '1.01'],
    ['1.004999', '1', '1.00'],
    ['-1.005', '1', '-1.01'],
    ['-0.001', '1', '0.00'],
    ['3', '4', '12.00'],
    ['999999999', '9.999999', '9999998990.00'],
  ])('returns %s × %s as %s', (multiplicand, multiplier, expectedAmount) => {
    expect(multiplyDecimals(multiplicand, multiplier)).toBe(expectedAmount);
  });
});

describe('POST /invoices with a measured line', () => {
  it.each([
    ['12400', 'kWh', '0.3142', 'Usage (12,400 kWh × 0.3142)', '3896.08'],
    ['7.4', 'm³', '2.1', 'Usage (7.4 m³ × 2.10)', '15.54'],
    ['12400', undefined, '0.30', 'Usage (12,400 × 0.30)', '3720.00'],
    ['120', 'kWh', '0.30', 'Usage (120 kWh × 0.30)', '36.00'],
  ])('stores %s %s at %s as quantity 1', async (quantity, unit, unitPrice, title, price) => {
    const response = await issueLine({ quantity, unit, unitPrice });

    expect(response.body.lines).toEqual([{ title, qty: 1, price, total: price }]);
  });

  it('stores a whole quantity at a price in cents as an ordinary line', async () => {
    const response = await issueLine({ quantity: '3.0', unitPrice: '4.500' });

    expect(response.body.lines).toEqual([
      { title: 'Usage', qty: 3, price: '4.50', total: '13.50' },
    ]);
  });

  it.each([
    ['0', '1.00', 'lines.0.quantity'],
    ['-1', '1.00', 'lines.0.quantity'],
    ['1e3', '1.00', 'lines.0.quantity'],
    ['12,400', '1.00', 'lines.0.quantity'],
    ['1000000000', '1.00', 'lines.0.quantity'],
    ['1', '0.1234567', 'lines.0.unitPrice'],
    ['999999999', '11', 'lines'],
  ])('rejects %s at %s', async (quantity, unitPrice, expectedField) => {
    const response = await issueLine({ quantity, unitPrice });

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });

  it.each([
    [{ qty: 0, price: '1.00' }, 'lines.0.qty'],
    [{ qty: 1.5, price: '1.00' }, 'lines.0.qty'],
    [{ qty: 1 }, 'lines.0.price'],
  ])('names the invalid field of the ordinary line %o', async (line, expectedField) => {
    const response = await issueLine(line);

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });
});
