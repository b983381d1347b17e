import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

/** Notifee parses the title and the body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Creates the Android `channel` if it is missing, and returns a notification for it. */
export async function prepareNotification(
  channel: AndroidChannel,
  { id, title, body }: { id: string; title: string; body: string },
): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}
