import { screen } from '@testing-library/react-native';
import { randomInt, randomUUID } from 'node:crypto';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { enterCode, requestEmailCode, signInByEmail } from '../support/signIn';
import { callFactory, getLatestCode } from '../support/testServer';

it('asks a new user for a name, and then greets them by it', async () => {
  await renderApp();
  await signInByEmail(`${randomUUID()}@example.org`);

  await fillField('Full name', 'Mira Kovač');
  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Mira' })).toBeOnTheScreen();
});

it('signs in by phone', async () => {
  const { phone } = await callFactory('createUser', {
    phone: `+491512${randomInt(1_000_000, 9_999_999)}`,
  });
  await renderApp();
  await pressControl('tab', 'Phone');
  await fillField('Phone number', phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  await enterCode(await getLatestCode(phone));

  expect(await screen.findByRole('heading', { name: 'Elena' })).toBeOnTheScreen();
});

it('accepts a code that is pasted with spaces', async () => {
  const { email } = await callFactory('createUser');
  await renderApp();
  const code = await requestEmailCode(email);

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByRole('heading', { name: 'Elena' })).toBeOnTheScreen();
});

it('shows the error of an invalid email address at its field', async () => {
  await renderApp();

  await fillField('Email address', 'mira.example.org');
  await pressButton('Send code');

  expect(
    await screen.findByText('Enter an email address like name@example.com.'),
  ).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  await renderApp();
  const code = await requestEmailCode(`${randomUUID()}@example.org`);

  await enterCode(`${(Number(code[0]) + 1) % 10}${code.slice(1)}`);

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('opens the link that launched the app after sign-in', async () => {
  const { parent, invoice } = await callFactory('createParentWithInvoice');
  await renderApp({ initialUrl: `quadra://invoices/${invoice.id}` });

  await signInByEmail(parent.email);

  expect(await screen.findByText(`Invoice ${invoice.number}`)).toBeOnTheScreen();
});
