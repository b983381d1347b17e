import { screen, waitFor } from '@testing-library/react-native';
import { enterInvitationCode } from '../support/memberships';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callApi, callFactory } from '../support/testServer';

it('keeps an unknown code in its field with an error', async () => {
  await renderApp({ user: await callFactory('createUser') });

  await enterInvitationCode('ZZZZZ-ZZZZZ');

  expect(await screen.findByText(/We don’t recognise that code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('ZZZZZ-ZZZZZ');
});

it('approves the selected members together', async () => {
  const section = 'expert';
  // A member without a name is listed by email, which is unique.
  const overrides = { section, role: 'member', displayName: null };
  const firstMember = await callFactory('createPendingMember', overrides);
  const secondMember = await callFactory('createPendingMember', overrides);
  const manager = await callFactory('createManager', { section });
  await renderApp({ user: manager, initialUrl: 'quadra://staff/expert/members' });

  await pressControl('checkbox', `Select ${firstMember.email}`);
  await pressControl('checkbox', `Select ${secondMember.email}`);
  await pressButton('Approve 2');
  await pressButton('Yes, approve');

  expect(await screen.findByText('2 memberships approved')).toBeOnTheScreen();
});

describe("a student's screen", () => {
  async function renderStudent({ billingAccountId }) {
    const manager = await callFactory('createManager');
    const initialUrl = `quadra://staff/school/accounts/${billingAccountId}`;
    return { manager, platform: await renderApp({ user: manager, initialUrl }) };
  }

  it('revokes a member after a confirmation', async () => {
    await renderStudent(await callFactory('createParent'));

    await pressButton('Elena Novak');
    await pressButton('Revoke access');
    await pressButton('Yes, revoke');

    expect(await screen.findByText('No members yet')).toBeOnTheScreen();
  });

  it('reports that a colleague has already rejected a member', async () => {
    const member = await callFactory('createPendingMember');
    const { manager } = await renderStudent(member);
    await pressButton('Elena Novak');
    await callApi(manager, 'POST', `/memberships/${member.membershipId}/reject`);

    await pressButton('Approve');

    expect(await screen.findByText(/Someone has already handled this/)).toBeOnTheScreen();
  });

  it('creates an invitation and shares its code', async () => {
    const { platform } = await renderStudent(await callFactory('createParent'));

    await pressButton('Invite');
    await pressButton('Create invitation');
    await pressButton('Share');

    await waitFor(() =>
      expect(platform.textSharing.sharedTexts).toEqual([
        expect.stringMatching(/for Mia Novak is \w{5}-\w{5}\./),
      ]),
    );
  });

  it('shows an invalid contact email at its field after an empty one', async () => {
    await renderStudent(await callFactory('createParent'));
    await pressButton('Edit student');
    await pressButton('Add another email');

    await fillField('Email 2', 'elena@');
    await pressButton('Save');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email 1')).toHaveDisplayValue('elena@');
  });
});

it("invites a new household's contact", async () => {
  const manager = await callFactory('createManager', { section: 'apartment' });
  await renderApp({ user: manager, initialUrl: 'quadra://staff/apartment/accounts' });
  await pressButton('New household');

  await fillField('Household name', 'Birch Lane 3');
  await fillField('Household ID', manager.id);
  await fillField('Email 1', 'lena@example.org');
  await pressButton('Add household');

  expect(await screen.findByText('Tenant · Birch Lane 3')).toBeOnTheScreen();
});

it("assigns a class's mentor", async () => {
  const { id, name } = await callFactory('createClass');
  const { displayName } = await callFactory('createMember', { displayName: `Mentor of ${name}` });
  const manager = await callFactory('createManager');
  await renderApp({ user: manager, initialUrl: `quadra://classes/${id}` });
  await pressButton('Edit class');

  await pressButton('Mentor: No mentor');
  await pressControl('radio', displayName);
  await pressButton('Save');

  expect(await screen.findByText(`No students · ${displayName}`)).toBeOnTheScreen();
});

it('starts an edit from the name that a colleague has just saved', async () => {
  const { id, name } = await callFactory('createClass');
  await renderApp({
    user: await callFactory('createManager'),
    initialUrl: `quadra://classes/${id}`,
  });
  await screen.findByText(name);
  const colleague = await callFactory('createManager');
  await callApi(colleague, 'PUT', `/classes/${id}`, { name: '6C', mentorId: null });

  await pressButton('Edit class');

  expect(await screen.findByLabelText('Class name')).toHaveDisplayValue('6C');
});

it('deletes the account and returns to sign-in', async () => {
  const parent = await callFactory('createParent');
  await renderApp({ user: parent, initialUrl: 'quadra://settings' });

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Yes, delete');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect((await callApi(parent, 'GET', '/me')).status).toBe(401);
});
