import { listNotifications } from '../src/services/notifications/notificationService';
import { showStatus } from './demoUsers';
import { pushService } from './platform/pushService';

const SCRIPT_MESSAGE_COUNT = 3;

/** The script is the user's own latest notifications, so that each alert opens a real record. */
async function playPushScript(): Promise<void> {
  const { items } = await listNotifications({ limit: SCRIPT_MESSAGE_COUNT });
  showStatus(items.length === 0 ? 'This user has no notifications to replay.' : '');
  pushService.playScript(items.reverse().map(alert => ({ topics: [], alerts: [alert] })));
}

export function enablePushScriptButton(): void {
  document.getElementById('play-push-script')?.addEventListener('click', () => {
    playPushScript().catch(error => showStatus(String(error)));
  });
}
