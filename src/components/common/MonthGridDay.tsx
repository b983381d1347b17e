import { View } from 'react-native';
import { createThemedStyles, opacity, radius } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { joinDetails } from '../../utils/text';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_TEXT_SCALE = 1.5;

type MonthGridDayProps = {
  date: string;
  description?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function MonthGridDay({
  date,
  description,
  isSelected,
  isDisabled,
  onPress,
}: MonthGridDayProps): React.JSX.Element {
  const styles = useStyles();
  const calendar = useCalendar();

  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(calendar.formatDate(date), description)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabledTarget]}
    >
      <View
        style={[
          styles.day,
          date === calendar.getToday() && styles.today,
          isSelected && styles.selectedDay,
        ]}
      >
        <AppText
          variant={isDisabled ? 'body' : 'label'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {calendar.parseDate(date).date()}
        </AppText>
        {description !== undefined && (
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  disabledTarget: { opacity: opacity.disabled },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.infoBackground },
  selectedDay: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.link,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
