import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { endSession } from '../../src/services/auth/session';
import { setUpApiProxy } from '../support/apiProxy';
import { uploadPdf } from '../support/pdfs';
import { waitUntilPushRegistered } from '../support/push';
import { waitUntilCached } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

function createManager() {
  return callFactory('createManager', { section: 'apartment' });
}

async function renderAsManager(path) {
  return renderApp({ user: await createManager(), initialUrl: `quadra://${path}` });
}

async function openPdfFromHome({ property, contract }) {
  await pressButton('Apartment');
  await pressControl('tab', 'Contracts');
  await pressButton(property.label);
  await pressButton('Read the contract');
  return screen.findByLabelText(`Contract ${contract.number}.pdf`);
}

async function renderOpenedPdf() {
  const tenancy = await callFactory('createTenantWithContract');
  const platform = await renderApp({ user: tenancy.tenant, apiBaseUrl: proxy.url });
  await openPdfFromHome(tenancy);
  return { tenancy, platform };
}

async function pickFile({ documentPicker, fileStore }, content) {
  documentPicker.nextFile = fileStore.createFile('Lease.pdf', 'application/pdf', content);
  await pressButton('Choose a PDF');
}

describe('a tenant', () => {
  it('sees the parties, the dates and the property', async () => {
    const { tenant, contract } = await callFactory('createTenantWithContract', {
      endDate: '2099-03-31',
    });

    await renderApp({ user: tenant, initialUrl: `quadra://contracts/${contract.id}` });

    expect(await screen.findByText('Linden District Services')).toBeOnTheScreen();
    expect(screen.getByText('31 Mar 2099')).toBeOnTheScreen();
    expect(screen.getByText('68.5 m²')).toBeOnTheScreen();
    expect(screen.getByText('3 rooms')).toBeOnTheScreen();
  });

  it('sees the progress of a download', async () => {
    const { tenant, contract } = await callFactory('createTenantWithContract');
    const { fileStore } = await renderApp({
      user: tenant,
      initialUrl: `quadra://contracts/${contract.id}`,
    });
    fileStore.downloadFile = ({ onProgress, signal }) =>
      new Promise((_resolve, reject) => {
        onProgress({ receivedBytes: 5 * 2 ** 20, totalBytes: 20 * 2 ** 20 });
        signal.addEventListener('abort', reject);
      });

    await pressButton('Read the contract');

    expect(await screen.findByText('5.0 MB of 20.0 MB')).toBeOnTheScreen();
  });

  it('reads an opened PDF after an offline restart', async () => {
    const { tenancy, platform } = await renderOpenedPdf();
    await waitUntilCached(tenancy.tenant, tenancy.contract.number);
    proxy.isReachable = false;

    await restartApp(platform, { apiBaseUrl: proxy.url });

    expect(await openPdfFromHome(tenancy)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  });

  it('loses access to an open PDF whose contract moves to another tenant', async () => {
    const { tenancy, platform } = await renderOpenedPdf();
    const { contract } = tenancy;
    const { billingAccountId } = await callFactory('createTenant');
    await waitUntilPushRegistered(platform);

    await callApi(await createManager(), 'PUT', `/contracts/${contract.id}`, {
      ...contract,
      billingAccountId,
    });

    await waitFor(() =>
      expect(screen.queryByLabelText(`Contract ${contract.number}.pdf`)).not.toBeOnTheScreen(),
    );
  });

  it('keeps no PDF after sign-out', async () => {
    const { platform } = await renderOpenedPdf();

    await endSession(platform);

    expect(platform.fileStore.downloads.size).toBe(0);
  });

  it('keeps no PDF after a revocation', async () => {
    const { tenancy, platform } = await renderOpenedPdf();
    const path = `/memberships/${tenancy.tenant.membershipId}/revoke`;

    await callApi(await createManager(), 'POST', path);

    await waitFor(() => expect(platform.fileStore.downloads.size).toBe(0));
  });

  it('keeps no PDF after canViewBilling is switched off', async () => {
    const { tenancy, platform } = await renderOpenedPdf();
    const path = `/memberships/${tenancy.tenant.membershipId}/billing-access`;

    await callApi(await createManager(), 'PUT', path, { canViewBilling: false });

    await waitFor(() => expect(platform.fileStore.downloads.size).toBe(0));
  });
});

it('shows no Contracts tab in the School hub', async () => {
  await renderApp({ user: await callFactory('createParent') });

  await pressButton('School');

  await screen.findByRole('tab', { name: 'Invoices' });
  expect(screen.queryByRole('tab', { name: 'Contracts' })).not.toBeOnTheScreen();
});

describe('a manager', () => {
  it("adds a contract for the tenant's property", async () => {
    const property = await callFactory('createProperty');
    // This name sorts first, so it is on the picker's first page.
    const name = 'Abbey Road 1';
    await callFactory('createBillingAccount', {
      section: 'apartment',
      name,
      propertyId: property.id,
    });
    const platform = await renderAsManager('staff/apartment/contracts');

    await pressButton('New contract');
    await pressButton('Tenant: Choose');
    await pressControl('radio', name);
    await fillField('Contract number', randomUUID());
    await pressControl('radio', '2 years');
    await uploadPdf(platform, 'Lease.pdf');
    await pressButton('Add contract');

    expect(await screen.findByText(/^2[34] months left$/)).toBeOnTheScreen();
    expect(screen.getByText(property.label)).toBeOnTheScreen();
  });

  it.each([
    ['is not a PDF', () => 'Name,Rent', /^This file isn’t a PDF/],
    ['is over 20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1), /20 MB/],
  ])('is told that a file %s', async (_description, createContent, expectedMessage) => {
    const platform = await renderAsManager('staff/apartment/contracts');
    await pressButton('New contract');

    await pickFile(platform, createContent());

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('cannot choose a last day before the first day', async () => {
    const term = { startDate: '2099-03-10', endDate: '2099-03-31' };
    const { contract } = await callFactory('createTenantWithContract', term);
    await renderAsManager(`contracts/${contract.id}`);
    await pressButton('Edit contract');

    await pressButton(/^Last day/);

    expect(await screen.findByRole('radio', { name: '9 Mar 2099' })).toBeDisabled();
  });

  it('ends a contract early', async () => {
    const { contract } = await callFactory('createTenantWithContract');
    await renderAsManager(`contracts/${contract.id}`);

    await pressButton('End contract early');
    await pressButton('Yes, end today');

    expect(await screen.findByText('Ended early')).toBeOnTheScreen();
  });

  it('corrects a number without choosing the PDF again', async () => {
    const { contract } = await callFactory('createTenantWithContract');
    const number = randomUUID();
    await renderAsManager(`contracts/${contract.id}`);

    await pressButton('Edit contract');
    await fillField('Contract number', number);
    await pressButton('Save');

    expect(await screen.findByText(number)).toBeOnTheScreen();
  });

  it('adds a property whose area has a decimal comma', async () => {
    await renderAsManager('staff/apartment/properties');

    await pressButton('New property');
    await fillField('Address', randomUUID());
    await fillField('Area in m²', '47,25');
    await pressButton('Add property');

    expect(await screen.findByText('47.25 m²')).toBeOnTheScreen();
  });

  it('is told why a property in use cannot be removed', async () => {
    const { property } = await callFactory('createTenantWithContract');
    await renderAsManager(`staff/apartment/properties/${property.id}`);

    await pressButton('Remove property');
    await pressButton('Yes, remove');

    expect(await screen.findByText(/because a contract refers to it/)).toBeOnTheScreen();
  });
});

describe('overlapping contracts', () => {
  /** Opens a second contract for a property that `otherContract` covers today. */
  async function renderSecondContract(term) {
    const { property, contract: otherContract } = await callFactory('createTenantWithContract');
    const { contract } = await callFactory('createTenantWithContract', {
      propertyId: property.id,
      ...term,
    });
    await renderAsManager(`contracts/${contract.id}`);
    return otherContract;
  }

  async function submitOverlappingContract() {
    // This name sorts early, so it is on the picker's first page.
    const accountName = `Abbey Road ${randomUUID()}`;
    const { property, contract } = await callFactory('createTenantWithContract', { accountName });
    const platform = await renderAsManager(`staff/apartment/properties/${property.id}`);
    await pressButton('New contract');
    await pressButton('Tenant: Choose');
    await pressControl('radio', accountName);
    await fillField('Contract number', randomUUID());
    await pressControl('radio', '1 year');
    await uploadPdf(platform, 'Lease.pdf');
    await pressButton('Add contract');
    return contract;
  }

  it('names the other contract before one is added', async () => {
    const otherContract = await submitOverlappingContract();

    expect(
      await screen.findByText(`Contract ${otherContract.number} with`, { exact: false }),
    ).toBeOnTheScreen();
  });

  it('adds the contract after confirmation', async () => {
    await submitOverlappingContract();

    await pressButton('Add anyway');

    expect(await screen.findByText('Contract added')).toBeOnTheScreen();
  });

  it('does not ask when the property and the dates are unchanged', async () => {
    await renderSecondContract({});

    await pressButton('Edit contract');
    await fillField('Contract number', randomUUID());
    await pressButton('Save');

    expect(await screen.findByText('Contract saved')).toBeOnTheScreen();
  });

  it('names the other contract before one is reopened', async () => {
    const otherContract = await renderSecondContract({
      startDate: '2020-01-01',
      terminationDate: '2020-06-01',
    });

    await pressButton('Reopen contract');

    expect(
      await screen.findByText(`Contract ${otherContract.number} with`, { exact: false }),
    ).toBeOnTheScreen();
  });
});
