import { isManager, type AuthenticatedUser } from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import type { Database } from '../../database/connection.js';
import { findSchedule, type ScheduleRow } from './schedules.repository.js';

/** Only a section's managers see its schedules. */
export async function getManagedSchedule(
  db: Database,
  user: AuthenticatedUser,
  scheduleId: string,
): Promise<ScheduleRow> {
  const row = await findSchedule(db, scheduleId);
  if (!row || !isManager(user, row.section)) {
    throw new NotFoundError('Billing schedule', scheduleId);
  }
  return row;
}
