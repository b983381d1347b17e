import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../config/theme';
import { AppText } from './AppText';

// Below this width for the text, the trailing content moves to its own line.
const TEXT_MIN_WIDTH = 96;

type ListRowProps = {
  title: string;
  titleVariant?: 'cardTitle' | 'label';
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ListRow({
  title,
  titleVariant = 'cardTitle',
  titleColor,
  subtitle,
  leading,
  trailing,
}: ListRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="mutedText">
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
  text: { flexGrow: 1, flexShrink: 1, flexBasis: TEXT_MIN_WIDTH, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xs },
});
