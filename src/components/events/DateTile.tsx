import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Tone } from '../../types/theme';
import { AppText } from '../common';

const MAX_TEXT_SCALE = 1.3;

type DateTileProps = { date: string; tone: Tone };

export function DateTile({ date, tone }: DateTileProps): React.JSX.Element {
  const colors = useColors();
  const calendar = useCalendar();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Background`] }]}>
      <AppText variant="overline" color={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {calendar.formatShortMonth(date)}
      </AppText>
      <AppText variant="title" color={tone} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {calendar.parseDate(date).date()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
});
