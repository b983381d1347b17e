import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { getMonth } from '../../../utils/dates';
import { AppText, BottomSheet, IconButton, OptionRow } from '../../common';

const MONTH_COUNT = 24;

type PeriodPickerProps = {
  /** Undefined means all time. */
  month: string | undefined;
  /** False lists only months. */
  offersAllTime?: boolean;
  onChange: (month: string | undefined) => void;
};

/** A header button that opens the list of months. */
export function PeriodPicker({
  month,
  offersAllTime = true,
  onChange,
}: PeriodPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isOpen, setIsOpen] = useState(false);

  function renderOption(option: string | undefined): React.JSX.Element {
    return (
      <OptionRow
        key={option}
        role="radio"
        title={option ? calendar.formatMonth(option) : t('billing.allTime')}
        isSelected={option === month}
        onPress={() => {
          setIsOpen(false);
          onChange(option);
        }}
      />
    );
  }

  return (
    <>
      <IconButton
        icon={Calendar}
        label={t('billing.changePeriod')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet isVisible title={t('billing.period')} onDismiss={() => setIsOpen(false)}>
          {offersAllTime && <AppText color="mutedText">{t('billing.periodHint')}</AppText>}
          <View role="radiogroup" aria-label={t('billing.period')}>
            {offersAllTime && renderOption(undefined)}
            {Array.from({ length: MONTH_COUNT }, (_, index) =>
              renderOption(calendar.addMonths(getMonth(calendar.getToday()), -index)),
            )}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
