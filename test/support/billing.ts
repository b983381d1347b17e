import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';
import { callFactory } from './testServer';

export function generateName() {
  return `Ana ${randomUUID().slice(0, 8)}`;
}

export async function renderAsManager(path, renderOptions = {}) {
  const user = await callFactory('createManager');
  return renderApp({ user, initialUrl: `quadra://${path}`, ...renderOptions });
}

export async function chooseRecipient(label, name) {
  await pressButton(new RegExp(`^${label}: `));
  // The unfiltered list would be replaced during the press, when the debounced search applies.
  await fillField(/^Search|^Name/, 'no such name');
  await screen.findByText('Nothing found');
  await fillField(/^Search|^Name/, name);
  await pressControl('radio', name);
}

export async function fillInvoice(price) {
  await fillField('Title', 'Spring term');
  await fillField('Description, line 1', 'Tuition');
  await fillField('Price (EUR), line 1', price);
}
