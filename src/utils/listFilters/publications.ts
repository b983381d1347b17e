import type { Article, ArticleFilter } from '../../types/articles';
import type { ListFilter } from '../../types/cache';
import type { CalendarEvent, EventFilter } from '../../types/events';
import type { NewsFilter, NewsItem } from '../../types/news';
import { compareDates, compareNames, matchesValue } from './conditions';
import { matchesSearch } from './search';

export function createNewsFilter({ section, kind }: NewsFilter): ListFilter<NewsItem> {
  return {
    isListed: item =>
      (section === undefined || [section].flat().includes(item.section)) &&
      matchesValue(item.kind, kind),
    compareItems: (left, right) => compareDates(right.publishedAt, left.publishedAt),
  };
}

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

/** Without `from`, it lists the events that have not ended. */
export function createEventFilter({ section, from, to }: EventFilter): ListFilter<CalendarEvent> {
  return {
    isListed: event =>
      matchesValue(event.section, section) &&
      Date.parse(event.end) > (from ? Date.parse(from) : Date.now()) &&
      (to === undefined || Date.parse(event.start) < Date.parse(to)),
    compareItems: (left, right) => compareDates(left.start, right.start),
  };
}
