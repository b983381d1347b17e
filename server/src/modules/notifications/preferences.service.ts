import type { Dependencies } from '../../dependencies.js';
import {
  notificationCategorySchema,
  type NotificationCategory,
  type Preference,
  type UpdatePreferenceBody,
} from './notifications.schemas.js';
import {
  listPreferenceRows,
  upsertPreference,
  type PreferenceRow,
} from './preferences.repository.js';
import type { PushService } from './push.service.js';

function toPreference(category: NotificationCategory, row: PreferenceRow | undefined): Preference {
  return {
    category,
    isAlertEnabled: row?.isAlertEnabled ?? true,
    isEmailEnabled: row?.isEmailEnabled ?? true,
  };
}

export class NotificationPreferenceService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  async listPreferences(userId: string): Promise<Preference[]> {
    const rows = await listPreferenceRows(this.dependencies.db, userId);
    const rowsByCategory = new Map(rows.map(row => [row.category, row]));
    return notificationCategorySchema.options.map(category =>
      toPreference(category, rowsByCategory.get(category)),
    );
  }

  async updatePreference(
    userId: string,
    category: NotificationCategory,
    body: UpdatePreferenceBody,
  ): Promise<Preference> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const row = await upsertPreference(transaction, { ...body, userId, category });
      await this.pushService.publishChange(transaction, {
        userIds: [userId],
        topic: 'notificationPreferences',
      });
      return toPreference(category, row);
    });
  }
}
