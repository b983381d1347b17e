import type { FinalCheckoutStatus } from '../../src/adapters/paymentProvider.js';

export const WEBHOOK_DELAY_MS = 10_000;

export type CheckoutAction = {
  path: string;
  label: string;
  className: string;
  status: FinalCheckoutStatus;
  webhook: 'immediate' | 'delayed' | 'none';
};

/** The buttons of the checkout page. Each one posts to `{checkoutUrl}/{path}`. */
export const CHECKOUT_ACTIONS: CheckoutAction[] = [
  {
    path: 'confirm',
    label: 'Confirm payment',
    className: 'primary',
    status: 'succeeded',
    webhook: 'immediate',
  },
  {
    path: 'decline',
    label: 'Decline payment',
    className: 'danger',
    status: 'declined',
    webhook: 'immediate',
  },
  {
    path: 'confirm-delayed',
    label: `Confirm after ${WEBHOOK_DELAY_MS / 1000} seconds`,
    className: '',
    status: 'succeeded',
    webhook: 'delayed',
  },
  {
    path: 'confirm-without-webhook',
    label: 'Confirm without a webhook',
    className: '',
    status: 'succeeded',
    webhook: 'none',
  },
];
