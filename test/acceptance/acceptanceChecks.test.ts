import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { renderInvoice, startCheckout } from '../support/invoices';
import { tapMap } from '../support/map';
import { enterInvitationCode } from '../support/memberships';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { chooseTime, listOwnRequests, renderForm, sendForm } from '../support/requestForms';
import { renderRequest } from '../support/requests';
import { CONFLICT_MESSAGE, openTomorrowGrid, selectSlots } from '../support/rooms';
import { enterThreeWrongCodes, LOCK_TITLE } from '../support/signing';
import { waitUntilQueueEmpty } from '../support/stores';
import { callApi, callFactory, submitCheckout } from '../support/testServer';
import { listSentTexts } from '../support/threads';
import { findMessage, renderOfflineThread, sendText } from '../support/threadScreen';

// The logo, the skyline and the icons are rendered by the real library here.
jest.unmock('react-native-svg');

const PARK = { lat: 52.4312, lon: 13.5274 };

const proxy = setUpApiProxy();

describe('acceptance check 1: a blank install', () => {
  it('sees only Reference, Events, City report, Support and Sign in, without a tab bar', async () => {
    await renderApp();

    await pressButton('Continue as guest');

    expect(await screen.findByRole('button', { name: 'Reference' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Events' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'City report' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Support' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(5);
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });
});

describe('acceptance check 2: a user with no memberships', () => {
  it('sees a pending membership after entering a valid code', async () => {
    const { code } = await callFactory('createInvitation');
    await renderApp({ user: await callFactory('createUser') });

    await enterInvitationCode(code);

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('gets the section tile, without a refresh, only once staff approve', async () => {
    const user = await callFactory('createPendingMember');
    const staff = await callFactory('createMember', { role: 'staff' });
    await waitUntilPushRegistered(await renderApp({ user }));
    await screen.findByText('No services yet');

    await callApi(staff, 'POST', `/memberships/${user.membershipId}/approve`);

    expect(await screen.findByRole('button', { name: 'School' })).toBeOnTheScreen();
  });
});

describe('acceptance check 3: a car pass', () => {
  it('is new when submitted, and gets a 6-character code when staff accept it', async () => {
    const staff = await callFactory('createStaff');
    const { user, platform, calendar } = await renderForm(proxy, 'apartment', 'car_pass');
    await fillField('Number plate', 'AB123');
    await chooseTime(calendar, 'Start', { dayCount: 1, hour: '10' });
    await chooseTime(calendar, 'End', { dayCount: 1, hour: '12' });
    await sendForm('Request pass');
    await screen.findByText('New');
    await waitUntilPushRegistered(platform);
    const [request] = await listOwnRequests(user);

    await callApi(staff, 'POST', `/requests/${request.id}/accept`);

    expect(await screen.findByText(/^[A-Z2-9]{6}$/)).toBeOnTheScreen();
    expect(screen.getByText(/^AB123 · .*, 10:00–12:00$/)).toBeOnTheScreen();
  });
});

describe('acceptance check 4: the car pass form', () => {
  it('blocks a 30-hour window without asking the server', async () => {
    const { calendar } = await renderForm(proxy, 'apartment', 'car_pass');
    await fillField('Number plate', 'AB123');
    await chooseTime(calendar, 'Start', { dayCount: 1, hour: '10' });
    await chooseTime(calendar, 'End', { dayCount: 2, hour: '16' });
    proxy.isReachable = false;

    await pressButton('Request pass');

    expect(await screen.findByText('A car pass can last at most 24 hours.')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: a problem report', () => {
  it('saves the point chosen on the map when location is denied', async () => {
    const { user, platform } = await renderForm(proxy, 'apartment', 'problem');
    platform.geolocation.promptResult = 'denied';
    await pressControl('radio', 'Shared areas');
    await fillField('Description', 'The bicycle shed does not lock.');
    await pressButton('Place: choose on map');
    await pressButton('Use my location');
    await screen.findByText('Location wasn’t allowed');
    await tapMap(PARK);
    await pressButton('Confirm place');

    await sendForm('Send report');

    expect(await listOwnRequests(user)).toMatchObject([{ location: PARK }]);
  });
});

describe('acceptance check 6: an office tenant', () => {
  it('cannot book 14:30–15:30 once 14:00–15:00 is booked, and the grid refreshes', async () => {
    const room = await callFactory('createRoom');
    await openTomorrowGrid(proxy, room.id);
    await selectSlots('14:30', '15:00');
    await callFactory('createBooking', { roomId: room.id, startTime: '14:00', endTime: '15:00' });

    await pressButton('Confirm booking');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: '14:30 · Booked' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });

  it('cannot book an occupied slot, and the grid refreshes', async () => {
    const { roomId } = await callFactory('createBooking');
    await openTomorrowGrid(proxy, roomId);
    await screen.findByRole('checkbox', { name: '14:30 · Booked' });
    await callFactory('createBooking', { roomId, startTime: '16:00', endTime: '16:30' });

    await pressControl('checkbox', '14:30 · Booked');

    expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: '16:00 · Booked' })).toBeOnTheScreen();
  });
});

describe('acceptance check 7: a confirmed payment', () => {
  it('shows a confirmed invoice of 1,250.50 as paid, with no Pay button', async () => {
    const { parent, invoice } = await callFactory('createParentWithInvoice', { amount: '1250.50' });
    const platform = await renderApp({ user: parent });
    await pressButton('School');
    await pressButton('Spring term');

    await submitCheckout(await startCheckout(platform), 'confirm');
    await platform.links.emit(`quadra://invoices/${invoice.id}`);

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay / })).not.toBeOnTheScreen();
  });
});

describe('acceptance check 8: a declined payment', () => {
  it('shows a declined invoice as failed', async () => {
    const { platform, invoiceUrl } = await renderInvoice();

    await submitCheckout(await startCheckout(platform), 'decline');
    await platform.links.emit(invoiceUrl);

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });

  it('lets a failed invoice be paid again', async () => {
    const { platform, invoiceUrl } = await renderInvoice({ status: 'failed' });

    await submitCheckout(await startCheckout(platform), 'confirm');
    await platform.links.emit(invoiceUrl);

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: an expert', () => {
  it('is locked out for 15 minutes after three wrong codes', async () => {
    const { expert, document } = await callFactory('createDocument', { status: 'awaiting' });
    await renderApp({ user: expert, initialUrl: `quadra://documents/${document.id}` });

    await enterThreeWrongCodes(expert);

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });
});

describe('acceptance check 10: an offline chat', () => {
  it('shows a message as queued, and delivers it once after reconnecting', async () => {
    const { parent, thread, platform } = await renderOfflineThread(proxy);
    await sendText('Thank you');
    await screen.findByText('Queued');

    await setOnline(platform, proxy, true);

    await waitUntilQueueEmpty();
    expect(await findMessage(/^You, Thank you, .* Sent$/)).toBeOnTheScreen();
    expect(await listSentTexts(parent, thread)).toEqual(['Welcome back', 'Thank you']);
  });
});

describe('acceptance check 11: the author of a request', () => {
  it('cancels a new request, which staff can then no longer accept', async () => {
    const { author, staff, request } = await callFactory('createRequest');
    await renderRequest(author, request);

    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');

    await screen.findAllByText('Cancelled');
    expect((await callApi(staff, 'POST', `/requests/${request.id}/accept`)).status).toBe(409);
  });
});

describe('acceptance check 12: the Requests tab', () => {
  it('shows a new user the empty list with a New request action', async () => {
    await renderApp({ user: await callFactory('createUser') });

    await pressControl('tab', 'Requests');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
    expect(screen.getByText('New request')).toBeOnTheScreen();
  });
});
