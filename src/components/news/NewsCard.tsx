import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { NewsItem } from '../../types/news';
import { getExcerpt } from '../../utils/bodyText';
import { describeSource, formatAge } from '../../utils/news/news';
import { joinDetails } from '../../utils/text';
import { AppText, Badge, Card, IconTile } from '../common';

type NewsCardProps = {
  item: NewsItem;
  onPress: () => void;
};

export function NewsCard({ item, onPress }: NewsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { section, kind, title, body, publishedAt } = item;

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.source}>
          <IconTile {...SECTION_APPEARANCE[section]} size="small" />
          <AppText variant="caption" color="mutedText" style={styles.sourceText}>
            {joinDetails(describeSource(item), formatAge(publishedAt, calendar))}
          </AppText>
        </View>
        {kind === 'announcement' && (
          <Badge label={t('news.kinds.announcement.title')} tone="warning" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        <AppText color="mutedText" numberOfLines={2}>
          {getExcerpt(body)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  source: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sourceText: { flexShrink: 1 },
  text: { gap: spacing.xs },
});
