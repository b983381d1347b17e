import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { NewsItem } from '../../types/news';
import { describeSource, formatAge } from '../../utils/news/news';
import { joinDetails } from '../../utils/text';
import { AppText, Card, Divider, Icon, ListRow, Touchable } from '../common';

type LatestNewsProps = {
  items: NewsItem[];
  onSelect: (newsItemId: string) => void;
  onSeeAll: () => void;
};

export function LatestNews({
  items,
  onSelect,
  onSeeAll,
}: LatestNewsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('home.latestNews')}
        </AppText>
        <Touchable aria-label={t('home.seeAllNews')} onPress={() => onSeeAll()} style={styles.link}>
          <AppText variant="label" color="link">
            {t('home.seeAll')}
          </AppText>
        </Touchable>
      </View>
      <Card style={styles.card}>
        {items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => onSelect(item.id)} style={styles.item}>
              <ListRow
                isClamped
                title={item.title}
                subtitle={joinDetails(describeSource(item), formatAge(item.publishedAt, calendar))}
                trailing={<Icon icon={ChevronRight} color="mutedText" size={18} />}
              />
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the link's touch target, so that the spacing matches other headings.
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  title: { flex: 1 },
  link: { justifyContent: 'center', paddingLeft: spacing.lg },
  card: { gap: 0, paddingVertical: 2 },
  item: { paddingVertical: spacing.md },
});
