import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { showAlerts } from '../../services/notifications/alerts';
import { useOpenThreadStore } from '../../stores/openThreadStore';
import type { PushMessage } from '../../types/notifications';
import { refreshTopics } from '../common/useRefresh';
import { HOME_TOPIC } from '../home/useHome';
import { useOpenNotification } from './useNotifications';

/** Refetches what each message names, and shows its alerts, except those about the open record. */
export function usePushMessages(openRecordId: string | undefined): void {
  const { pushService, localNotifications } = usePlatform();
  const queryClient = useQueryClient();

  const handleMessage = useEffectEvent(({ topics, alerts }: PushMessage) => {
    const openIds = [openRecordId, useOpenThreadStore.getState().threadId];
    const unseenAlerts = alerts.filter(alert => !openIds.includes(alert.refId));
    void refreshTopics(queryClient, [HOME_TOPIC, ...topics]);
    void showAlerts(localNotifications, unseenAlerts);
  });

  useEffect(() => pushService.onMessage(message => handleMessage(message)), [pushService]);
  useEffect(() => pushService.register(), [pushService]);
}

/** Opens the record of a local notification that the user presses. */
export function useAlertPresses(): void {
  const { localNotifications } = usePlatform();
  const handlePress = useEffectEvent(useOpenNotification());

  useEffect(() => localNotifications.subscribe(link => handlePress(link)), [localNotifications]);
}
