import type { UseQueryResult } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { SeriesPreview } from '../../types/rooms';
import { DAYS_PER_WEEK } from '../../utils/dates';
import { formatDateList } from '../../utils/rooms/bookings';
import {
  Banner,
  BottomSheet,
  Card,
  OptionRow,
  PickerBox,
  QueryFallback,
  SwitchRow,
} from '../common';

const DEFAULT_WEEK_COUNT = 4;
const PREVIEW_BLOCK_HEIGHTS = [42];

type RepeatCardProps = {
  firstDate: string;
  /** 1 while the booking does not repeat. */
  weekCount: number;
  maxWeekCount: number;
  previewQuery: UseQueryResult<SeriesPreview>;
  onChange: (weekCount: number) => void;
};

export function RepeatCard({
  firstDate,
  weekCount,
  maxWeekCount,
  previewQuery,
  onChange,
}: RepeatCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isChoosing, setIsChoosing] = useState(false);
  const weekCountOptions = Array.from({ length: maxWeekCount - 1 }, (_, index) => index + 2);

  function describeWeekCount(count: number): string {
    const lastDate = calendar.addDays(firstDate, (count - 1) * DAYS_PER_WEEK);
    return t('rooms.repeat.option', { count, date: calendar.formatShortDate(lastDate) });
  }

  function selectWeekCount(count: number): void {
    setIsChoosing(false);
    onChange(count);
  }

  function renderPreview(): ReactNode {
    if (!previewQuery.data) {
      return <QueryFallback query={previewQuery} blockHeights={PREVIEW_BLOCK_HEIGHTS} />;
    }
    const { freeDates, conflictingDates } = previewQuery.data;
    return conflictingDates.length === 0 ? (
      <Banner icon={CircleCheck} tone="success" message={t('rooms.repeat.allFree')} />
    ) : (
      <Banner
        icon={CalendarX}
        tone="warning"
        title={t('rooms.repeat.conflicts', { dates: formatDateList(conflictingDates, calendar) })}
        message={t('rooms.repeat.others', { count: freeDates.length })}
      />
    );
  }

  return (
    <Card style={[styles.card, weekCount === 1 && styles.collapsedCard]}>
      <SwitchRow
        title={t('rooms.repeat.title')}
        isOn={weekCount > 1}
        onChange={isOn => onChange(isOn ? DEFAULT_WEEK_COUNT : 1)}
      />
      {weekCount > 1 && (
        <>
          <PickerBox
            label={t('rooms.repeat.length')}
            valueText={describeWeekCount(weekCount)}
            onPress={() => setIsChoosing(true)}
          />
          {renderPreview()}
        </>
      )}
      {isChoosing && (
        <BottomSheet
          isVisible
          title={t('rooms.repeat.length')}
          onDismiss={() => setIsChoosing(false)}
        >
          <View role="radiogroup" aria-label={t('rooms.repeat.length')}>
            {weekCountOptions.map(count => (
              <OptionRow
                key={count}
                role="radio"
                title={describeWeekCount(count)}
                isSelected={count === weekCount}
                onPress={() => selectWeekCount(count)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  collapsedCard: { paddingBottom: spacing.xs },
});
