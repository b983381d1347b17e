import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { DecorativeCircles } from './DecorativeCircles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SummaryCardProps = PropsWithChildren<{
  title: string;
  caption: string;
  action?: { label: string; onPress: () => void };
}>;

/** The navy card at the top of a screen. `children` is its main figure. */
export function SummaryCard({
  title,
  caption,
  action,
  children,
}: SummaryCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <DecorativeCircles />
      <AppText role="heading" variant="overline" color="mutedOnPrimary">
        {title}
      </AppText>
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
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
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
