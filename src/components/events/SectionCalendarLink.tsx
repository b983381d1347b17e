import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Section } from '../../types/api';
import { MenuCard } from '../common';

type SectionCalendarLinkProps = { section: Section };

export function SectionCalendarLink({ section }: SectionCalendarLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuCard
      items={[
        {
          icon: CalendarDays,
          tone: SECTION_APPEARANCE[section].tone,
          title: t('events.calendar'),
          subtitle: t('events.calendarHint'),
          onPress: () => navigation.navigate('SectionEvents', { section }),
        },
      ]}
    />
  );
}
