import escapeHtml from 'escape-html';
import { formatAmount } from '../../src/common/money.js';
import { renderHtmlPage } from '../htmlPage.js';
import { CHECKOUT_ACTIONS } from './actions.js';
import type { SimulatedCheckout } from './checkoutSimulator.js';

const HEADINGS: Record<SimulatedCheckout['status'], string> = {
  open: 'Checkout',
  succeeded: 'Payment accepted',
  declined: 'Payment declined',
  cancelled: 'This checkout was cancelled',
  expired: 'This checkout has expired',
};

function renderActions({ paymentId }: SimulatedCheckout): string {
  const buttons = CHECKOUT_ACTIONS.map(
    ({ path, label, className }) =>
      `<button class="button ${className}" formaction="/checkout/${paymentId}/${path}">${label}</button>`,
  );
  return `<form method="post">${buttons.join('')}</form>`;
}

export function renderCheckoutPage(
  checkout: SimulatedCheckout,
  { shouldRedirect = false } = {},
): string {
  const heading = HEADINGS[checkout.status];
  const bodyHtml = `
    <span class="badge">Simulator · no money moves</span>
    <h1>${heading}</h1>
    <p class="amount">${formatAmount(checkout.amount, checkout.currency)}</p>
    <p>${escapeHtml(checkout.description)}</p>
    ${checkout.status === 'open' ? renderActions(checkout) : ''}
    <a class="button link" href="${escapeHtml(checkout.returnUrl)}">Return to Quadra</a>`;
  return renderHtmlPage(
    heading,
    bodyHtml,
    shouldRedirect ? `0; url=${checkout.returnUrl}` : undefined,
  );
}

export function renderUnknownCheckoutPage(): string {
  return renderHtmlPage(
    'Unknown checkout',
    '<h1>Unknown checkout</h1><p>A restart erases the simulator’s checkouts. Cancel the payment in Quadra and pay again.</p>',
  );
}
