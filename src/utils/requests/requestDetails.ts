import { t } from 'i18next';
import type { MapMarker } from '../../types/map';
import type { Attachment, RequestContent, RequestDetail, RequestEvent } from '../../types/requests';
import type { DistrictCalendar } from '../dates';
import { getFirstName } from '../text';
import { formatCleaningSlot, formatPickupTime } from './requests';

const PROGRESS_STEPS = ['submitted', 'accepted', 'started', 'checked_in', 'completed'] as const;

export type TimelineStep = {
  kind: (typeof PROGRESS_STEPS)[number] | 'rejected' | 'cancelled';
  /** Undefined for a step that is still ahead. */
  reachedAt: string | undefined;
};

type FieldRow = [label: string, value: string];

export function listTimelineSteps({ status, events }: RequestDetail): TimelineStep[] {
  function createStep(kind: TimelineStep['kind']): TimelineStep {
    return { kind, reachedAt: events.find(event => event.kind === kind)?.createdAt };
  }

  const steps = PROGRESS_STEPS.map(createStep).filter(
    step => step.kind !== 'checked_in' || step.reachedAt,
  );
  return status === 'rejected' || status === 'cancelled'
    ? [...steps.filter(step => step.reachedAt), createStep(status)]
    : steps;
}

export function listRequestEvents(
  request: RequestDetail,
  ...kinds: RequestEvent['kind'][]
): RequestEvent[] {
  return request.events.filter(event => kinds.includes(event.kind));
}

export function getPdfViewerParams(
  { number }: RequestDetail,
  { name, url }: Pick<Attachment, 'name' | 'url'>,
): { title: string; subtitle: string; filePath: string } {
  return {
    title: name.replace(/\.pdf$/i, ''),
    subtitle: t('requests.shortNumber', { number }),
    filePath: url,
  };
}

/** Lists the fields that fit on one row. `getFreeText` returns the remaining one. */
export function listFieldRows(
  { type, fields }: RequestContent,
  calendar: DistrictCalendar,
): FieldRow[] {
  switch (type) {
    case 'car_pass':
      return [
        [t('requests.fields.plate'), fields.plate],
        [t('requests.fields.validFrom'), calendar.formatDayAndTime(fields.validFrom)],
        [t('requests.fields.validTo'), calendar.formatDayAndTime(fields.validTo)],
      ];
    case 'guest_pass':
      return [
        [t('requests.fields.guestName'), fields.guestName],
        [t('requests.fields.date'), calendar.formatDay(fields.date)],
      ];
    case 'taxi':
      return [
        [t('requests.fields.time'), formatPickupTime(fields.pickupTime, calendar)],
        [t('requests.fields.pickup'), fields.pickupAddress ?? t('requests.markedOnMap')],
        [t('requests.fields.dropoff'), fields.dropoffAddress ?? t('requests.markedOnMap')],
      ];
    case 'cleaning':
      return [
        [t('requests.fields.date'), calendar.formatDay(fields.date)],
        [t('requests.fields.time'), formatCleaningSlot(fields.slot)],
      ];
    case 'problem':
    case 'city_problem':
      return [
        [t('requests.fields.category'), t(`requests.categories.${fields.category}`)],
        [t('requests.fields.location'), fields.place ?? t('requests.markedOnMap')],
      ];
    default:
      return [[t('requests.fields.kind'), t(`requests.kinds.${fields.kind}`)]];
  }
}

export function getFreeText({ fields }: RequestContent): string | null {
  if ('text' in fields) {
    return fields.text;
  }
  return 'kind' in fields ? fields.comment || null : null;
}

export function listMapMarkers(request: RequestDetail): MapMarker[] {
  const stops = request.type === 'taxi' ? request.fields : undefined;
  const assigneeLabel = getFirstName(request.assigneeName ?? t('requests.assignee'));
  const candidates = [
    { point: request.location, label: t('requests.fields.location'), tone: 'danger' },
    { point: stops?.pickup, label: t('requests.fields.pickup'), tone: 'success' },
    { point: stops?.dropoff, label: t('requests.fields.dropoff'), tone: 'danger' },
    { point: request.assigneePosition, label: assigneeLabel, tone: 'info' },
  ] as const;
  return candidates.flatMap(({ point, ...marker }) => (point ? [{ ...marker, point }] : []));
}
