import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { AppText, DateSheet, IconButton } from '../common';
import { DayOption } from './DayOption';

const DAYS_PER_PAGE = 5;

type DayPickerProps = {
  /** Every date is YYYY-MM-DD. */
  date: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
};

/** Shows the page of days that holds `date`. Pages are counted from today. */
export function DayPicker({ date, minDate, maxDate, onChange }: DayPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pageIndex = Math.floor(calendar.countDaysUntil(date) / DAYS_PER_PAGE);
  const firstDate = calendar.addDays(calendar.getToday(), pageIndex * DAYS_PER_PAGE);
  const pageDates = Array.from({ length: DAYS_PER_PAGE }, (_, index) =>
    calendar.addDays(firstDate, index),
  );
  const previousPageDate = calendar.addDays(firstDate, -DAYS_PER_PAGE);
  const nextPageDate = calendar.addDays(firstDate, DAYS_PER_PAGE);

  function isOutOfRange(value: string): boolean {
    return (minDate !== undefined && value < minDate) || (maxDate !== undefined && value > maxDate);
  }

  function selectSheetDate(selectedDate: string): void {
    setIsSheetOpen(false);
    onChange(selectedDate);
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.month}>
          {calendar.formatMonthName(date)}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('rooms.days.earlier')}
          isDisabled={isOutOfRange(previousPageDate)}
          onPress={() => onChange(previousPageDate)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('rooms.days.later')}
          isDisabled={isOutOfRange(nextPageDate)}
          onPress={() => onChange(nextPageDate)}
        />
        <IconButton
          icon={CalendarDays}
          label={t('rooms.days.choose')}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <View role="radiogroup" aria-label={t('rooms.days.label')} style={styles.days}>
        {pageDates.map(pageDate => (
          <DayOption
            key={pageDate}
            date={pageDate}
            isSelected={pageDate === date}
            isDisabled={isOutOfRange(pageDate)}
            onPress={() => onChange(pageDate)}
          />
        ))}
      </View>
      {isSheetOpen && (
        <DateSheet
          title={t('rooms.days.choose')}
          selectedDate={date}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectSheetDate}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: -spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  month: { flex: 1 },
  days: { flexDirection: 'row', gap: spacing.sm },
});
