import type { Article, ArticleFilter } from '../../types/articles';
import type { ListFilter } from '../../types/cache';
import { compareNames, matchesValue } from '../listFilters/conditions';
import { matchesSearch } from '../listFilters/search';

export function createArticleFilter({ topic, search }: ArticleFilter): ListFilter<Article> {
  const getRank = ({ title }: Article): number => (matchesSearch([title], search) ? 0 : 1);
  return {
    isListed: article =>
      matchesValue(article.topic, topic) &&
      matchesSearch([article.topic, article.title, article.body], search),
    compareItems: (left, right) =>
      getRank(left) - getRank(right) ||
      compareNames(left.topic, right.topic) ||
      compareNames(left.title, right.title),
  };
}
