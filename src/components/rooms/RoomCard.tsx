import Presentation from 'lucide-react-native/icons/presentation';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '../../types/rooms';
import { Badge, Card, IconTile, ListRow } from '../common';

type RoomCardProps = PropsWithChildren<{ room: Room; onPress?: () => void }>;

export function RoomCard({ room, onPress, children }: RoomCardProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped={onPress !== undefined}
        leading={<IconTile icon={Presentation} tone="office" />}
        title={room.name}
        subtitle={t('rooms.openingHours', { openFrom: room.openFrom, openTo: room.openTo })}
        trailing={<Badge label={t('rooms.seats', { count: room.capacity })} tone="office" />}
      />
      {children}
    </Card>
  );
}
