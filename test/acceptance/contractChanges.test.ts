import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setUpApiProxy } from '../support/apiProxy';
import { getCalendar } from '../support/calendar';
import { pressAndLoseResponse } from '../support/lostResponse';
import { uploadPdf } from '../support/pdfs';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

// The illustration of a property is rendered by the real library here.
jest.unmock('react-native-svg');

const FUTURE_TERM = { startDate: '2099-03-01', endDate: '2099-12-31' };

const proxy = setUpApiProxy();

function createManager() {
  return callFactory('createManager', { section: 'apartment' });
}

async function renderAsManager(path) {
  const user = await createManager();
  return renderApp({ user, apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` });
}

/** The household has a flat and no member. Its name sorts onto the picker's first page. */
async function createHousehold(name = `Abbey Road ${randomUUID()}`) {
  const property = await callFactory('createProperty');
  const account = await callFactory('createBillingAccount', {
    section: 'apartment',
    name,
    propertyId: property.id,
  });
  return { account, property };
}

async function startContractFor(accountId) {
  const platform = await renderAsManager(`staff/apartment/accounts/${accountId}`);
  await pressButton('Contracts');
  await pressButton('New contract');
  return platform;
}

describe('a new contract', () => {
  it('takes the flat of the household that replaces the first one', async () => {
    const first = await createHousehold();
    const second = await createHousehold();
    await startContractFor(first.account.id);

    await pressButton(/^Tenant/);
    await pressControl('radio', second.account.name);

    expect(await screen.findByLabelText(`Property: ${second.property.label}`)).toBeOnTheScreen();
  });

  it('keeps the property that it was started from', async () => {
    const property = await callFactory('createProperty');
    const { account } = await createHousehold();
    await renderAsManager(`staff/apartment/properties/${property.id}`);
    await pressButton('New contract');

    await pressButton(/^Tenant/);
    await pressControl('radio', account.name);

    expect(await screen.findByLabelText(`Property: ${property.label}`)).toBeOnTheScreen();
  });

  it('moves the last day of a chosen term with the first day', async () => {
    const nextStart = (await getCalendar()).getNow().date(15).add(1, 'year');
    const expectedEnd = nextStart.clone().date(14).add(2, 'years').format('D MMM YYYY');
    await renderAsManager('staff/apartment/contracts');
    await pressButton('New contract');
    await pressControl('radio', '2 years');

    await pressButton(/^First day/);
    await pressButton('Next year');
    await pressControl('radio', nextStart.format('D MMM YYYY'));

    expect(await screen.findByLabelText(`Last day: ${expectedEnd}`)).toBeOnTheScreen();
  });

  it('shows that nobody is notified before the tenant has joined', async () => {
    const { account } = await createHousehold();

    await startContractFor(account.id);

    expect(await screen.findByText(/so nobody is notified/)).toBeOnTheScreen();
  });

  it('shows that a tenant who has joined is notified', async () => {
    const { billingAccountId } = await callFactory('createTenant');

    await startContractFor(billingAccountId);

    expect(await screen.findByText(/^The tenant is notified/)).toBeOnTheScreen();
  });

  it('is saved once, with a PDF that is corrected after a lost response', async () => {
    const tenant = await callFactory('createTenant');
    const platform = await startContractFor(tenant.billingAccountId);
    await fillField('Contract number', randomUUID());
    await pressControl('radio', '1 year');
    await uploadPdf(platform, 'Draft.pdf');
    await pressAndLoseResponse(proxy, 'Add contract', 'POST /contracts');

    await uploadPdf(platform, 'Final.pdf', 'Draft.pdf');
    await pressButton('Add contract');

    await screen.findByText('Contract added');
    const { body } = await callApi(tenant, 'GET', '/contracts');
    expect(body.items).toMatchObject([{ pdfName: 'Final.pdf' }]);
  });
});

describe('a contract that another manager edits meanwhile', () => {
  /** Submits a new number after `otherManager` has saved `changes`. */
  async function submitConflictingEdit(otherManager, changes, accountName?) {
    const { contract } = await callFactory('createTenantWithContract', { accountName });
    const path = `/contracts/${contract.id}`;
    const number = randomUUID();
    await renderAsManager(`contracts/${contract.id}`);
    await pressButton('Edit contract');
    await fillField('Contract number', number);
    await callApi(otherManager, 'PUT', path, { ...contract, ...changes });
    await pressButton('Save');
    return { path, number };
  }

  it('shows the new tenant, property and PDF in the form', async () => {
    const manager = await createManager();
    const { account, property } = await createHousehold();
    const upload = await callFactory('createPdfUpload', {
      userId: manager.id,
      title: 'Amendment',
    });
    await submitConflictingEdit(manager, {
      billingAccountId: account.id,
      propertyId: property.id,
      pdfUrl: upload.url,
    });

    await pressButton('Check the form');

    expect(await screen.findByLabelText(`Tenant: ${account.name}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Property: ${property.label}`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Amendment.pdf' })).toBeOnTheScreen();
  });

  it('keeps both changes, also when the two tenants have the same name', async () => {
    const manager = await createManager();
    const { account } = await createHousehold('Novak household');
    const changes = { billingAccountId: account.id };
    const { path, number } = await submitConflictingEdit(manager, changes, account.name);
    await pressButton('Check the form');

    await pressButton('Save');

    await screen.findByText('Contract saved');
    expect((await callApi(manager, 'GET', path)).body).toMatchObject({ ...changes, number });
  });
});

it('saves a replaced PDF again after a lost response, without a conflict', async () => {
  const { contract } = await callFactory('createTenantWithContract');
  const platform = await renderAsManager(`contracts/${contract.id}`);
  await pressButton('Edit contract');
  await uploadPdf(platform, 'Amendment.pdf', 'Tap to replace');
  await pressAndLoseResponse(proxy, 'Save', `PUT /contracts/${contract.id}`);

  await pressButton('Save');

  expect(await screen.findByText('Contract saved')).toBeOnTheScreen();
});

it("keeps two managers' changes to a property", async () => {
  const manager = await createManager();
  const property = await callFactory('createProperty');
  const path = `/properties/${property.id}`;
  await renderAsManager(`staff/apartment${path}`);
  await pressButton('Edit property');
  await fillField('Area in m²', '70');
  await callApi(manager, 'PUT', path, { ...property, rooms: 4 });
  await pressButton('Save');
  await pressButton('Check the form');

  await pressButton('Save');

  await screen.findByText('Property saved');
  expect((await callApi(manager, 'GET', path)).body).toMatchObject({ area: '70.00', rooms: 4 });
});

describe('a contract before its first day', () => {
  it('is listed after the current one, under its own heading', async () => {
    const { tenant } = await callFactory('createTenantWithContract');
    await callFactory('createContract', {
      billingAccountId: tenant.billingAccountId,
      ...FUTURE_TERM,
    });

    await renderApp({ user: tenant, initialUrl: 'quadra://sections/apartment/contracts' });

    const labels = await screen.findAllByText(/^(Current|Active|Starting later|Upcoming)$/);
    expect(labels.map(label => label.props.children)).toEqual([
      'Current',
      'Active',
      'Starting later',
      'Upcoming',
    ]);
  });

  it('marks its property with the first day', async () => {
    const { property } = await callFactory('createTenantWithContract', FUTURE_TERM);
    await renderAsManager('staff/apartment/properties');

    await fillField('Search by address', property.label);

    // The search replaces the unfiltered rows, so a row that findByText returns can be gone.
    await waitFor(() => expect(screen.getByText('From 1 Mar 2099')).toBeOnTheScreen());
  });
});

it('offers no reopening after the last day', async () => {
  const term = { startDate: '2020-01-01', endDate: '2020-12-31', terminationDate: '2020-06-01' };
  const { contract } = await callFactory('createTenantWithContract', term);

  await renderAsManager(`contracts/${contract.id}`);

  await screen.findByText('Ended early');
  expect(screen.queryByText('Reopen contract')).not.toBeOnTheScreen();
});
