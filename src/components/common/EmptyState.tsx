import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

type EmptyStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 320, gap: spacing.xs },
});
