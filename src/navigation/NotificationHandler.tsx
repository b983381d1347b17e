import type { Route } from '@react-navigation/native';
import { useMarkRecordRead } from '../hooks/notifications/useNotifications';
import { useAlertPresses, usePushMessages } from '../hooks/notifications/usePushMessages';

/** A route names its record in a parameter that ends with "Id", such as `invoiceId`. */
function findRecordId({ params = {} }: Route<string>): string | undefined {
  return Object.entries(params).find(([name]) => name.endsWith('Id'))?.[1];
}

type NotificationHandlerProps = { currentRoute: Route<string> };

/** Connects push messages and local notifications to the query cache and the navigator. */
export function NotificationHandler({ currentRoute }: NotificationHandlerProps): null {
  const openRecordId = findRecordId(currentRoute);
  usePushMessages(openRecordId);
  useMarkRecordRead(openRecordId);
  useAlertPresses();
  return null;
}
