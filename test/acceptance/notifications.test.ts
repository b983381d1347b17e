import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { returnToForeground } from '../support/device';
import { renderInvoice } from '../support/invoices';
import { waitUntilPushRegistered } from '../support/push';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { signOut } from '../support/signIn';
import { callApi, callFactory, submitCheckout } from '../support/testServer';

/** Issues "Spring term" to a parent who has Home open. */
async function issueInvoiceWhileOpen({ isPromptAccepted = true } = {}) {
  const parent = await callFactory('createParent');
  const platform = await renderApp({ user: parent });
  platform.localNotifications.isPromptAccepted = isPromptAccepted;
  await screen.findByText('My services');
  await waitUntilPushRegistered(platform);
  await callFactory('createInvoice', { billingAccountId: parent.billingAccountId });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  return platform;
}

it("changes a parent's open unpaid invoice to paid when the other parent pays", async () => {
  const { parent, invoice, platform } = await renderInvoice();
  const payer = await callFactory('createParent', { billingAccountId: parent.billingAccountId });
  await screen.findByText('Unpaid');
  await waitUntilPushRegistered(platform);

  const { body } = await callApi(payer, 'POST', `/invoices/${invoice.id}/pay`);
  await submitCheckout(body.checkoutUrl, 'confirm');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

describe('the list', () => {
  it('opens the record although the permission was denied', async () => {
    const { localNotifications } = await issueInvoiceWhileOpen({ isPromptAccepted: false });

    await pressButton('Notifications, 1 unread');
    await pressButton(/Spring term/);

    expect(await screen.findByText('Tuition')).toBeOnTheScreen();
    expect(localNotifications).toMatchObject({ promptCount: 1, shownNotifications: [] });
  });

  it('marks a notification of an unknown kind as read when it is pressed', async () => {
    const user = await callFactory('createUser');
    await callFactory('createNotificationSeries', { userId: user.id, count: 2, kind: 'unknown' });
    await renderApp({ user, initialUrl: 'quadra://notifications' });

    await pressButton('Lesson 1');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('marks all as read', async () => {
    const user = await callFactory('createUser');
    await callFactory('createNotificationSeries', { userId: user.id, count: 2 });
    await renderApp({ user, initialUrl: 'quadra://notifications' });
    await screen.findAllByLabelText('Unread');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
  });
});

it("clears the section's unread count when the invoice is opened from its section", async () => {
  await issueInvoiceWhileOpen();

  await pressButton('1 unread');
  await pressButton('Spring term');
  await screen.findByText('Tuition');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

describe('a local notification', () => {
  it('opens its record when it is pressed', async () => {
    const { localNotifications } = await issueInvoiceWhileOpen();

    await localNotifications.emit(localNotifications.shownNotifications[0]);

    expect(await screen.findByText('Tuition')).toBeOnTheScreen();
  });

  it('opens its record when the press launches the app', async () => {
    const platform = await issueInvoiceWhileOpen();
    platform.localNotifications.initialPress = platform.localNotifications.shownNotifications[0];

    await restartApp(platform);

    expect(await screen.findByText('Tuition')).toBeOnTheScreen();
  });

  it('is removed at sign-out', async () => {
    const { localNotifications } = await issueInvoiceWhileOpen();

    await signOut();

    expect(localNotifications).toMatchObject({ isGranted: true, shownNotifications: [] });
  });
});

describe('the settings', () => {
  const proxy = setUpApiProxy();
  const switchValueProp = Platform.select({ android: 'on', ios: 'value' });
  const emailLabel = 'Invoices and payments: email';

  async function renderSettings() {
    const user = await callFactory('createUser');
    const initialUrl = 'quadra://settings/notifications';
    const platform = await renderApp({ user, initialUrl, apiBaseUrl: proxy.url });
    await screen.findByLabelText(emailLabel);
    return { user, platform };
  }

  it('save a toggle', async () => {
    const { user } = await renderSettings();

    fireEvent(screen.getByLabelText(emailLabel), 'valueChange', false);

    await waitFor(async () => {
      const { body } = await callApi(user, 'GET', '/notification-preferences');
      expect(body[0]).toEqual({ category: 'billing', isAlertEnabled: true, isEmailEnabled: false });
    });
  });

  it('revert a toggle that could not be saved', async () => {
    await renderSettings();
    proxy.isReachable = false;

    fireEvent(screen.getByLabelText(emailLabel), 'valueChange', false);

    expect(await screen.findByText(/^The connection dropped/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByLabelText(emailLabel)).toHaveProp(switchValueProp, true),
    );
  });

  it('show the saved value after two failed saves', async () => {
    await renderSettings();
    const requestHeld = proxy.holdRequest('PATCH /notification-preferences/billing');
    fireEvent(screen.getByLabelText(emailLabel), 'valueChange', false);
    const respond = await requestHeld;
    fireEvent(screen.getByLabelText(emailLabel), 'valueChange', true);

    proxy.isReachable = false;
    await respond(500, {});

    await screen.findByText(/^The connection dropped/);
    await waitFor(() =>
      expect(screen.getByLabelText(emailLabel)).toHaveProp(switchValueProp, true),
    );
  });

  it('lead to the system settings after the permission is denied', async () => {
    const { localNotifications } = (await renderSettings()).platform;
    localNotifications.isPromptAccepted = false;

    await pressButton('Allow alerts');
    await pressButton('Open phone settings');

    await waitFor(() => expect(localNotifications.areSystemSettingsOpen).toBe(true));
  });

  it('show a permission that was granted in the system settings', async () => {
    const { platform } = await renderSettings();
    await screen.findByText('Allow alerts');
    platform.localNotifications.isGranted = true;

    await returnToForeground(platform);

    expect(await screen.findByText('Alerts are on for this phone')).toBeOnTheScreen();
  });
});
