import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';
import type { LinesFormValues } from './billing';
import type { NamedRecord } from './forms';

export type BillingSchedule = Schemas['BillingSchedule'];
export type BillingScheduleDetail = Schemas['BillingScheduleDetail'];
export type PeriodPreview = Schemas['PeriodPreview'];
export type ScheduleLine = Schemas['ScheduleLine'];
export type SchedulePeriod = Schemas['SchedulePeriod'];

export type NewSchedule = RequestBody<'createBillingSchedule'>;
export type ScheduleDraft = RequestBody<'previewScheduleSave'>;
export type ScheduleFields = EditableFields<'updateBillingSchedule'>;
export type ScheduleFilter = QueryParams<'listBillingSchedules'>;

export type ScheduleAction = 'pause' | 'resume' | 'end';

/** The dates are those of the periods that are still to be issued. */
export type ScheduleFormValues = LinesFormValues & {
  title: string;
  recipientKind: 'all' | 'chosen';
  classes: NamedRecord[];
  billingAccounts: NamedRecord[];
  dateKind: 'monthly' | 'chosen';
  firstDueDate: string;
  monthCount: string;
  chosenDates: string[];
  leadDayCount: string;
  priceKind: 'each' | 'total';
  isDiscountable: boolean;
};

export type Discount = Schemas['Discount'];
export type DiscountFields = EditableFields<'updateDiscount'>;
export type NewDiscount = RequestBody<'createDiscount'>;

/** An empty string stands for no value. */
export type DiscountFormValues = Record<keyof DiscountFields, string> & {
  kind: 'percent' | 'amount';
};
