import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import {
  getSchedule,
  listSchedules,
  previewPeriod,
} from '../../services/schedules/scheduleService';
import type { BillingSection } from '../../types/billing';
import type { BillingSchedule, BillingScheduleDetail, PeriodPreview } from '../../types/schedules';
import { INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';
import { BILLING_ACCOUNTS_TOPIC } from '../memberships/useRefreshMemberships';

/** A schedule shows who has paid, so it has the topic of invoices. */
export function getScheduleQueryKey(scheduleId: string): QueryKey {
  return [INVOICES_TOPIC, 'schedule', scheduleId];
}

export function useRefreshSchedules(): () => Promise<unknown> {
  return useRefresh([INVOICES_TOPIC, BILLING_ACCOUNTS_TOPIC]);
}

export function useSchedules(section: BillingSection): PagedQuery<BillingSchedule> {
  return usePagedQuery({
    queryKey: [INVOICES_TOPIC, 'schedules', { section }],
    fetchPage: cursor => listSchedules({ section, cursor }),
  });
}

export function useSchedule(scheduleId: string): UseQueryResult<BillingScheduleDetail> {
  return useQuery({
    queryKey: getScheduleQueryKey(scheduleId),
    queryFn: () => getSchedule(scheduleId),
  });
}

/** It follows accounts and discounts by its topic, and the schedule by its version. */
export function usePeriodPreview(
  { id, version }: BillingSchedule,
  dueDate: string | undefined,
): UseQueryResult<PeriodPreview> {
  return useQuery({
    queryKey: [BILLING_ACCOUNTS_TOPIC, 'periodPreview', { id, version, dueDate }],
    queryFn: dueDate ? () => previewPeriod(id, dueDate) : skipToken,
  });
}
