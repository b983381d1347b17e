import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useArticles,
  useArticleTopics,
  useRefreshArticles,
} from '../../hooks/articles/useArticles';
import { useSearchText } from '../../hooks/common/useSearchText';
import type { Tone } from '../../types/theme';
import { ChipGroup, EmptyState, SearchableList } from '../common';
import { ArticleCard } from './ArticleCard';

const TOPIC_TONES: Tone[] = ['info', 'success', 'office', 'warning'];

/** Gives adjacent topics different tones. */
function getTopicTone(topic: string, topics: string[]): Tone {
  return TOPIC_TONES[topics.indexOf(topic) % TOPIC_TONES.length] ?? 'info';
}

type ArticleListProps = {
  /** Shown under the search box while nothing is searched for. */
  header?: ReactNode;
  emptyMessage: string;
};

/** Articles by topic. A search covers every topic, whichever is selected. */
export function ArticleList({ header, emptyMessage }: ArticleListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchText = useSearchText();
  const { search } = searchText;
  const topics = useArticleTopics();
  const [requestedTopic, setRequestedTopic] = useState<string>();
  // A topic ceases to exist with its last article.
  const selectedTopic = topics.find(topic => topic === requestedTopic);
  const articlesQuery = useArticles(search ? { search } : { topic: selectedTopic });
  const refreshArticles = useRefreshArticles();

  return (
    <SearchableList
      query={articlesQuery}
      onRefresh={refreshArticles}
      searchText={searchText}
      searchPlaceholder={t('articles.search')}
      header={
        !search && (
          <>
            {header}
            {topics.length > 1 && (
              <ChipGroup
                label={t('articles.topics')}
                options={[
                  { value: undefined, label: t('common.all') },
                  ...topics.map(topic => ({ value: topic, label: topic })),
                ]}
                value={selectedTopic}
                onChange={setRequestedTopic}
              />
            )}
          </>
        )
      }
      getGroupTitle={search ? undefined : article => article.topic}
      renderItem={article => (
        <ArticleCard
          article={article}
          tone={getTopicTone(article.topic, topics)}
          showsTopic={search !== undefined}
          onPress={() => navigation.navigate('ArticleDetail', { articleId: article.id })}
        />
      )}
      emptyState={
        <EmptyState icon={BookOpen} title={t('articles.emptyTitle')} message={emptyMessage} />
      }
    />
  );
}
