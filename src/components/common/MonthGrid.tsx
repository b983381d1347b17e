import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { getMonth } from '../../utils/dates';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MonthGridDay } from './MonthGridDay';

type MonthGridProps = {
  /** YYYY-MM. Every date is YYYY-MM-DD. */
  month: string;
  selectedDate?: string;
  minDate?: string;
  maxDate?: string;
  /** A date that has a description shows a dot, and screen readers announce the description. */
  describeDate?: (date: string) => string | undefined;
  onMonthChange: (month: string) => void;
  onSelect: (date: string) => void;
};

export function MonthGrid({
  month,
  selectedDate,
  minDate,
  maxDate,
  describeDate,
  onMonthChange,
  onSelect,
}: MonthGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const weeks = calendar.listWeeks(month);

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          isDisabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => onMonthChange(calendar.addMonths(month, -1))}
        />
        <AppText role="heading" variant="cardTitle" align="center" style={styles.cell}>
          {calendar.formatMonth(month)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          isDisabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => onMonthChange(calendar.addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="badge"
            color="mutedText"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}
          >
            {calendar.formatWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && (
                <MonthGridDay
                  date={date}
                  description={describeDate?.(date)}
                  isSelected={date === selectedDate}
                  isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the width between a small phone's gutters.
  grid: { marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
});
