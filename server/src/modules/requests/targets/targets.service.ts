import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { getLocalInstant, getMonthDays } from '../../../common/dates.js';
import type { Section } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { REQUEST_CATALOG } from '../creation/requestCatalog.js';
import { assertTypeOffered } from '../creation/requestRules.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { lockRequests } from '../records/requests.repository.js';
import { OPEN_STATUSES } from '../records/requests.schemas.js';
import {
  applyTarget,
  countRequestsByType,
  getTargetMinutes,
  upsertTarget,
} from './targets.repository.js';
import type { SectionTarget, Statistics, StatisticsQuery, Target } from './targets.schemas.js';

export class TargetService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly eventService: RequestEventService,
  ) {}

  async listTargets(user: AuthenticatedUser, section: Section): Promise<Target[]> {
    assertManager(user, section);
    const targetMinutes = await getTargetMinutes(this.dependencies.db, section);
    return REQUEST_CATALOG.typesBySection[section]
      .filter(type => type !== 'cleaning')
      .map(type => ({ type, minutes: targetMinutes[type] }));
  }

  /** Fulfilled requests keep their due times, so the statistics of past months do not change. */
  async setTarget(user: AuthenticatedUser, target: SectionTarget): Promise<void> {
    const { section, type, minutes } = target;
    assertManager(user, section);
    assertTypeOffered(target);
    await this.dependencies.db.transaction().execute(async transaction => {
      await upsertTarget(transaction, target);
      const requestIds = await lockRequests(transaction, { section, type }, OPEN_STATUSES);
      await applyTarget(transaction, requestIds, minutes);
      await this.eventService.publishTeamChange(transaction, section);
    });
  }

  async getStatistics(
    user: AuthenticatedUser,
    { section, month }: StatisticsQuery,
  ): Promise<Statistics> {
    assertManager(user, section);
    const { db, config } = this.dependencies;
    const { firstDate, lastDate } = getMonthDays(month);
    const types = await countRequestsByType(db, section, {
      start: getLocalInstant(firstDate, '00:00', config.TIME_ZONE),
      end: getLocalInstant(lastDate, '24:00', config.TIME_ZONE),
    });
    return {
      receivedCount: types.reduce((sum, row) => sum + row.receivedCount, 0),
      fulfilledCount: types.reduce((sum, row) => sum + row.fulfilledCount, 0),
      onTimeCount: types.reduce((sum, row) => sum + row.onTimeCount, 0),
      types,
    };
  }
}
