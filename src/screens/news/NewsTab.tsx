import { useState } from 'react';
import { MentorAnnouncementButton } from '../../components/news/MentorAnnouncementButton';
import { NewsKindFilter } from '../../components/news/NewsKindFilter';
import { NewsList } from '../../components/news/NewsList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { Section } from '../../types/api';
import type { NewsKind, NewsSection } from '../../types/news';
import { isMentor } from '../../utils/memberships/memberships';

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
  const user = useCurrentUser();
  const [kind, setKind] = useState<NewsKind>();
  return (
    <NewsList
      filter={{ section: FEED_SECTIONS[section], kind }}
      header={
        <>
          {section === 'school' && isMentor(user) && <MentorAnnouncementButton />}
          <NewsKindFilter value={kind} onChange={setKind} />
        </>
      }
    />
  );
}
