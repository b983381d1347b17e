import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createDiscount,
  deleteDiscount,
  getDiscount,
  listDiscounts,
  updateDiscount,
} from '../../services/schedules/discountService';
import type { Discount, DiscountFields } from '../../types/schedules';
import { describeDiscountDates, formatDiscount } from '../../utils/schedules/discounts';
import { joinDetails } from '../../utils/text';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useServerConfig } from '../common/useServerConfig';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { BILLING_ACCOUNTS_TOPIC } from '../memberships/useRefreshMemberships';

export function useDiscounts(accountId: string): PagedQuery<Discount> {
  return usePagedQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'discounts', { accountId }],
    fetchPage: () => listDiscounts(accountId),
  });
}

export function useCreateDiscount(
  accountId: string,
): UseMutationResult<Discount, Error, DiscountFields> {
  const { currency } = useServerConfig();
  return useCreateMutation<Discount, DiscountFields>(
    [BILLING_ACCOUNTS_TOPIC],
    body => createDiscount(accountId, body),
    {
      describeSaved: discount => ({
        summary: joinDetails(discount.title, formatDiscount(discount, currency)),
        path: `staff/${discount.section}/accounts/${accountId}`,
      }),
      correctSaved: ({ id, version }, fields) => updateDiscount(id, { ...fields, version }),
    },
  );
}

export function useDiscountEditor(discountId: string): RecordEditor<Discount, DiscountFields> {
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useRecordEditor<Discount, DiscountFields>({
    id: discountId,
    topics: [BILLING_ACCOUNTS_TOPIC],
    fetchRecord: getDiscount,
    updateRecord: updateDiscount,
    getFields: discount => discount,
    describeFields: discount => [
      { label: t('discounts.form.title'), value: discount.title },
      { label: t('discounts.discount'), value: formatDiscount(discount, currency) },
      {
        label: t('discounts.form.dates'),
        value: describeDiscountDates(discount, calendar),
        id: discount.startDate,
      },
    ],
  });
}

export function useDeleteDiscount(discountId: string): DeleteMutation {
  return useDeleteMutation([BILLING_ACCOUNTS_TOPIC], () => deleteDiscount(discountId));
}
