import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { startCheckout } from '../support/invoices';
import { waitUntilPushRegistered } from '../support/push';
import { readStoredQueries, waitUntilCached, waitUntilErased } from '../support/queryCache';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { callApi, callFactory, submitCheckout } from '../support/testServer';
import { createOfficeThread, postMessage } from '../support/threads';

const proxy = setUpApiProxy();

function getOptions(path = '') {
  return { apiBaseUrl: proxy.url, initialUrl: `quadra://${path}` };
}

async function renderAs(user, path?) {
  const platform = await renderApp({ user, ...getOptions(path) });
  await waitUntilPushRegistered(platform);
  return platform;
}

function restartOffline(platform, path?) {
  proxy.disconnect();
  return restartApp(platform, getOptions(path));
}

/** Mia has an invoice of 1,250.50, and Leo an overdue one of 85.00. */
async function createFamily() {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  const { id: billingAccountId } = await callFactory('addChild', { parentId: parent.id });
  const trip = { billingAccountId, title: 'Museum trip', amount: '85.00', dueInDays: -3 };
  await callFactory('createInvoice', trip);
  return { parent, invoice };
}

describe('after a payment and an offline restart', () => {
  async function payAndRestartOffline() {
    const { parent } = await createFamily();
    const platform = await renderAs(parent, 'sections/school');
    await pressControl('radio', 'Unpaid 1');
    await screen.findByText('Spring term');
    await pressControl('radio', 'Paid');
    await screen.findByText('No paid invoices yet');
    await pressControl('radio', 'All');
    await pressButton('Spring term');
    await submitCheckout(await startCheckout(platform), 'confirm');
    await waitUntilCached(parent, '"invoiceTotals":{"outstandingAmount":"85.00"');
    await waitUntilErased(parent, '"status":"pending"');
    await restartOffline(platform);
  }

  it('shows the remaining amount on Home', async () => {
    await payAndRestartOffline();

    expect(await screen.findByText('€85.00')).toBeOnTheScreen();
  });

  it.each(['All', 'Paid', 'Mia'])('lists the invoice as paid under %s', async chipName => {
    await payAndRestartOffline();
    await pressButton('View invoices');

    await pressControl('radio', chipName);

    expect(await screen.findByRole('button', { name: 'Spring term' })).toHaveTextContent(/Paid/);
  });

  it('no longer lists the invoice under Unpaid', async () => {
    await payAndRestartOffline();
    await pressButton('View invoices');
    await screen.findByText('Spring term');

    await pressControl('radio', 'Unpaid');

    await waitFor(() => expect(screen.queryByText('Spring term')).not.toBeOnTheScreen());
  });
});

it('shows an invoice that was opened before Pay all as paid, offline', async () => {
  const { parent } = await createFamily();
  const platform = await renderAs(parent, 'sections/school');
  await pressButton('Museum trip');
  await screen.findByText('Tuition');
  await pressButton('Back');
  await pressButton('Pay all');
  await pressButton('Pay €1,335.50');
  await screen.findAllByText('Pending');
  await submitCheckout(platform.links.openedUrls[0], 'confirm');
  await screen.findByText(/^Leo · paid /);
  await setOnline(platform, proxy, false);

  await pressButton('Museum trip');

  expect(await screen.findByRole('button', { name: 'View receipt' })).toBeOnTheScreen();
});

it("shows no total of one child while the other's loads", async () => {
  const { parent } = await createFamily();
  await renderAs(parent, 'sections/school');
  await pressControl('radio', 'Mia');
  await screen.findByText('Nothing is overdue');
  proxy.holdRequest('/invoices/totals');

  await pressControl('radio', 'Leo');
  await screen.findByText('Museum trip');

  expect(screen.queryByText('€1,250.50')).not.toBeOnTheScreen();
});

describe('when only Home was opened before an offline restart', () => {
  it("adds up one child's invoices", async () => {
    const { parent } = await createFamily();
    const platform = await renderAs(parent);
    await waitUntilCached(parent, 'Museum trip');
    await restartOffline(platform, 'sections/school');

    await pressControl('radio', 'Mia');

    expect(await screen.findByText('Nothing is overdue')).toBeOnTheScreen();
    expect(screen.getAllByText('€1,250.50')).toHaveLength(2);
  });

  it('has the open invoices beyond the first page', async () => {
    const parent = await callFactory('createParent');
    await callFactory('createInvoiceSeries', {
      billingAccountId: parent.billingAccountId,
      count: 45,
    });
    const platform = await renderAs(parent);
    await waitUntilCached(parent, 'Lesson 45');

    await restartOffline(platform, 'sections/school');

    expect(await screen.findByRole('radio', { name: 'Unpaid 45' })).toBeOnTheScreen();
  });

  it("lists a tenant's contracts", async () => {
    const { tenant, property } = await callFactory('createTenantWithContract');
    const platform = await renderAs(tenant);
    await waitUntilCached(tenant, '"pdfUrl"');

    await restartOffline(platform, 'sections/apartment/contracts');

    expect(await screen.findByRole('button', { name: property.label })).toBeOnTheScreen();
  });

  it('lists a pass under Requests > Open', async () => {
    const { author } = await callFactory('createRequest', { status: 'accepted' });
    const platform = await renderAs(author);
    await waitUntilCached(author, '"validFrom"');
    await restartOffline(platform, 'requests');

    await pressControl('tab', 'Open');

    expect(await screen.findByRole('button', { name: /Car pass/ })).toBeOnTheScreen();
  });
});

