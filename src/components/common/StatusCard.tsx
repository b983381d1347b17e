import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';

type StatusCardProps = PropsWithChildren<{
  icon: LucideIcon;
  tone: Tone;
}>;

/** A centred card that states an outcome under a large icon. */
export function StatusCard({ icon, tone, children }: StatusCardProps): React.JSX.Element {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View aria-live="polite" style={styles.content}>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  content: { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
});
