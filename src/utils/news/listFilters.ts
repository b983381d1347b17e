import type { ListFilter } from '../../types/cache';
import type { NewsFilter, NewsItem } from '../../types/news';
import { compareDates, matchesValue } from '../listFilters/conditions';

export function createNewsFilter({ section, kind }: NewsFilter): ListFilter<NewsItem> {
  return {
    isListed: item =>
      (section === undefined || [section].flat().includes(item.section)) &&
      matchesValue(item.kind, kind),
    compareItems: (left, right) => compareDates(right.publishedAt, left.publishedAt),
  };
}
