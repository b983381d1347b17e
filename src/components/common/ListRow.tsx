import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type ColorName } from '../../config/theme';
import { useClampedLineCount } from '../../hooks/common/useClampedLineCount';
import { AppText } from './AppText';

// The trailing content moves to its own line when it leaves the text less than a width in this range.
const TEXT_WIDTH_RANGE = { min: 96, max: 168 };
// Half a character's average width, so that a title fits in two lines.
const WIDTH_PER_TITLE_CHARACTER = 4;

function getRequiredTextWidth(title: string, fontScale: number): number {
  const width = Math.max(TEXT_WIDTH_RANGE.min, title.length * WIDTH_PER_TITLE_CHARACTER);
  return Math.min(width * fontScale, TEXT_WIDTH_RANGE.max);
}

type ListRowProps = {
  title: string;
  titleVariant?: 'cardTitle' | 'label';
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Truncates a long title and subtitle. Use it when another screen shows the whole text. */
  isClamped?: boolean;
};

export function ListRow({
  title,
  titleVariant = 'cardTitle',
  titleColor,
  subtitle,
  leading,
  trailing,
  isClamped = false,
}: ListRowProps): React.JSX.Element {
  const { fontScale } = useWindowDimensions();
  const clampedLineCount = useClampedLineCount();
  const numberOfLines = isClamped ? clampedLineCount : undefined;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: getRequiredTextWidth(title, fontScale) }]}>
          <AppText variant={titleVariant} color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="mutedText" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
});
