import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import {
  createSchedule,
  getSchedule,
  previewScheduleSave,
  sendScheduleAction,
  updateSchedule,
} from '../../services/schedules/scheduleService';
import type { BillingSection, SavePreview } from '../../types/billing';
import type {
  BillingScheduleDetail,
  ScheduleAction,
  ScheduleDraft,
  ScheduleFields,
} from '../../types/schedules';
import { getScheduleFields } from '../../utils/schedules/scheduleForm';
import { describePrice, describeScheduleFields } from '../../utils/schedules/schedules';
import { joinDetails } from '../../utils/text';
import { INVOICES_TOPIC } from '../billing/invoices/useRefreshInvoices';
import { useCalendar } from '../common/useCalendar';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useServerConfig } from '../common/useServerConfig';
import { useSaveMutation } from '../common/useWriteMutations';
import { getScheduleQueryKey } from './useSchedules';

type ScheduleMutation<Variables> = UseMutationResult<BillingScheduleDetail, Error, Variables>;

function getResultKey({ id }: BillingScheduleDetail): QueryKey {
  return getScheduleQueryKey(id);
}

export function useCreateSchedule(section: BillingSection): ScheduleMutation<ScheduleFields> {
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useCreateMutation([INVOICES_TOPIC], body => createSchedule({ ...body, section }), {
    getResultKey,
    describeSaved: schedule => ({
      summary: joinDetails(schedule.title, describePrice(schedule, currency, calendar)),
      path: `billing-schedules/${schedule.id}`,
    }),
  });
}

export function useScheduleEditor(
  scheduleId: string,
): RecordEditor<BillingScheduleDetail, ScheduleFields> {
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  return useRecordEditor<BillingScheduleDetail, ScheduleFields>({
    id: scheduleId,
    topics: [INVOICES_TOPIC],
    fetchRecord: getSchedule,
    updateRecord: updateSchedule,
    getFields: schedule => getScheduleFields(schedule, calendar),
    describeFields: schedule => describeScheduleFields(schedule, currency, calendar),
    getResultKey,
  });
}

export function useScheduleAction(scheduleId: string): ScheduleMutation<ScheduleAction> {
  return useSaveMutation([INVOICES_TOPIC], action => sendScheduleAction(scheduleId, action), {
    getResultKey,
  });
}

export function useScheduleSavePreview(): UseMutationResult<SavePreview, Error, ScheduleDraft> {
  return useMutation({ mutationFn: previewScheduleSave });
}
