import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useMinutesSince } from '../../hooks/common/useMinutesSince';
import type { RequestDetail } from '../../types/requests';
import { HOUR_MINUTES } from '../../utils/dates';
import { listMapMarkers } from '../../utils/requests/requestDetails';
import { IconTile, ListRow } from '../common';
import { MapCard } from '../map/MapCard';

const STALE_POSITION_MINUTES = 5;

type RequestMapCardProps = { request: RequestDetail };

/** Renders nothing when the request has no point. */
export function RequestMapCard({ request }: RequestMapCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { assigneeName, assigneePosition } = request;
  const markers = listMapMarkers(request);

  if (markers.length === 0) {
    return null;
  }
  return (
    <MapCard markers={markers}>
      {assigneePosition && (
        <PositionAge
          name={assigneeName ?? t('requests.assignee')}
          recordedAt={assigneePosition.recordedAt}
        />
      )}
    </MapCard>
  );
}

type PositionAgeProps = { name: string; recordedAt: string };

function PositionAge({ name, recordedAt }: PositionAgeProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const minuteCount = useMinutesSince(recordedAt);
  const tone = minuteCount < STALE_POSITION_MINUTES ? 'info' : 'neutral';

  return (
    <ListRow
      isClamped
      leading={<IconTile icon={Navigation} tone={tone} size="small" />}
      title={name}
      titleVariant="label"
      subtitle={
        minuteCount < HOUR_MINUTES
          ? t('requests.position.age', { count: minuteCount })
          : t('requests.position.recordedAt', { time: calendar.formatDateTime(recordedAt) })
      }
    />
  );
}
