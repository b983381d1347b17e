import { describe, expect, it } from 'vitest';
import { createModules } from '../../src/modules/index.js';
import { listEmails } from '../support/billing.js';
import { downloadText, ISSUER_FIELDS, OTHER_IBAN, putIssuer } from '../support/billingDocuments.js';
import { createAppWith, db, dependencies, factories, requestAs } from '../support/testServer.js';

const IBAN_EMAIL_HEADING = 'Bank account changed';

const admin = await factories.createAdmin();

async function getIssuer(section) {
  return (await requestAs(admin).get(`/issuers/${section}`).expect(200)).body;
}

function applyEnvironment(overrides) {
  const config = { ...dependencies.config, ...overrides };
  return createModules({ ...dependencies, config }).services.issuerService.applyEnvironment();
}

describe("the environment's values", () => {
  it('apply to an issuer that no admin has edited', async () => {
    await applyEnvironment({ OPERATOR_NAME: 'First Operator' });

    await applyEnvironment({ OPERATOR_NAME: 'Second Operator' });

    expect((await getIssuer('office')).name).toBe('Second Operator');
  });

  it("do not replace an admin's edit", async () => {
    await putIssuer(admin).expect(200);

    await applyEnvironment({ OPERATOR_NAME: 'Third Operator' });

    expect(await getIssuer('school')).toMatchObject(ISSUER_FIELDS);
  });

  it('do not change an earlier invoice', async () => {
    await applyEnvironment({ OPERATOR_NAME: 'First Operator' });
    const { billingAccountId } = await factories.createTenant();
    const invoice = await factories.createInvoice({ billingAccountId, section: 'apartment' });

    await applyEnvironment({ OPERATOR_NAME: 'Second Operator' });

    expect(await downloadText(admin, `/invoices/${invoice.id}/pdf`)).toMatch(/^First Operator/);
  });
});

describe('an edit', () => {
  it('stores the IBAN in capitals and groups of four', async () => {
    const { body } = await putIssuer(admin, { iban: 'gb82west12345698765432' });

    expect(body.iban).toBe(OTHER_IBAN);
  });

  it.each([
    ['iban', 'DE89 3704 0044 0532 0130 01', 'invalid_iban'],
    ['iban', 'DE89 3704 0044', 'invalid_iban'],
    ['bic', 'COBADE', 'invalid_bic'],
  ])('rejects the %s %s', async (field, value, code) => {
    const { body } = await putIssuer(admin, { [field]: value });

    expect(body.fieldErrors).toMatchObject({ [field]: { code } });
  });

  it('rejects a missing IBAN when there is no payment provider', async () => {
    const app = createAppWith({ paymentProvider: null });

    const { body } = await putIssuer(admin, { iban: null }, app);

    expect(body.fieldErrors).toMatchObject({ iban: { code: 'required' } });
  });

  it('returns 409 to one of two concurrent saves of the same version', async () => {
    const { version } = await getIssuer('school');

    const responses = await Promise.all([
      putIssuer(admin, { version, name: 'First' }),
      putIssuer(admin, { version, name: 'Second' }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('sends no email when the IBAN is only written differently', async () => {
    await putIssuer(admin);
    const manager = await factories.createManager();

    await putIssuer(admin, { iban: 'de89370400440532013000' }).expect(200);

    expect(await listEmails(manager, IBAN_EMAIL_HEADING)).toEqual([]);
  });
});

describe('a changed IBAN', () => {
  async function createManagerWithoutBillingEmails() {
    const manager = await factories.createManager();
    await db
      .insertInto('notificationPreferences')
      .values({ userId: manager.id, category: 'billing', isEmailEnabled: false })
      .execute();
    return manager;
  }

  it.each([
    ['another admin', () => factories.createAdmin()],
    ['a manager', () => factories.createManager()],
    ['a manager who turned billing emails off', createManagerWithoutBillingEmails],
  ])('is emailed to %s', async (_description, createRecipient) => {
    await putIssuer(admin);
    const recipient = await createRecipient();

    await putIssuer(admin, { iban: OTHER_IBAN });

    expect(await listEmails(recipient, IBAN_EMAIL_HEADING)).toMatchObject([
      { text: expect.stringContaining(`${ISSUER_FIELDS.iban}\nNew IBAN: ${OTHER_IBAN}`) },
    ]);
  });

  it("is not emailed to another section's manager", async () => {
    await putIssuer(admin);
    const manager = await factories.createManager({ section: 'office' });

    await putIssuer(admin, { iban: OTHER_IBAN }).expect(200);

    expect(await listEmails(manager, IBAN_EMAIL_HEADING)).toEqual([]);
  });

  it('appears in the payment instructions of an earlier invoice', async () => {
    await putIssuer(admin);
    const { parent, invoice } = await factories.createParentWithInvoice();

    await putIssuer(admin, { iban: OTHER_IBAN });

    expect(await downloadText(parent, `/invoices/${invoice.id}/pdf`)).toContain(OTHER_IBAN);
  });

  it('appears in the email about a new invoice', async () => {
    await putIssuer(admin, { iban: OTHER_IBAN });

    const { parent } = await factories.createParentWithInvoice();

    expect(await listEmails(parent, 'New invoice')).toMatchObject([
      { text: expect.stringContaining(OTHER_IBAN) },
    ]);
  });
});
