import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshRooms, useRooms } from '../../hooks/rooms/useRooms';
import { EmptyState, PagedList } from '../common';
import { NextFreeTime } from './NextFreeTime';
import { RoomCard } from './RoomCard';

type RoomListProps = {
  header?: ReactNode;
  emptyMessage: string;
  onSelect: (roomId: string) => void;
};

export function RoomList({ header, emptyMessage, onSelect }: RoomListProps): React.JSX.Element {
  const { t } = useTranslation();
  const roomsQuery = useRooms();
  const refreshRooms = useRefreshRooms();
  return (
    <PagedList
      query={roomsQuery}
      header={header}
      renderItem={room => (
        <RoomCard room={room} onPress={() => onSelect(room.id)}>
          <NextFreeTime range={room.nextFreeRange} />
        </RoomCard>
      )}
      emptyState={
        <EmptyState
          icon={Presentation}
          tone="office"
          title={t('rooms.emptyTitle')}
          message={emptyMessage}
        />
      }
      onRefresh={refreshRooms}
    />
  );
}
