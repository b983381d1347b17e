import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { BodyText } from './BodyText';
import { Card } from './Card';
import { DecorativeCircles } from './DecorativeCircles';
import { Icon } from './Icon';

type ReadingCardProps = {
  icon: LucideIcon;
  overline: string;
  title: string;
  caption: string;
  body: string;
};

/** A long text under a navy title block. */
export function ReadingCard({
  icon,
  overline,
  title,
  caption,
  body,
}: ReadingCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <DecorativeCircles />
        <View style={styles.overlineRow}>
          <Icon icon={icon} color="gold" size={16} />
          <AppText variant="overline" color="mutedOnPrimary" style={styles.overline}>
            {overline}
          </AppText>
        </View>
        <AppText selectable role="heading" variant="title" color="onPrimary">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedOnPrimary">
          {caption}
        </AppText>
      </View>
      <View style={styles.body}>
        <BodyText text={body} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.primary,
  },
  overlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overline: { flex: 1 },
  body: { padding: spacing.lg, paddingBottom: spacing.xl },
}));