it('searches the cached articles offline', async () => {
  const user = await callFactory('createUser');
  await callFactory('createArticles', {
    articles: [{ title: 'Free Wi-Fi' }, { title: 'Parking' }],
  });
  const platform = await renderAs(user);
  await pressButton('Reference');
  await screen.findByText('Parking');
  await setOnline(platform, proxy, false);

  await fillField(/^Search/, 'wifi');

  await waitFor(() => expect(screen.queryByText('Parking')).not.toBeOnTheScreen());
  expect(screen.getByText('Free Wi-Fi')).toBeOnTheScreen();
});

it('removes a post from Home when staff remove it', async () => {
  const staff = await callFactory('createMember', { section: 'school', role: 'staff' });
  const item = await callFactory('createNewsItem', { section: 'school', title: 'Bake sale' });
  await renderAs(await callFactory('createParent'));
  await screen.findByText('Bake sale');

  await callApi(staff, 'DELETE', `/news/${item.id}`);

  await waitFor(() => expect(screen.queryByText('Bake sale')).not.toBeOnTheScreen());
});

describe("after one child's membership is revoked", () => {
  async function revokeAfterReading() {
    const { parent, invoice } = await createFamily();
    const manager = await callFactory('createManager');
    const platform = await renderAs(parent, `invoices/${invoice.id}`);
    await pressButton('Open or share the invoice');
    await waitFor(() => expect(platform.fileStore.downloads.size).toBe(1));
    await waitUntilCached(parent, '"history"');
    await restartApp(platform, getOptions());
    await waitUntilPushRegistered(platform);
    await callApi(manager, 'POST', `/memberships/${parent.membershipId}/revoke`);
    await waitUntilCached(parent, '"revoked"');
    return { parent, platform };
  }

  it("stores nothing of that child's invoices", async () => {
    const { parent } = await revokeAfterReading();

    expect(await readStoredQueries(parent)).not.toContain('Spring term');
  });

  it("erases that child's PDFs", async () => {
    const { platform } = await revokeAfterReading();

    await waitFor(() => expect(platform.fileStore.downloads.size).toBe(0));
  });

  it("keeps the other child's invoices readable offline", async () => {
    const { parent, platform } = await revokeAfterReading();
    await waitUntilCached(parent, 'Museum trip');

    await restartOffline(platform, 'sections/school');

    expect(await screen.findByText('Museum trip')).toBeOnTheScreen();
  });
});

describe('stored files', () => {
  it("erases a withdrawn document's PDF", async () => {
    const { expert, staff, document } = await callFactory('createDocument');
    const { fileStore } = await renderAs(expert, `documents/${document.id}`);
    await waitFor(() => expect(fileStore.downloads.size).toBe(1));
    await pressButton('Back');

    await callApi(staff, 'POST', `/documents/${document.id}/withdraw`);

    await waitFor(() => expect(fileStore.downloads.size).toBe(0));
  });

  it('shares a stored PDF offline', async () => {
    const { expert, document } = await callFactory('createDocument', { status: 'signed' });
    const platform = await renderAs(expert, `documents/${document.id}`);
    await pressButton('Share signed PDF');
    await waitFor(() => expect(platform.fileStore.sharedFiles).toHaveLength(1));
    await setOnline(platform, proxy, false);

    await pressButton('Share signed PDF');

    await waitFor(() => expect(platform.fileStore.sharedFiles).toHaveLength(2));
  });

  it('shows a chat photo after an offline restart', async () => {
    const { parent, manager, thread } = await createOfficeThread();
    await postMessage(manager, thread, 'From art class', 'childDrawing');
    const platform = await renderAs(parent, `threads/${thread.id}`);
    await waitFor(() => expect(platform.fileStore.downloads.size).toBe(1));
    await waitUntilCached(parent, '"attachmentUrl"');
    const [uri] = platform.fileStore.downloads.keys();

    await restartOffline(platform, `threads/${thread.id}`);

    await waitFor(() =>
      expect(screen.root.findAll(node => node.props.source?.uri === uri)).not.toEqual([]),
    );
  });
});
