import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

const PAST_REPORT_URL = 'quadra://staff/school/billing/reports/2020-03';

async function renderCurrentReport() {
  await callFactory('createParentWithInvoice');
  const platform = await renderApp({
    user: await callFactory('createManager'),
    initialUrl: 'quadra://staff/school/billing',
  });
  await pressButton('Report');
  return platform;
}

it("leads from the report to a debtor's statement", async () => {
  await renderCurrentReport();
  await pressButton('Who owes');

  await pressButton('Mia Novak');

  expect(await screen.findByRole('heading', { name: 'Statement' })).toBeOnTheScreen();
});

it('shares the entries as a workbook', async () => {
  const { fileStore } = await renderCurrentReport();

  await pressButton('Export the entries');
  await pressButton('Excel workbook');

  await waitFor(() =>
    expect(fileStore.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^School entries .*\.xlsx$/) },
    ]),
  );
});

it('offers an admin to reopen a month after closing it', async () => {
  await renderApp({
    user: await callFactory('createUser', { roles: ['admin'] }),
    initialUrl: PAST_REPORT_URL,
  });

  await pressButton(/^Close March/);
  await pressButton('Yes, close it');

  expect(await screen.findByRole('button', { name: /^Reopen March/ })).toBeOnTheScreen();
});
