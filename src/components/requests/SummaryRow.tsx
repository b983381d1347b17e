import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REQUEST_TYPE_APPEARANCE } from '../../config/requestTypes';
import { spacing } from '../../config/theme';
import type { RequestType } from '../../types/requests';
import { AppText, IconTile } from '../common';

type SummaryRowProps = { type: RequestType; title: string; description: string; badge: ReactNode };

/** The badge shares the title's line, so that the description has the card's full width. */
export function SummaryRow({
  type,
  title,
  description,
  badge,
}: SummaryRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <IconTile {...REQUEST_TYPE_APPEARANCE[type]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
