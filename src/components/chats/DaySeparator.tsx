import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { getDayTitle } from '../../utils/dayTitle';
import { AppText } from '../common';

export function DaySeparator({ timestamp }: { timestamp: string }): React.JSX.Element {
  const calendar = useCalendar();
  return (
    <AppText
      role="heading"
      variant="captionMedium"
      color="mutedText"
      align="center"
      style={styles.title}
    >
      {getDayTitle(calendar, timestamp)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
