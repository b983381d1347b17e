import type { Creation, Page, Versioned } from '../../types/api';
import type { Discount, DiscountFields, NewDiscount } from '../../types/schedules';
import { apiClient, postCreation } from '../apiClient';

/** `accountId` can come from a deep link. */
function getListPath(accountId: string): string {
  return `/billing-accounts/${encodeURIComponent(accountId)}/discounts`;
}

function getDiscountPath(discountId: string): string {
  return `/discounts/${encodeURIComponent(discountId)}`;
}

export async function listDiscounts(accountId: string): Promise<Page<Discount>> {
  const { data } = await apiClient.get<Page<Discount>>(getListPath(accountId));
  return data;
}

export async function getDiscount(discountId: string): Promise<Discount> {
  const { data } = await apiClient.get<Discount>(getDiscountPath(discountId));
  return data;
}

export function createDiscount(accountId: string, body: NewDiscount): Promise<Creation<Discount>> {
  return postCreation(getListPath(accountId), body);
}

export async function updateDiscount(
  discountId: string,
  body: Versioned<DiscountFields>,
): Promise<Discount> {
  const { data } = await apiClient.put<Discount>(getDiscountPath(discountId), body);
  return data;
}

export async function deleteDiscount(discountId: string): Promise<void> {
  await apiClient.delete(getDiscountPath(discountId));
}
