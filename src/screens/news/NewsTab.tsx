import { useState } from 'react';
import { NewsKindFilter } from '../../components/news/NewsKindFilter';
import { NewsList } from '../../components/news/NewsList';
import type { Section } from '../../types/api';
import type { NewsKind, NewsSection } from '../../types/news';

/** The sections whose items each hub shows. */
const FEED_SECTIONS: Record<Section, NewsSection[]> = {
  school: ['school'],
  apartment: ['apartment', 'city'],
  office: ['office'],
  expert: ['city'],
  city: ['city'],
};

type NewsTabProps = { section: Section };

export function NewsTab({ section }: NewsTabProps): React.JSX.Element {
  const [kind, setKind] = useState<NewsKind>();
  return (
    <NewsList
      filter={{ section: FEED_SECTIONS[section], kind }}
      header={<NewsKindFilter value={kind} onChange={setKind} />}
    />
  );
}
