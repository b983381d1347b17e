import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { BillingScheduleDetail, SchedulePeriod } from '../../types/schedules';
import { clampValue } from '../../utils/numbers';
import {
  describeProgress,
  formatPeriodName,
  isPeriodClosed,
} from '../../utils/schedules/schedules';
import { AppText, Card, Touchable } from '../common';
import { PeriodRow } from './PeriodRow';

const COLLAPSED_PERIOD_COUNT = 4;

/** Returns the latest closed periods and the next open ones. */
function listCurrentPeriods(periods: SchedulePeriod[]): SchedulePeriod[] {
  const closedCount = periods.filter(isPeriodClosed).length;
  const lastStartIndex = periods.length - COLLAPSED_PERIOD_COUNT;
  const startIndex = clampValue(closedCount - COLLAPSED_PERIOD_COUNT / 2, 0, lastStartIndex);
  return periods.slice(startIndex, startIndex + COLLAPSED_PERIOD_COUNT);
}

type PeriodListProps = { schedule: BillingScheduleDetail; onPreview: (dueDate: string) => void };

/** An issued period opens its invoices, and a later one its preview. */
export function PeriodList({ schedule, onPreview }: PeriodListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const [isExpanded, setIsExpanded] = useState(false);
  const { section, periods, batches } = schedule;
  const isCollapsed = !isExpanded && periods.length > COLLAPSED_PERIOD_COUNT;

  function openPeriod({ id, status, dueDate }: SchedulePeriod): void {
    if (status === 'issued') {
      navigation.navigate('BatchInvoices', { section, batchId: id });
    } else {
      onPreview(dueDate);
    }
  }

  return (
    <Card title={describeProgress(schedule)} style={styles.card}>
      <View style={styles.rows}>
        {(isCollapsed ? listCurrentPeriods(periods) : periods).map(period => (
          <PeriodRow
            key={period.dueDate}
            name={formatPeriodName(schedule, period.dueDate, calendar)}
            period={period}
            batch={batches.find(batch => batch.id === period.id)}
            onPress={() => openPeriod(period)}
          />
        ))}
        {isCollapsed && (
          <Touchable onPress={() => setIsExpanded(true)} style={styles.expandButton}>
            <AppText variant="label" color="link">
              {t('schedules.showAll', { periodCount: periods.length })}
            </AppText>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  rows: { gap: 2 },
  expandButton: { justifyContent: 'center' },
});
