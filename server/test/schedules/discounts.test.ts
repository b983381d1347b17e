import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDiscountLines } from '../../src/modules/schedules/discounts/discountLines.js';
import { SCHEDULE_LIMITS } from '../../src/modules/schedules/schedules.limits.js';
import { runConcurrently } from '../support/concurrency.js';
import {
  createClassSchedule,
  listAccountInvoices,
  listAmounts,
  runBillingOn,
} from '../support/schedules.js';
import { factories, requestAs } from '../support/testServer.js';

async function createStudent(scheduleOverrides?) {
  const { manager, student } = await createClassSchedule(scheduleOverrides);
  const path = `/billing-accounts/${student.id}/discounts`;
  return {
    manager,
    student,
    listDiscounts: async () => (await requestAs(manager).get(path)).body.items,
    postDiscount: fields =>
      requestAs(manager)
        .post(path)
        .send({ clientId: randomUUID(), title: 'Sibling discount', ...fields }),
  };
}

describe('createDiscountLines', () => {
  const createPercentDiscount = percent => ({ title: 'Sibling', percent, amount: null });
  const createAmountDiscount = amount => ({ title: 'Bursary', percent: null, amount });

  it.each([
    [
      'takes a percentage of the undiscounted total',
      '600.00',
      [createAmountDiscount('150.00'), createPercentDiscount('10')],
      ['-150.00', '-60.00'],
    ],
    ['rounds half a cent up', '100.05', [createPercentDiscount('10')], ['-10.01']],
    ['reads two decimal places exactly', '10000.00', [createPercentDiscount('1.15')], ['-115.00']],
    [
      'stops at zero',
      '600.00',
      [createPercentDiscount('50'), createAmountDiscount('400.00'), createPercentDiscount('5')],
      ['-300.00', '-300.00'],
    ],
  ])('%s', (_, price, discounts, expectedPrices) => {
    const lines = createDiscountLines([{ title: 'Tuition', qty: 1, price }], discounts);

    expect(lines.map(line => line.price)).toEqual(expectedPrices);
  });

  it('divides a discount among the tax rates', () => {
    const lines = [
      { title: 'Tuition', qty: 1, price: '500.00' },
      { title: 'Lunches', qty: 20, price: '5.00', taxRate: '7' },
    ];

    expect(createDiscountLines(lines, [createAmountDiscount('60.00')])).toMatchObject([
      { price: '-50.00', taxRate: undefined },
      { price: '-10.00', taxRate: '7' },
    ]);
  });
});

describe('a standing discount', () => {
  it('becomes a line of the invoice', async () => {
    const { student, postDiscount } = await createStudent();
    await postDiscount({ percent: '10' }).expect(201);
    await postDiscount({ title: 'Bursary', amount: '150.00' }).expect(201);

    await runBillingOn('2027-01-22');

    expect(await listAccountInvoices(student.id)).toMatchObject([
      {
        amount: '390.00',
        lines: [{ title: 'Tuition' }, { title: 'Sibling discount (10%)' }, { title: 'Bursary' }],
      },
    ]);
  });

  it('of 100% gives a paid invoice of zero', async () => {
    const { student, postDiscount } = await createStudent();
    await postDiscount({ percent: '100' });

    await runBillingOn('2027-01-22');

    expect(await listAccountInvoices(student.id)).toMatchObject([
      { amount: '0.00', status: 'paid' },
    ]);
  });

  it('does not apply without isDiscountable', async () => {
    const { student, postDiscount } = await createStudent({ isDiscountable: false });
    await postDiscount({ percent: '10' });

    await runBillingOn('2027-01-22');

    expect(await listAmounts(student.id)).toEqual(['600.00']);
  });

  it('applies to the due dates from its first to its last date', async () => {
    const { student, postDiscount } = await createStudent();
    await postDiscount({ percent: '10', startDate: '2027-03-05', endDate: '2027-03-05' });

    await runBillingOn('2027-03-22');

    expect(await listAmounts(student.id)).toEqual(['600.00', '540.00', '600.00']);
  });

  it('stays on an issued invoice after its deletion', async () => {
    const { manager, student, postDiscount } = await createStudent();
    const { body: discount } = await postDiscount({ percent: '10' });
    await runBillingOn('2027-01-22');

    await requestAs(manager).delete(`/discounts/${discount.id}`).expect(204);

    await runBillingOn('2027-02-19');
    expect(await listAmounts(student.id)).toEqual(['540.00', '600.00']);
  });
});

describe('POST /billing-accounts/:id/discounts', () => {
  it('creates one discount for a repeated clientId', async () => {
    const { postDiscount, listDiscounts } = await createStudent();

    await runConcurrently(3, () =>
      postDiscount({ clientId: 'first', percent: '12.50' }).expect(201),
    );

    expect(await listDiscounts()).toMatchObject([{ percent: '12.5', amount: null }]);
  });

  it.each([
    [{}, 'percent', 'required'],
    [{ percent: '10', amount: '5.00' }, 'amount', 'invalid'],
    [{ percent: '0' }, 'percent', 'invalid_percent'],
    [{ percent: '-5' }, 'percent', 'invalid_percent'],
    [{ percent: '100.01' }, 'percent', 'invalid_percent'],
    [{ percent: '10.005' }, 'percent', 'invalid_percent'],
    [{ amount: '0.00' }, 'amount', 'amount_not_positive'],
    [{ amount: '-5.00' }, 'amount', 'invalid'],
    [{ percent: '10', startDate: '2027-02-30' }, 'startDate', 'invalid'],
    [
      { percent: '10', startDate: '2027-03-01', endDate: '2027-02-28' },
      'endDate',
      'discount_end_before_start',
    ],
  ])('rejects %j at %s with %s', async (fields, path, code) => {
    const { postDiscount } = await createStudent();

    const { body } = await postDiscount(fields).expect(422);

    expect(body.fieldErrors).toMatchObject({ [path]: { code } });
  });

  it("returns 409 beyond an account's limit", async () => {
    const { student, postDiscount } = await createStudent();
    await runConcurrently(SCHEDULE_LIMITS.discountMaxCount, () =>
      factories.createDiscount({ billingAccountId: student.id, percent: '1' }),
    );

    const { body } = await postDiscount({ percent: '1' });

    expect(body).toMatchObject({ status: 409, code: 'too_many_discounts' });
  });
});

describe('PUT /discounts/:id', () => {
  async function createEditableDiscount() {
    const { manager, postDiscount } = await createStudent();
    const { body: discount } = await postDiscount({ percent: '10' });
    return fields =>
      requestAs(manager)
        .put(`/discounts/${discount.id}`)
        .send({ title: 'Bursary', ...fields });
  }

  it('replaces a percentage with an amount', async () => {
    const putDiscount = await createEditableDiscount();

    const { body } = await putDiscount({ amount: '150.00' });

    expect(body).toMatchObject({ title: 'Bursary', percent: null, amount: '150.00' });
  });

  it('returns 409 for an old version', async () => {
    const putDiscount = await createEditableDiscount();
    await putDiscount({ percent: '15', version: 1 }).expect(200);

    const { body } = await putDiscount({ percent: '20', version: 1 });

    expect(body).toMatchObject({ status: 409, code: 'version_conflict' });
  });
});
