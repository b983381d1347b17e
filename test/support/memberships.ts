import { fillField, pressButton } from './renderApp';

export async function enterInvitationCode(code) {
  await pressButton('Enter invitation code');
  await fillField('Invitation code', code);
  await pressButton('Link membership');
}
