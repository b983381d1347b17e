import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countConflictingBookings, useRemoveRoom } from '../../hooks/rooms/useRoomMutations';
import type { Room } from '../../types/rooms';
import { closeScreen } from '../../utils/navigation';
import { showErrorToast, showToast } from '../../utils/toasts';
import { ConfirmDialog } from '../common';

type RemoveRoomDialogProps = { room: Room; onDismiss: () => void };

/** Asks a second time, with their number, when the removal would cancel bookings. */
export function RemoveRoomDialog({ room, onDismiss }: RemoveRoomDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeRoom = useRemoveRoom(room.id);
  const [bookingCount, setBookingCount] = useState(0);
  const hasBookings = bookingCount > 0;

  async function confirmRemoval(): Promise<void> {
    try {
      await removeRoom.mutateAsync({ onConflict: hasBookings ? 'cancel_bookings' : 'refuse' });
      showToast(t('rooms.removed'));
      closeScreen(navigation);
    } catch (error) {
      const conflictCount = countConflictingBookings(error);
      if (conflictCount > 0) {
        setBookingCount(conflictCount);
        return;
      }
      showErrorToast(error);
    }
    onDismiss();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('rooms.removeDialog.title', { name: room.name })}
      message={
        hasBookings
          ? t('rooms.removeDialog.bookings', { count: bookingCount })
          : t('rooms.removeDialog.message')
      }
      confirmLabel={t(
        hasBookings ? 'rooms.removeDialog.confirmCancellation' : 'rooms.removeDialog.confirm',
      )}
      dismissLabel={t('rooms.removeDialog.dismiss')}
      isLoading={removeRoom.isPending}
      onConfirm={confirmRemoval}
      onDismiss={onDismiss}
    />
  );
}
