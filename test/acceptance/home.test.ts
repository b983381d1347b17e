import { screen, within } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

it.each([
  ['a mentor', { section: 'school', role: 'member' }, 'School'],
  ['an executor', { section: 'office', role: 'executor' }, 'My jobs'],
  ['an expert', { section: 'expert', role: 'member' }, 'City report'],
])('shows %s (%j) the button "%s" and no invitation card', async (_title, membership, name) => {
  await renderApp({ user: await callFactory('createMember', membership) });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  expect(screen.queryByText('No services yet')).not.toBeOnTheScreen();
});

it('opens an item of the latest news', async () => {
  const parent = await callFactory('createParent');
  const item = await callFactory('createNewsItem', { title: `Fair ${parent.id}` });
  await renderApp({ user: parent });

  await pressButton(item.title);

  expect(await screen.findByText(item.body)).toBeOnTheScreen();
});

it("shows the Inbox's unread count in the staff hub", async () => {
  const parent = await callFactory('createParent');
  const thread = await callFactory('createThread', { userId: parent.id });
  await callFactory('createMessage', { threadId: thread.id, senderId: parent.id });

  await renderApp({
    user: await callFactory('createManager'),
    initialUrl: 'quadra://staff/school',
  });

  const inboxButton = await screen.findByRole('button', { name: 'Inbox' });
  expect(await within(inboxButton).findByLabelText(/^\d+ unread$/)).toBeOnTheScreen();
});

it.each([
  'staff/school',
  'staff/school/members',
  'staff/school/invitations',
  'staff/school/accounts',
  'staff/school/classes',
])('shows a parent no staff controls at %s', async path => {
  await renderApp({ user: await callFactory('createParent'), initialUrl: `quadra://${path}` });

  expect(await screen.findByText(/^It needs an active membership/)).toBeOnTheScreen();
});

it('omits Invitations for city staff, who can grant no role', async () => {
  const staff = await callFactory('createMember', { section: 'city', role: 'staff' });

  await renderApp({ user: staff, initialUrl: 'quadra://staff/city' });

  expect(await screen.findByRole('button', { name: 'Members' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invitations' })).not.toBeOnTheScreen();
});
