import { screen } from '@testing-library/react-native';
import { chooseRecipient, fillInvoice, generateName, renderAsManager } from '../support/billing';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

// These tests edit the office's issuer, because other test files read the school's.
describe('the issuer', () => {
  const ISSUER = {
    name: 'Technopark',
    address: '3 Mill Road',
    iban: 'DE89 3704 0044 0532 0130 00',
  };

  async function saveIssuer(fields = {}) {
    const admin = await callFactory('createAdmin');
    await callApi(admin, 'PUT', '/issuers/office', { ...ISSUER, ...fields });
    return admin;
  }

  async function renderIssuerForm() {
    const user = await saveIssuer();
    await renderApp({ user, initialUrl: 'quadra://staff/office/billing/issuer' });
    return user;
  }

  it('saves another IBAN after a confirmation', async () => {
    const admin = await renderIssuerForm();
    await fillField('IBAN', 'gb82west12345698765432');

    await pressButton('Save');
    await pressButton('Change account');

    await screen.findByText('Issuer details saved');
    const { body } = await callApi(admin, 'GET', '/issuers/office');
    expect(body.iban).toBe('GB82 WEST 1234 5698 7654 32');
  });

  it("shows another admin's change instead of overwriting it", async () => {
    await renderIssuerForm();
    await fillField('Tax ID (optional)', 'DE111');
    await saveIssuer({ name: 'Technopark Ltd' });

    await pressButton('Save');

    expect(await screen.findByDisplayValue('Technopark Ltd')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('DE111')).toBeOnTheScreen();
  });

  it("replaces the IBAN on a payer's open transfer details", async () => {
    const user = await callFactory('createTenant', { section: 'office' });
    const { billingAccountId } = user;
    const invoice = await callFactory('createInvoice', { billingAccountId, section: 'office' });
    await saveIssuer();
    const initialUrl = `quadra://pay-by-transfer/office/${invoice.id}`;
    await waitUntilPushRegistered(await renderApp({ user, initialUrl }));
    await screen.findByText(ISSUER.iban);

    await saveIssuer({ iban: 'NL91 ABNA 0417 1643 00' });

    expect(await screen.findByText('NL91 ABNA 0417 1643 00')).toBeOnTheScreen();
  });
});

describe('tax', () => {
  async function fillTaxedInvoice(price, taxRate) {
    const account = await callFactory('createBillingAccount', { name: generateName() });
    await renderAsManager('staff/school/billing/new');
    await chooseRecipient('Student', account.name);
    await fillInvoice(price);
    await pressButton('Add tax rates');
    await fillField('Tax rate (%), line 1', taxRate);
  }

  it('applies the rate of a line to the discount below it', async () => {
    await fillTaxedInvoice('3500', '19');
    await pressButton('Add discount');
    await fillField('Description, line 2', 'Goodwill');
    await fillField('Amount off (EUR), line 2', '30');

    await pressButton('Issue invoice');

    expect(await screen.findByText('€554.03')).toBeOnTheScreen();
  });

  it('issues no tax after the rates are removed', async () => {
    await fillTaxedInvoice('100', '19');

    await pressButton('Remove tax rates');
    await pressButton('Issue invoice');

    await screen.findByText('Amount due');
    expect(screen.queryByText(/tax/i)).not.toBeOnTheScreen();
  });
});

it("saves an account's billing address", async () => {
  const account = await callFactory('createBillingAccount');
  await renderAsManager(`staff/school/accounts/${account.id}`);
  await pressButton(/^Edit/);
  await pressButton('Add billing address');
  await fillField('Billing address', '9 Elm Way');

  await pressButton('Save');

  expect(await screen.findByText('9 Elm Way')).toBeOnTheScreen();
});
