import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import type { Section } from '../../types/api';
import { SectionCalendarLink } from '../events/SectionCalendarLink';
import { MeetingRoomsLink } from '../rooms/MeetingRoomsLink';
import { OwnRequestList } from './OwnRequestList';
import { RequestTypeMenu } from './RequestTypeMenu';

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
