import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUEST_TYPE_APPEARANCE } from '../../config/requestTypes';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { RequestContent } from '../../types/requests';
import { describeRequest } from '../../utils/requests/requests';
import { AppText, IconTile } from '../common';

type RequestSummaryProps = {
  content: RequestContent;
  /** Replaces the result of `describeRequest`. */
  description?: string;
  badge: ReactNode;
};

/** The badge shares the title's line, so that the description has the card's full width. */
export function RequestSummary({
  content,
  description,
  badge,
}: RequestSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <View style={styles.row}>
      <IconTile {...REQUEST_TYPE_APPEARANCE[content.type]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle">{t(`requests.types.${content.type}`)}</AppText>
          {badge}
        </View>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {description ?? describeRequest(content, calendar)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
