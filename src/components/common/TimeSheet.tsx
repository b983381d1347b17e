import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Overline } from './Overline';
import { SlotGrid } from './SlotGrid';

const MINUTE_STEP = 5;
const COLUMN_COUNT = 6;

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(60 / MINUTE_STEP, MINUTE_STEP);

type TimeSheetProps = {
  title: string;
  /** HH:mm */
  initialTime: string;
  onSelect: (time: string) => void;
  onDismiss: () => void;
};

/** Picks a time of day. It is visible while it is mounted. */
export function TimeSheet({
  title,
  initialTime,
  onSelect,
  onDismiss,
}: TimeSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);
  const [hour, minute] = time.split(':');

  return (
    <BottomSheet
      isVisible
      title={title}
      footer={<Button label={t('common.setTime', { time })} onPress={() => onSelect(time)} />}
      onDismiss={onDismiss}
    >
      <Overline>{t('common.hour')}</Overline>
      <SlotGrid
        label={t('common.hour')}
        columnCount={COLUMN_COUNT}
        slots={HOURS.map(value => ({ value, label: value, isSelected: value === hour }))}
        onPress={({ value }) => setTime(`${value}:${minute}`)}
      />
      <Overline>{t('common.minutes')}</Overline>
      <SlotGrid
        label={t('common.minutes')}
        columnCount={COLUMN_COUNT}
        slots={MINUTES.map(value => ({ value, label: `:${value}`, isSelected: value === minute }))}
        onPress={({ value }) => setTime(`${hour}:${value}`)}
      />
    </BottomSheet>
  );
}
