import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { generateName, renderAsManager } from '../support/billing';
import { getCalendar } from '../support/calendar';
import { pressAndLoseResponse } from '../support/lostResponse';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

async function createStudentSchedule(overrides = {}) {
  const student = await callFactory('createBillingAccount', { name: generateName() });
  const schedule = await callFactory('createSchedule', {
    billingAccountIds: [student.id],
    ...overrides,
  });
  return { student, schedule, path: `billing-schedules/${schedule.id}` };
}

async function fillTuition() {
  await fillField('Title', 'Tuition');
  await fillField('Description, line 1', 'Tuition');
  await fillField('Price (EUR), line 1', '600');
}

describe('a new repeating invoice', () => {
  it("sets up a year's tuition for the whole school with six buttons and three fields", async () => {
    await renderApp({ user: await callFactory('createManager') });

    await pressButton(/^School/);
    await pressButton(/^Billing/);
    await pressButton('More options');
    await pressButton('Repeating invoices');
    await pressButton('New repeating invoice');
    await fillTuition();
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '0 of 10 issued' })).toBeOnTheScreen();
    expect(screen.getByText('All students')).toBeOnTheScreen();
  });

  it('names the invoices that go out at once, and issues them', async () => {
    const calendar = await getCalendar();
    const { id: classId, name } = await callFactory('createClass');
    await callFactory('createBillingAccount', { classId });
    await waitUntilPushRegistered(await renderAsManager('staff/school/billing/schedules/new'));
    await fillTuition();
    await fillField('Days to pay', '60');
    await pressControl('tab', 'Only some');
    await pressButton(/^Classes/);
    await pressControl('checkbox', name);
    await pressButton('Done · 1 chosen');
    await pressControl('tab', 'Chosen dates');
    await pressButton('Add a date');
    await pressButton('Next month');
    await pressControl('radio', calendar.getNow().date(15).add(1, 'month').format('D MMM YYYY'));

    await pressButton('Save');
    await screen.findByText(/^€600.00, due 15/);
    await pressButton('Save and issue');

    expect(await screen.findByText('0 of 1 paid')).toBeOnTheScreen();
  });

  it('can be saved after an error at its recipients is corrected', async () => {
    await renderAsManager('staff/school/billing/schedules/new');
    await fillTuition();
    await pressControl('tab', 'Only some');
    await pressButton('Save');
    await screen.findByText('Choose one to continue.');

    await pressControl('tab', 'All students');
    await pressButton('Save');

    expect(await screen.findByText('Repeating invoice saved')).toBeOnTheScreen();
  });

  it('shows which version was saved after a lost response', async () => {
    await renderAsManager('staff/school/billing/schedules/new', { apiBaseUrl: proxy.url });
    await fillTuition();
    await pressAndLoseResponse(proxy, 'Save', 'POST /billing-schedules');

    await fillField('Price (EUR), line 1', '650');
    await pressButton('Save');

    expect(await screen.findByText(/^Tuition · €600.00 a month/)).toBeOnTheScreen();
  });
});

describe('a repeating invoice', () => {
  it('leads from a period to who has not paid', async () => {
    const manager = await callFactory('createManager');
    const { student, path } = await createStudentSchedule({
      dueDates: [(await getCalendar()).getToday()],
    });
    await waitFor(async () =>
      expect((await callApi(manager, 'GET', `/${path}`)).body.status).toBe('completed'),
    );
    await renderAsManager(path);

    await pressButton(/0 of 1 paid/);

    expect(await screen.findByRole('button', { name: student.name })).toBeOnTheScreen();
  });

  it('is paused', async () => {
    await renderAsManager((await createStudentSchedule()).path);

    await pressButton('Pause');
    await pressButton('Yes, pause');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('follows a discount that another manager adds', async () => {
    const { student, path } = await createStudentSchedule();
    await waitUntilPushRegistered(await renderAsManager(path));
    await screen.findByText('€600.00');

    await callApi(
      await callFactory('createManager'),
      'POST',
      `/billing-accounts/${student.id}/discounts`,
      {
        clientId: student.id,
        title: 'Sibling discount',
        percent: '10',
      },
    );

    expect(await screen.findByText('€540.00')).toBeOnTheScreen();
  });

  it("keeps two managers' changes", async () => {
    const manager = await callFactory('createManager');
    const { schedule, path } = await createStudentSchedule();
    const changes = {
      lines: [
        { title: 'Tuition', qty: 1, price: '650.00' },
        { title: 'Lunches', qty: 20, price: '4.30', taxRate: '7' },
      ],
      classIds: [(await callFactory('createClass')).id],
      dueDates: ['2099-02-05', '2099-06-05'],
    };
    await renderAsManager(path);
    await pressButton('Edit repeating invoice');
    await fillField('Title', 'School fees');
    await callApi(manager, 'PUT', `/${path}`, { ...schedule, ...changes });
    await pressButton('Save');
    await pressButton('Check the form');

    await pressButton('Save');

    await screen.findByText('Repeating invoice saved');
    expect((await callApi(manager, 'GET', `/${path}`)).body).toMatchObject({
      ...changes,
      title: 'School fees',
    });
  });
});

describe("a discount on a student's page", () => {
  async function fillDiscount(percent) {
    const student = await callFactory('createBillingAccount');
    await renderAsManager(`staff/school/accounts/${student.id}`, { apiBaseUrl: proxy.url });
    await pressButton('Add a standing discount');
    await fillField('Name', 'Sibling discount');
    await fillField('Percent off', percent);
    return `/billing-accounts/${student.id}/discounts`;
  }

  it('is saved once, with a percentage that is corrected after a lost response', async () => {
    const path = await fillDiscount('10');
    await pressAndLoseResponse(proxy, 'Add discount', `POST ${path}`);

    await fillField('Percent off', '12,5');
    await pressButton('Add discount');

    await screen.findByText('12.5% off · no end date');
    expect(screen.getAllByText('Sibling discount')).toHaveLength(1);
  });

  it('can be saved as an amount after an invalid percentage', async () => {
    await fillDiscount('150');
    await pressButton('Add discount');
    await screen.findByText(/^Enter a percentage up to 100/);

    await pressControl('tab', 'Fixed amount');
    await fillField('Amount (EUR)', '150');
    await pressButton('Add discount');

    expect(await screen.findByText('€150.00 off · no end date')).toBeOnTheScreen();
  });
});
