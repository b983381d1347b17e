import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { localNotifications } from './localNotifications';
import { registerNotificationHandlers } from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const link = { id: 'notification-id', path: 'invoices/invoice-id' };

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

function emitBackgroundEvent(type) {
  registerNotificationHandlers();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({
    type,
    detail: { notification: { id: link.id, data: { path: link.path } } },
  });
}

function collectPresses() {
  const presses = [];
  const unsubscribe = localNotifications.subscribe(press => presses.push(press));
  unsubscribe();
  return presses;
}

it.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('maps the status %s to hasPermission %s', async (status, hasPermission) => {
  const authorizationStatus = AuthorizationStatus[status];
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await localNotifications.hasPermission()).toBe(hasPermission);
});

it('keeps a press for the first listener that subscribes after it', async () => {
  await emitBackgroundEvent(EventType.PRESS);

  expect(collectPresses()).toEqual([link]);
  expect(collectPresses()).toEqual([]);
});

it('does not report a dismissal as a press', async () => {
  await emitBackgroundEvent(EventType.DISMISSED);

  expect(collectPresses()).toEqual([]);
});

it('shows markup in the body as text', async () => {
  await localNotifications.showNotification({ ...link, title: 'New invoice', body: '<b>A & B' });

  const expectedBody = Platform.select({ android: '&lt;b>A &amp; B', ios: '<b>A & B' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});
