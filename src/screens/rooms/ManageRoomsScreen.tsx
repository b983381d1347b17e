import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, ScreenHeader, ScreenLayout, UnavailableScreen } from '../../components/common';
import { RoomList } from '../../components/rooms/RoomList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { isManager, isStaff } from '../../utils/memberships/memberships';

export function ManageRoomsScreen({ navigation }: ScreenProps<'ManageRooms'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canEdit = isManager(user, 'office');

  if (!isStaff(user, 'office')) {
    return <UnavailableScreen title={t('rooms.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('rooms.title')} subtitle={t('rooms.staffHint')} />}
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('rooms.new')}
            onPress={() => navigation.navigate('NewRoom')}
          />
        )
      }
      isScrollable={false}
    >
      <RoomList
        emptyMessage={t(canEdit ? 'rooms.managerEmptyMessage' : 'rooms.emptyMessage')}
        onSelect={roomId => navigation.navigate('RoomBookings', { roomId })}
      />
    </ScreenLayout>
  );
}
