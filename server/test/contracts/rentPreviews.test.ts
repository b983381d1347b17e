import { describe, expect, it } from 'vitest';
import { postInvoiceAction } from '../support/billing.js';
import {
  listAccountInvoices,
  listAmounts,
  runBillingOn,
  updateAccount,
} from '../support/schedules.js';
import { factories, requestAs } from '../support/testServer.js';

const TODAY = '2027-01-08';
const RENT = { amount: '930.00', dueDay: 3, firstMonth: '2026-11', changes: [] };
const DECEMBER = { dueDate: '2026-12-03', invoiceCount: 1, totalAmount: '930.00' };
const JANUARY = { ...DECEMBER, dueDate: '2027-01-03' };

/** All rent that the contract owes by `TODAY` has been issued. */
async function createTenancy({ leavingOn = null, ...overrides }) {
  const { contract } = await factories.createTenantWithContract({
    startDate: '2026-11-01',
    endDate: '2027-10-31',
    rent: RENT,
    ...overrides,
  });
  const { id, billingAccountId } = contract;
  const manager = await factories.createManager({ section: 'apartment' });
  await updateAccount(billingAccountId, { leavingOn });
  await runBillingOn(TODAY);

  async function listIssues(path, body) {
    const response = await requestAs(manager).post(`${path}/preview`).send(body).expect(200);
    return response.body.immediateIssues;
  }
  return {
    contract,
    manager,
    previewRent: rent => listIssues(`/contracts/${id}/rent`, rent),
    previewTerm: changes => listIssues(`/contracts/${id}/term`, { ...contract, ...changes }),
    previewLeavingDate: date =>
      listIssues(`/billing-accounts/${billingAccountId}/leaving-date`, { leavingOn: date }),
  };
}

it('previews the months that a new rent would issue at once', async () => {
  const { previewRent } = await createTenancy({ rent: null });

  expect(await previewRent({ ...RENT, firstMonth: '2027-01' })).toEqual([JANUARY]);
});

describe('an extension from 30 November to 10 January', () => {
  it('is previewed with a prorated last month', async () => {
    const { previewTerm } = await createTenancy({ endDate: '2026-11-30' });

    expect(await previewTerm({ endDate: '2027-01-10' })).toEqual([
      DECEMBER,
      { ...JANUARY, totalAmount: '300.00' },
    ]);
  });

  it('issues the missed months', async () => {
    const { contract, manager } = await createTenancy({ endDate: '2026-11-30' });
    await requestAs(manager)
      .put(`/contracts/${contract.id}`)
      .send({ ...contract, endDate: '2027-01-10' })
      .expect(200);

    await runBillingOn(TODAY);

    expect(await listAmounts(contract.billingAccountId)).toEqual(['930.00', '930.00', '300.00']);
  });
});

describe('the preview of a term', () => {
  it.each([
    [false, []],
    [true, [DECEMBER, JANUARY]],
  ])('after an early end, with isReopened %s, lists %j', async (isReopened, expectedIssues) => {
    const { previewTerm } = await createTenancy({ terminationDate: '2026-12-01' });

    expect(await previewTerm({ isReopened })).toEqual(expectedIssues);
  });

  it("stops at the tenant's leaving date", async () => {
    const { previewTerm } = await createTenancy({ leavingOn: '2026-11-30' });

    expect(await previewTerm({ endDate: '2028-10-31' })).toEqual([]);
  });

  it("ignores a replaced tenant's leaving date", async () => {
    const { previewTerm } = await createTenancy({ leavingOn: '2026-11-30' });
    const { billingAccountId } = await factories.createTenant();

    expect(await previewTerm({ billingAccountId })).toEqual([DECEMBER, JANUARY]);
  });
});

describe('underbilledMonths', () => {
  async function previewFullTerm({ manager, contract }) {
    const { body } = await requestAs(manager)
      .post(`/contracts/${contract.id}/term/preview`)
      .send({ ...contract, endDate: '2027-10-31', isReopened: true });
    return body.underbilledMonths;
  }

  it('has the rest of an issued part month', async () => {
    const tenancy = await createTenancy({ endDate: '2026-11-20' });

    expect(await previewFullTerm(tenancy)).toEqual([{ month: '2026-11', amount: '310.00' }]);
  });

  it('has the days that were credited after an early end', async () => {
    const tenancy = await createTenancy({});
    const { manager, contract } = tenancy;
    await requestAs(manager).post(`/contracts/${contract.id}/end`).expect(200);
    const invoice = (await listAccountInvoices(contract.billingAccountId)).at(-1);
    const creditNote = { clientId: contract.id, amount: '720.00', reason: 'Ended early' };
    await postInvoiceAction(manager, invoice, 'credit-notes', creditNote).expect(201);

    expect(await previewFullTerm(tenancy)).toEqual([{ month: '2027-01', amount: '720.00' }]);
  });

  it('omits a month of the current term that was voided', async () => {
    const tenancy = await createTenancy({ endDate: '2027-06-30' });
    const [invoice] = await listAccountInvoices(tenancy.contract.billingAccountId);
    await postInvoiceAction(tenancy.manager, invoice, 'void', { reason: 'Rent-free' }).expect(204);

    expect(await previewFullTerm(tenancy)).toEqual([]);
  });
});

describe('the preview of a leaving date', () => {
  it.each([
    ['2026-11-15', []],
    ['2026-12-31', [DECEMBER]],
    [null, [DECEMBER, JANUARY]],
  ])('that changes from 30 November to %s lists %j', async (leavingOn, expectedIssues) => {
    const { previewLeavingDate } = await createTenancy({ leavingOn: '2026-11-30' });

    expect(await previewLeavingDate(leavingOn)).toEqual(expectedIssues);
  });

  it("stops at the contract's last day", async () => {
    const { previewLeavingDate } = await createTenancy({
      leavingOn: '2026-11-30',
      endDate: '2026-12-31',
    });

    expect(await previewLeavingDate(null)).toEqual([DECEMBER]);
  });
});
