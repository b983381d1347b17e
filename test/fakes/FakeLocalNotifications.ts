import type {
  LocalNotification,
  LocalNotifications,
  NotificationLink,
} from '../../src/platform/types';
import { FakeEventSource } from './FakeEventSource';

/** `emit` presses a notification. */
export class FakeLocalNotifications
  extends FakeEventSource<NotificationLink>
  implements LocalNotifications
{
  isGranted = false;
  /** The result of the system prompt. */
  isPromptAccepted = true;
  promptCount = 0;
  areSystemSettingsOpen = false;
  initialPress: NotificationLink | null = null;
  shownNotifications: LocalNotification[] = [];

  async hasPermission() {
    return this.isGranted;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.isGranted = this.isPromptAccepted;
  }

  async openSystemSettings() {
    this.areSystemSettingsOpen = true;
  }

  async showNotification(notification: LocalNotification) {
    this.shownNotifications.push(notification);
  }

  async cancelAllNotifications() {
    this.shownNotifications = [];
  }

  subscribe(listener: (link: NotificationLink) => void) {
    if (this.initialPress) {
      listener(this.initialPress);
      this.initialPress = null;
    }
    return super.subscribe(listener);
  }
}
