import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import type { Article } from '../../types/articles';
import type { Tone } from '../../types/theme';
import { getExcerpt } from '../../utils/bodyText';
import { AppText, Card, Icon, IconTile } from '../common';

type ArticleCardProps = {
  article: Article;
  tone: Tone;
  /** True in a list that has no topic headings. */
  showsTopic: boolean;
  onPress: () => void;
};

export function ArticleCard({
  article,
  tone,
  showsTopic,
  onPress,
}: ArticleCardProps): React.JSX.Element {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={FileText} tone={tone} />
      <View style={styles.text}>
        {showsTopic && (
          <AppText variant="overline" color={tone} numberOfLines={1}>
            {article.topic}
          </AppText>
        )}
        <AppText variant="cardTitle" numberOfLines={3}>
          {article.title}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {getExcerpt(article.body)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="mutedText" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
