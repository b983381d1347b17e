import { useTranslation } from 'react-i18next';
import { Overline, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { RoomList } from '../../components/rooms/RoomList';
import { RoomShortcuts } from '../../components/rooms/RoomShortcuts';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { hasRole } from '../../utils/memberships/memberships';

export function RoomsScreen({ navigation }: ScreenProps<'Rooms'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (!hasRole(user, 'office', 'member')) {
    return <UnavailableScreen title={t('rooms.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('rooms.title')} subtitle={t('sections.office')} />}
      isScrollable={false}
    >
      <RoomList
        header={
          <>
            <RoomShortcuts />
            <Overline>{t('rooms.choose')}</Overline>
          </>
        }
        emptyMessage={t('rooms.emptyMessage')}
        onSelect={roomId => navigation.navigate('BookRoom', { roomId })}
      />
    </ScreenLayout>
  );
}
