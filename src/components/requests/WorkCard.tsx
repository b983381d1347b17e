import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useClampedLineCount } from '../../hooks/common/useClampedLineCount';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import type { ServiceRequest } from '../../types/requests';
import { describeDueTime, isAwaitingFulfilment, isLate } from '../../utils/requests/priorities';
import {
  describeAuthor,
  describeLocation,
  describePass,
  describeWork,
} from '../../utils/requests/requests';
import { AppText, Card, Divider, Icon } from '../common';
import { DetailLine } from './DetailLine';
import { RequestFlags } from './RequestFlags';
import { RequestStatusBadge } from './RequestStatusBadge';
import { SummaryRow } from './SummaryRow';

type WorkCardProps = {
  request: ServiceRequest;
  /** False in a list of the user's own jobs. */
  showsAssignee?: boolean;
  onPress?: () => void;
};

/** A request as staff and its assignee see it. */
export function WorkCard({
  request,
  showsAssignee = true,
  onPress,
}: WorkCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const lineCount = useClampedLineCount();
  const nowMs = useCurrentTime();
  const { number, assigneeName, pass, dueAt, createdAt } = request;
  const location = describeLocation(request);
  const isDueLater = isAwaitingFulfilment(request) && !isLate(request, nowMs);
  const assignment = assigneeName
    ? t('requests.assignedTo', { name: assigneeName })
    : t('requests.unassigned');

  function describeTiming(): string {
    if (isDueLater) {
      return describeDueTime(dueAt, calendar);
    }
    return pass
      ? describePass(pass)
      : t('requests.sentOn', { date: calendar.formatShortDate(createdAt) });
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <RequestFlags request={request} nowMs={nowMs} />
      <SummaryRow
        type={request.type}
        title={t(`requests.types.${request.type}`)}
        description={describeWork(request, calendar)}
        badge={<RequestStatusBadge status={request.status} />}
      />
      <Divider />
      <View style={styles.details}>
        {location !== null && (
          <View style={styles.location}>
            <Icon icon={MapPin} color="mutedText" size={14} />
            <AppText variant="captionStrong" numberOfLines={lineCount} style={styles.locationText}>
              {location}
            </AppText>
          </View>
        )}
        <DetailLine text={describeAuthor(request)} value={t('requests.shortNumber', { number })} />
        <DetailLine
          text={showsAssignee ? assignment : t(`sections.${request.section}`)}
          value={describeTiming()}
          isValueEmphasized={isDueLater}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  details: { gap: spacing.xs },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  locationText: { flex: 1 },
});
