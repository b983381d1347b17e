import type { Creation, Page, Versioned } from '../../types/api';
import type { SavePreview } from '../../types/billing';
import type {
  BillingSchedule,
  BillingScheduleDetail,
  NewSchedule,
  PeriodPreview,
  ScheduleAction,
  ScheduleDraft,
  ScheduleFields,
  ScheduleFilter,
} from '../../types/schedules';
import { apiClient, postCreation } from '../apiClient';

/** `scheduleId` can come from a deep link. */
function getSchedulePath(scheduleId: string): string {
  return `/billing-schedules/${encodeURIComponent(scheduleId)}`;
}

export async function listSchedules(params: ScheduleFilter): Promise<Page<BillingSchedule>> {
  const { data } = await apiClient.get<Page<BillingSchedule>>('/billing-schedules', { params });
  return data;
}

export async function getSchedule(scheduleId: string): Promise<BillingScheduleDetail> {
  const { data } = await apiClient.get<BillingScheduleDetail>(getSchedulePath(scheduleId));
  return data;
}

export function createSchedule(body: NewSchedule): Promise<Creation<BillingScheduleDetail>> {
  return postCreation('/billing-schedules', body);
}

export async function updateSchedule(
  scheduleId: string,
  body: Versioned<ScheduleFields>,
): Promise<BillingScheduleDetail> {
  const { data } = await apiClient.put<BillingScheduleDetail>(getSchedulePath(scheduleId), body);
  return data;
}

export async function sendScheduleAction(
  scheduleId: string,
  action: ScheduleAction,
): Promise<BillingScheduleDetail> {
  const { data } = await apiClient.post<BillingScheduleDetail>(
    `${getSchedulePath(scheduleId)}/${action}`,
  );
  return data;
}

export async function previewPeriod(scheduleId: string, dueDate: string): Promise<PeriodPreview> {
  const { data } = await apiClient.get<PeriodPreview>(`${getSchedulePath(scheduleId)}/preview`, {
    params: { dueDate },
  });
  return data;
}

export async function previewScheduleSave(body: ScheduleDraft): Promise<SavePreview> {
  const { data } = await apiClient.post<SavePreview>('/billing-schedules/preview', body, {
    isRepeatable: true,
  });
  return data;
}
