import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminder, useRemoveReminder } from '../../hooks/events/useReminders';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import type { CalendarEvent } from '../../types/events';
import { showToast } from '../../utils/toasts';
import { Button, IconTile, ListRow } from '../common';
import { PermissionDeniedNotice } from './PermissionDeniedNotice';
import { ReminderSheet } from './ReminderSheet';

type ReminderActionsProps = { event: CalendarEvent };

export function ReminderActions({ event }: ReminderActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const reminder = useReminder(event.id);
  const removeReminder = useRemoveReminder(event.id);
  const isPermissionDenied = useNotificationPermission() === 'denied';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function handleRemove(): void {
    removeReminder.mutate(undefined, {
      onSuccess: () => showToast(t('events.reminder.removed')),
      onError: () => showToast(t('events.reminder.failed'), 'danger'),
    });
  }

  return (
    <>
      {reminder && isPermissionDenied && <PermissionDeniedNotice />}
      {reminder && !isPermissionDenied && (
        <ListRow
          leading={<IconTile icon={BellRing} tone="success" />}
          title={t('events.reminder.isSet')}
          subtitle={t(`events.reminder.leadTimes.${reminder.leadTime}`)}
          trailing={
            <Button variant="text" label={t('events.reminder.change')} onPress={openSheet} />
          }
        />
      )}
      {reminder ? (
        <Button variant="secondary" label={t('events.reminder.remove')} onPress={handleRemove} />
      ) : (
        <Button icon={BellPlus} label={t('events.reminder.add')} onPress={openSheet} />
      )}
      {isSheetOpen && <ReminderSheet event={event} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
