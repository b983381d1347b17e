import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { SectionCalendarLink } from '../../components/events/SectionCalendarLink';
import { OwnRequestList } from '../../components/requests/OwnRequestList';
import { RequestTypeMenu } from '../../components/requests/RequestTypeMenu';
import { MeetingRoomsLink } from '../../components/rooms/MeetingRoomsLink';
import type { Section } from '../../types/api';

type ServicesTabProps = { section: Section };

export function ServicesTab({ section }: ServicesTabProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <OwnRequestList
      filter={{ section }}
      header={
        <>
          {section === 'office' && <MeetingRoomsLink />}
          <RequestTypeMenu section={section} />
          {section === 'office' && <SectionCalendarLink section={section} />}
        </>
      }
      title={t('requestForms.services.recent')}
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t('requestForms.list.empty.all.title')}
          message={t('requestForms.services.emptyMessage')}
        />
      }
    />
  );
}
