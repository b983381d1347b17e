import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './renderApp';
import { callFactory } from './testServer';

/** Starts the app from the deep link of a new parent's invoice, which is for 1,250.50 by default. */
export async function renderInvoice(invoiceOverrides = {}, renderOptions = {}) {
  const { parent, invoice } = await callFactory('createParentWithInvoice', invoiceOverrides);
  const invoiceUrl = `quadra://invoices/${invoice.id}`;
  const platform = await renderApp({ user: parent, initialUrl: invoiceUrl, ...renderOptions });
  return { parent, invoice, invoiceUrl, platform };
}

/** Presses Pay, and returns the URL that opened in the browser. */
export async function startCheckout(platform) {
  await pressButton('Pay €1,250.50');
  await screen.findByText('Payment pending');
  return platform.links.openedUrls.at(-1);
}
