import { screen } from '@testing-library/react-native';
import { setUpApiProxy } from '../support/apiProxy';
import { waitUntilPushRegistered } from '../support/push';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

const proxy = setUpApiProxy();
let manager;

beforeEach(async () => {
  manager = await callFactory('createManager');
});

function renderPath(path) {
  return renderApp({ user: manager, initialUrl: `quadra://${path}`, apiBaseUrl: proxy.url });
}

async function fetchBody(path) {
  return (await callApi(manager, 'GET', path)).body;
}

async function submitWithLostResponse(request, buttonName) {
  proxy.disconnectBeforeResponse(request);
  await pressButton(buttonName);
  await screen.findByText(/^The connection dropped/);
  proxy.isReachable = true;
}

async function saveAndDismissConflict() {
  await pressButton('Save');
  await pressButton('Check the form');
}

describe('an edit that a colleague has preceded', () => {
  async function openStudentForm() {
    const { id, externalId, name } = await callFactory('createBillingAccount');
    const path = `/billing-accounts/${id}`;
    await renderPath(`staff/school/accounts/${id}`);
    await pressButton('Edit student');
    await fillField('Email 1', 'mother@example.org');
    return {
      id,
      saveEmails: contactEmails =>
        callApi(manager, 'PUT', path, { externalId, name, contactEmails }),
    };
  }

  async function saveAndListInvitedEmails({ id }) {
    await pressButton('Save');
    await screen.findByText('Open invitations');
    const { items } = await fetchBody(`/invitations?section=school&billingAccountId=${id}`);
    return items.map(invitation => invitation.email).sort();
  }

  it('keeps the invitations of both parents', async () => {
    const student = await openStudentForm();
    await student.saveEmails(['father@example.org']);
    await saveAndDismissConflict();

    expect(await saveAndListInvitedEmails(student)).toEqual([
      'father@example.org',
      'mother@example.org',
    ]);
  });

  it('keeps every invitation through a second conflict', async () => {
    const student = await openStudentForm();
    await student.saveEmails(['father@example.org']);
    await saveAndDismissConflict();
    await student.saveEmails(['father@example.org', 'aunt@example.org']);
    await saveAndDismissConflict();

    expect(await saveAndListInvitedEmails(student)).toEqual([
      'aunt@example.org',
      'father@example.org',
      'mother@example.org',
    ]);
  });

  it('keeps the new mentor of a renamed class', async () => {
    const { id, name } = await callFactory('createClass');
    const mentor = await callFactory('createMember', { displayName: 'Ingrid Larsen' });
    await renderPath(`classes/${id}`);
    await pressButton('Edit class');
    await fillField('Class name', '8D');
    await callApi(manager, 'PUT', `/classes/${id}`, { name, mentorId: mentor.id });
    await saveAndDismissConflict();

    await pressButton('Save');

    await screen.findByRole('heading', { name: '8D' });
    expect(await fetchBody(`/classes/${id}`)).toMatchObject({ name: '8D', mentorId: mentor.id });
  });
});

describe('a create whose response is lost', () => {
  it('ends in one class with the corrected name', async () => {
    await renderPath('staff/school/classes');
    await pressButton('New class');
    await fillField('Class name', 'Robins 1');
    await submitWithLostResponse('POST /classes', 'Add class');

    await fillField('Class name', 'Robins 2');
    await pressButton('Add class');

    await screen.findByText('Robins 2');
    expect((await fetchBody('/classes?search=robins')).items).toMatchObject([{ name: 'Robins 2' }]);
  });

  it('ends in one student with the corrected ID', async () => {
    await renderPath('staff/school/accounts');
    await pressButton('New student');
    await fillField('Full name', 'Tove Lund');
    await fillField('Student ID', 'S-1');
    await submitWithLostResponse('POST /billing-accounts', 'Add student');

    await fillField('Student ID', 'S-2');
    await pressButton('Add student');

    await screen.findByRole('button', { name: 'Edit student' });
    const { items } = await fetchBody('/billing-accounts?section=school&search=tove');
    expect(items).toMatchObject([{ externalId: 'S-2' }]);
  });

  it('names the address that an invitation was sent to', async () => {
    const { id } = await callFactory('createBillingAccount');
    await renderPath(`staff/school/accounts/${id}`);
    await pressButton('Invite');
    await fillField(/^Email/, 'first@example.org');
    await submitWithLostResponse('POST /invitations', 'Create invitation');

    await fillField(/^Email/, 'second@example.org');
    await pressButton('Create invitation');

    expect(await screen.findByText(/first@example.org\s+This was saved before/)).toBeOnTheScreen();
  });
});

it('shows a class that a colleague adds while the list is open', async () => {
  const { name } = await callFactory('createClass');
  await waitUntilPushRegistered(await renderPath('staff/school/classes'));
  await screen.findByText(name);

  await callApi(await callFactory('createManager'), 'POST', '/classes', { name: '1A' });

  expect(await screen.findByText('1A')).toBeOnTheScreen();
});
