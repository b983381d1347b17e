import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { NewsKind } from '../../types/news';

/** In display order. */
export const NEWS_KINDS: NewsKind[] = ['news', 'announcement'];

export const NEWS_KIND_ICONS: Record<NewsKind, LucideIcon> = {
  news: Newspaper,
  announcement: Megaphone,
};
