import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { AppText } from './AppText';
import { DecorativeCircles } from './DecorativeCircles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CardAction = { label: string; onPress: () => void };

type SummaryCardProps = PropsWithChildren<{
  title: string;
  caption: string;
  action?: CardAction;
  /** A secondary action beside the title. */
  link?: CardAction;
  /** Lines about other amounts than the main figure, under a divider. */
  notes?: string[];
}>;

/** The navy card at the top of a screen. `children` is its main figure. */
export function SummaryCard({
  title,
  caption,
  action,
  link,
  notes = [],
  children,
}: SummaryCardProps): React.JSX.Element {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <DecorativeCircles />
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="mutedOnPrimary" style={styles.title}>
          {title}
        </AppText>
        {link && (
          <Touchable
            onPress={() => link.onPress()}
            style={[styles.link, !isLargeText && styles.inlineLink]}
          >
            <AppText variant="captionStrong" color="onPrimary">
              {link.label}
            </AppText>
            <Icon icon={ChevronRight} color="onPrimary" size={16} />
          </Touchable>
        )}
      </View>
      {children}
      <View style={styles.footer}>
        <AppText variant="caption" color="mutedOnPrimary" style={styles.caption}>
          {caption}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.actionTarget}>
            <View style={styles.action}>
              <AppText variant="captionStrong" color="onPrimary">
                {action.label}
              </AppText>
              <Icon icon={ChevronRight} color="onPrimary" size={16} />
            </View>
          </Touchable>
        )}
      </View>
      {notes.length > 0 && (
        <View style={styles.notes}>
          <View style={styles.divider} />
          {notes.map(note => (
            <AppText key={note} variant="caption" color="mutedOnPrimary">
              {note}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 2,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    zIndex: 1,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // The touch target extends beyond the title's line, so that the link adds no height.
  inlineLink: { marginVertical: -spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
  notes: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: -spacing.xs },
  divider: { height: 1, opacity: 0.25, backgroundColor: colors.mutedOnPrimary },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  actionTarget: { justifyContent: 'center', marginVertical: -spacing.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 9,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
