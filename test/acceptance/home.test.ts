import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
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
