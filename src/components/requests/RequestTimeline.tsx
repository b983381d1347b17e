import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { RequestDetail } from '../../types/requests';
import type { Tone } from '../../types/theme';
import { listTimelineSteps, type TimelineStep } from '../../utils/requests/requestDetails';
import { formatEventTime } from '../../utils/requests/requests';
import { Card, IconTile, ListRow } from '../common';
import { StatusHeading } from './StatusHeading';

function getStepAppearance({ kind, reachedAt }: TimelineStep): { icon: LucideIcon; tone: Tone } {
  if (kind === 'rejected') {
    return { icon: X, tone: 'danger' };
  }
  if (kind === 'cancelled') {
    return { icon: Ban, tone: 'neutral' };
  }
  return reachedAt ? { icon: Check, tone: 'success' } : { icon: Circle, tone: 'neutral' };
}

type RequestTimelineProps = { request: RequestDetail };

export function RequestTimeline({ request }: RequestTimelineProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <Card>
      <StatusHeading title={t('requests.statusTitle')} status={request.status} />
      {listTimelineSteps(request).map(step => (
        <ListRow
          key={step.kind}
          leading={<IconTile {...getStepAppearance(step)} size="small" />}
          title={t(`requests.steps.${step.kind}`)}
          titleVariant="label"
          titleColor={step.reachedAt ? 'text' : 'mutedText'}
          subtitle={step.reachedAt && formatEventTime(step.reachedAt, calendar)}
        />
      ))}
    </Card>
  );
}
