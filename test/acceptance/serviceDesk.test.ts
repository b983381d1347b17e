import { screen, waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { setOnline } from '../support/device';
import { tapMap } from '../support/map';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { listOwnRequests, sendForm } from '../support/requestForms';
import { renderRequest } from '../support/requests';
import { callFactory } from '../support/testServer';

const proxy = setUpApiProxy();

describe('staff', () => {
  it('reach a late job from Home, above an older one', async () => {
    const staff = await callFactory('createStaff');
    const older = await callFactory('createRequest', { type: 'problem', assigneeId: staff.id });
    const late = await callFactory('createLateReport', { assigneeId: staff.id });
    await renderApp({ user: staff });

    await pressButton('My jobs');

    await screen.findByText('3 h late');
    expect(screen.getAllByText(/^No\. /).map(text => text.props.children)).toEqual([
      `No. ${late.request.number}`,
      `No. ${older.request.number}`,
    ]);
  });

  it('see only their own work under Mine', async () => {
    const { staff } = await callFactory('createRequest');
    const { request } = await callFactory('createRequest', { assigneeId: staff.id });
    await renderApp({ user: staff, initialUrl: 'quadra://staff/apartment/requests' });

    await pressControl('radio', 'Mine');

    expect(await screen.findByText(/^No\. /)).toHaveTextContent(`No. ${request.number}`);
  });

  it('find a closed request by its number', async () => {
    const { staff, request } = await callFactory('createRequest', { status: 'done' });
    await renderApp({ user: staff, initialUrl: 'quadra://staff/apartment/requests' });

    await fillField('Number, name or plate', `No. ${request.number}`);

    expect(await screen.findByText(`No. ${request.number}`)).toBeOnTheScreen();
  });

  it('mark a request as urgent', async () => {
    const { staff, request } = await callFactory('createRequest', { type: 'problem' });
    await renderRequest(staff, request);

    await pressButton('More actions');
    await pressButton('Mark as urgent');

    expect(await screen.findByText('Urgent')).toBeOnTheScreen();
  });

  it('are told which note was saved when it is edited after a lost response', async () => {
    const { staff, request } = await callFactory('createRequest');
    const platform = await renderRequest(staff, request, { apiBaseUrl: proxy.url });
    await pressButton('More actions');
    await pressButton('Add a staff note');
    await fillField('Note', 'Bay 4 is free.');
    void proxy.disconnectBeforeResponse(`POST /requests/${request.id}/notes`);
    await pressButton('Save note');
    await screen.findByText(/can’t tell whether this went through/);
    await setOnline(platform, proxy, true);

    await fillField('Note', 'Bay 5 is free.');
    await pressButton('Save note');

    expect(await screen.findByText(/^Your note: “Bay 4 is free.”/)).toBeOnTheScreen();
  });

  it('mark a report as the duplicate of a late one', async () => {
    const original = await callFactory('createLateReport', { section: 'office' });
    const { staff, request } = await callFactory('createRequest', {
      section: 'office',
      type: 'problem',
    });
    await renderRequest(staff, request);

    await pressButton('More actions');
    await pressButton('Mark as duplicate');
    await pressButton(`No. ${original.request.number}`);
    await pressButton('Yes, it’s a duplicate');

    expect(
      await screen.findByText(`Duplicate of No. ${original.request.number}`),
    ).toBeOnTheScreen();
  });
});

it('lets a manager change a target', async () => {
  const manager = await callFactory('createManager', { section: 'city' });
  await renderApp({ user: manager, initialUrl: 'quadra://staff/city/requests' });
  await pressButton('Report and targets');

  await pressButton(/^Done within/);
  await pressControl('radio', '30 days');

  expect(await screen.findByText('Done within 30 days')).toBeOnTheScreen();
});

it('queues a follow-up offline, and sends it with the place of the finished report', async () => {
  const { author, request } = await callFactory('createRequest', {
    type: 'problem',
    status: 'done',
  });
  const platform = await renderRequest(author, request, { apiBaseUrl: proxy.url });
  await pressButton('It’s not fixed');
  await fillField('Description', 'The tap is dripping again.');
  await setOnline(platform, proxy, false);
  await pressButton('Send report');
  await screen.findByText(/^Saved\. /);

  await setOnline(platform, proxy, true);

  await waitFor(async () =>
    expect(await listOwnRequests(author)).toMatchObject([
      { isFollowUp: true, fields: { category: 'plumbing', place: 'Kitchen' } },
      { id: request.id },
    ]),
  );
});

describe('the place of a tenant’s report', () => {
  async function fillReport() {
    const property = await callFactory('createProperty');
    const user = await callFactory('createTenant', { propertyId: property.id });
    await renderApp({ user, initialUrl: 'quadra://requests/new/apartment/problem' });
    await screen.findByDisplayValue(property.label);
    await pressControl('radio', 'Plumbing');
    await fillField('Description', 'The kitchen tap drips.');
    return { user, property };
  }

  it('defaults to their address', async () => {
    const { user, property } = await fillReport();

    await sendForm('Send report');

    expect(await listOwnRequests(user)).toMatchObject([{ fields: { place: property.label } }]);
  });

  it('defaults to the address on their contract when the account has none', async () => {
    const { tenant, property } = await callFactory('createTenantWithContract');

    await renderApp({ user: tenant, initialUrl: 'quadra://requests/new/apartment/problem' });

    expect(await screen.findByDisplayValue(property.label)).toBeOnTheScreen();
  });

  it('is only the point once they mark one', async () => {
    const { user } = await fillReport();
    await pressButton('Place: choose on map');
    await tapMap({ lat: 52.431, lon: 13.532 });
    await pressButton('Confirm place');

    await sendForm('Send report');

    expect(await listOwnRequests(user)).toMatchObject([{ fields: { place: null } }]);
  });
});
