import { screen, waitFor } from '@testing-library/react-native';
import { getCalendar } from '../support/calendar';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const FUTURE_TERM = { startDate: '2099-03-20', endDate: '2099-12-31' };

function createManager() {
  return callFactory('createManager', { section: 'apartment' });
}

async function renderAsManager(path) {
  return renderApp({ user: await createManager(), initialUrl: `quadra://${path}` });
}

it('sets up rent with a future change', async () => {
  const { contract } = await callFactory('createTenantWithContract', FUTURE_TERM);
  await renderAsManager(`contracts/${contract.id}`);
  await pressButton(/^Set up rent/);
  await fillField('Monthly rent (EUR)', '1180,50');
  await pressButton('Add a future change');
  await pressButton('From: Choose');
  await pressControl('radio', 'July 2099');
  await fillField('New monthly rent (EUR)', '1225');

  await pressButton('Save');

  expect(await screen.findByText('€456.97 · due 20 Mar 2099')).toBeOnTheScreen();
  expect(screen.getByText('€1,225.00 a month')).toBeOnTheScreen();
});

it('says that the default first month skips the current one', async () => {
  const { contract } = await callFactory('createTenantWithContract');
  await renderAsManager(`contracts/${contract.id}`);

  await pressButton(/^Set up rent/);

  expect(await screen.findByText(/won’t be invoiced/)).toBeOnTheScreen();
});

it("updates the tenant's next payment when the manager changes the rent", async () => {
  const rent = { amount: '3100.00', dueDay: 1, firstMonth: '2099-03', changes: [] };
  const { tenant, contract } = await callFactory('createTenantWithContract', {
    ...FUTURE_TERM,
    rent,
  });
  await waitUntilPushRegistered(
    await renderApp({ user: tenant, initialUrl: `quadra://contracts/${contract.id}` }),
  );
  await screen.findByText(/^€1,200.00 · due/);

  await callApi(await createManager(), 'PUT', `/contracts/${contract.id}/rent`, {
    ...rent,
    amount: '6200.00',
  });

  expect(await screen.findByText(/^€2,400.00 · due/)).toBeOnTheScreen();
});

describe('ending a contract early', () => {
  async function endContract({ id }) {
    await renderAsManager(`contracts/${id}`);
    await pressButton('End contract early');
    await pressButton('Yes, end today');
  }

  it('offers a credit note for the days that were already invoiced', async () => {
    const calendar = await getCalendar();
    const startDate = calendar.addDays(calendar.getToday(), 2);
    const { tenant, contract } = await callFactory('createTenantWithContract', {
      startDate,
      endDate: startDate,
    });
    const getBalance = async () =>
      (await callApi(tenant, 'GET', `/billing-accounts/${tenant.billingAccountId}/balance`)).body
        .balance;
    await callApi(await createManager(), 'PUT', `/contracts/${contract.id}/rent`, {
      amount: '900.00',
      dueDay: 1,
      firstMonth: startDate.slice(0, 7),
    });
    await waitFor(async () => expect(await getBalance()).not.toBe('0.00'));
    await endContract(contract);

    await pressButton(/^Credit €\S+ for/);
    await pressButton(/^Credit €\S+$/);

    await screen.findByText('The credit note was issued.');
    expect(await getBalance()).toBe('0.00');
  });

  it('offers to archive a tenant who has no other contract', async () => {
    const { contract } = await callFactory('createTenantWithContract', {
      accountName: 'Weber household',
    });

    await endContract(contract);

    expect(await screen.findByText('Archive Weber household')).toBeOnTheScreen();
  });
});

describe('missed rent', () => {
  const MISSED_ISSUE = /^€930.00, due 1 /;

  /** The rent starts this month, so a last day before it leaves this month unissued. */
  async function getRentDates() {
    const calendar = await getCalendar();
    const firstMonth = calendar.getToday().slice(0, 7);
    return {
      rent: { amount: '930.00', dueDay: 1, firstMonth, changes: [] },
      lastDate: calendar.addDays(`${firstMonth}-01`, -1),
    };
  }

  it('is named before a contract is extended', async () => {
    const { rent, lastDate } = await getRentDates();
    const { contract } = await callFactory('createTenantWithContract', { rent, endDate: lastDate });
    await renderAsManager(`contracts/${contract.id}`);
    await pressButton('Edit contract');
    await pressControl('radio', '1 year');

    await pressButton('Save');

    expect(await screen.findByText(MISSED_ISSUE)).toBeOnTheScreen();
  });

  it('is named before a contract is reopened', async () => {
    const { rent, lastDate } = await getRentDates();
    const { contract } = await callFactory('createTenantWithContract', {
      rent,
      terminationDate: lastDate,
    });
    await renderAsManager(`contracts/${contract.id}`);

    await pressButton('Reopen contract');

    expect(await screen.findByText(MISSED_ISSUE)).toBeOnTheScreen();
  });

  it('is named before a tenant is restored', async () => {
    const { rent, lastDate } = await getRentDates();
    const { id, billingAccountId } = (await callFactory('createTenantWithContract')).contract;
    const manager = await createManager();
    await callApi(manager, 'POST', `/billing-accounts/${billingAccountId}/archive`, {
      leavingOn: lastDate,
    });
    await callApi(manager, 'PUT', `/contracts/${id}/rent`, rent);
    await renderAsManager(`staff/apartment/accounts/${billingAccountId}`);

    await pressButton('Restore');

    expect(await screen.findByText(MISSED_ISSUE)).toBeOnTheScreen();
  });
});

it('lists only the contracts that end soon from their link', async () => {
  const calendar = await getCalendar();
  await callFactory('createTenantWithContract', {
    accountName: 'Silva household',
    endDate: calendar.addDays(calendar.getToday(), 30),
  });
  await callFactory('createTenantWithContract', { accountName: 'Okafor household' });

  await renderAsManager('staff/apartment/contracts?tab=ending');

  await screen.findByText('Silva household');
  expect(screen.queryByText('Okafor household')).not.toBeOnTheScreen();
});
