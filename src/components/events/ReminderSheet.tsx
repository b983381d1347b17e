import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import {
  useIsReminderLimitReached,
  useReminder,
  useSetReminder,
} from '../../hooks/events/useReminders';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import type { CalendarEvent, LeadTime } from '../../types/events';
import { formatTriggerTime, listAvailableLeadTimes } from '../../utils/events/reminders';
import { Banner, BottomSheet, OptionRow } from '../common';
import { PermissionDeniedNotice } from './PermissionDeniedNotice';

type ReminderSheetProps = { event: CalendarEvent; onDismiss: () => void };

/** Sets a reminder. It is visible while it is mounted. */
export function ReminderSheet({ event, onDismiss }: ReminderSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible title={t('events.reminder.sheetTitle')} onDismiss={onDismiss}>
      <LeadTimeOptions event={event} onDismiss={onDismiss} />
    </BottomSheet>
  );
}

function LeadTimeOptions({ event, onDismiss }: ReminderSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const limit = useServerConfig().limits.eventReminderMaxCount;
  const permissionStatus = useNotificationPermission();
  const isLimitReached = useIsReminderLimitReached();
  const reminder = useReminder(event.id);
  const setReminder = useSetReminder(event);
  const leadTimes = listAvailableLeadTimes(event.start);

  function selectLeadTime(leadTime: LeadTime): void {
    setReminder.mutate(leadTime, {
      onSuccess: result => {
        if (result === 'scheduled') {
          onDismiss();
        }
      },
    });
  }

  if (permissionStatus === 'denied') {
    return <PermissionDeniedNotice />;
  }
  if (leadTimes.length === 0) {
    return <Banner icon={Info} tone="neutral" message={t('events.reminder.started')} />;
  }
  if (isLimitReached && !reminder) {
    return (
      <Banner icon={Info} tone="warning" message={t('events.reminder.limitReached', { limit })} />
    );
  }
  return (
    <View>
      {setReminder.isError && (
        <Banner icon={CircleAlert} tone="danger" message={t('events.reminder.failed')} />
      )}
      {leadTimes.map(leadTime => (
        <OptionRow
          key={leadTime}
          role="radio"
          title={t(`events.reminder.leadTimes.${leadTime}`)}
          subtitle={formatTriggerTime(event.start, leadTime, calendar)}
          isSelected={leadTime === reminder?.leadTime}
          onPress={() => selectLeadTime(leadTime)}
        />
      ))}
    </View>
  );
}
