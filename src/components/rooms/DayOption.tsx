import { useTranslation } from 'react-i18next';
import { createThemedStyles, opacity, radius, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { AppText, Touchable } from '../common';

type DayOptionProps = {
  date: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function DayOption({
  date,
  isSelected,
  isDisabled,
  onPress,
}: DayOptionProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const calendar = useCalendar();
  const color = isSelected ? 'onPrimary' : 'mutedText';
  const dayName =
    date === calendar.getToday() ? t('rooms.days.today') : calendar.formatWeekday(date);

  return (
    <Touchable
      role="radio"
      aria-label={`${dayName} ${calendar.formatShortDate(date)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.day, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
    >
      <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {dayName}
      </AppText>
      <AppText variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {calendar.parseDate(date).date()}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledDay: { opacity: opacity.disabled },
}));
