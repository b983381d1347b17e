import type { RequestBody } from '../../types/api';
import type { CheckoutLink } from '../../types/billing';
import { apiClient } from '../apiClient';

export async function payInvoice(
  invoiceId: string,
  body: RequestBody<'payInvoice'>,
): Promise<CheckoutLink> {
  const { data } = await apiClient.post<CheckoutLink>(`/invoices/${invoiceId}/pay`, body);
  return data;
}

export async function payInvoices(body: RequestBody<'payInvoices'>): Promise<CheckoutLink> {
  const { data } = await apiClient.post<CheckoutLink>('/payments', body);
  return data;
}

export async function continuePayment(paymentId: string): Promise<CheckoutLink> {
  const { data } = await apiClient.post<CheckoutLink>(
    `/payments/${paymentId}/continue`,
    undefined,
    { isRepeatable: true },
  );
  return data;
}

export async function cancelPayment(paymentId: string): Promise<void> {
  await apiClient.post(`/payments/${paymentId}/cancel`);
}

export async function markPaymentChecked(paymentId: string): Promise<void> {
  await apiClient.post(`/payments/${paymentId}/mark-checked`);
}
