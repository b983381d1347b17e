import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { VisitorList } from '../../components/requests/gate/VisitorList';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ScreenProps } from '../../types/navigation';
import { canCheckPasses } from '../../utils/requests/requests';
import { joinDetails } from '../../utils/text';

export function PassCheckScreen({ route }: ScreenProps<'PassCheck'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const calendar = useCalendar();
  const section = route.params?.section;
  const title = t('staff.tools.PassCheck.title');

  if (!canCheckPasses(user)) {
    return <UnavailableScreen title={title} />;
  }
  const today = calendar.formatDay(calendar.getToday());
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(section && t(`sections.${section}`), today)}
        />
      }
      isScrollable={false}
    >
      <VisitorList section={section} />
    </ScreenLayout>
  );
}
