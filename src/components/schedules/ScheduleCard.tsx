import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BillingSchedule } from '../../types/schedules';
import type { Tone } from '../../types/theme';
import {
  describePrice,
  describeProgress,
  describeRecipients,
  findNextPeriod,
} from '../../utils/schedules/schedules';
import { joinDetails } from '../../utils/text';
import { AppText, Badge, Card, Divider, IconTile, ListRow } from '../common';

const STATUS_TONES: Record<BillingSchedule['status'] | 'failed', Tone> = {
  active: 'success',
  failed: 'danger',
  paused: 'warning',
  completed: 'neutral',
  ended: 'neutral',
};

type ScheduleCardProps = { schedule: BillingSchedule; onPress: () => void };

export function ScheduleCard({ schedule, onPress }: ScheduleCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const nextPeriod = findNextPeriod(schedule);
  const status = nextPeriod?.status === 'failed' ? 'failed' : schedule.status;

  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        leading={<IconTile icon={Repeat} tone={nextPeriod ? 'info' : 'neutral'} />}
        title={schedule.title}
        subtitle={joinDetails(
          describePrice(schedule, currency, calendar),
          describeRecipients(schedule),
        )}
      />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.progress}>
          {status === 'active' && nextPeriod && (
            <AppText variant="captionStrong">
              {t('schedules.nextOn', { date: calendar.formatShortDate(nextPeriod.issueDate) })}
            </AppText>
          )}
          <AppText variant="caption" color="mutedText">
            {describeProgress(schedule)}
          </AppText>
        </View>
        <Badge label={t(`schedules.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
