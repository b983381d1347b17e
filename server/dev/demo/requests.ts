import type { AuthenticatedUser } from '../../src/common/access.js';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getLocalInstant,
  getToday,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/common/dates.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createModules, type Services } from '../../src/modules/index.js';
import { loadCaller } from '../callers.js';
import { FakeClock } from '../fakeClock.js';
import { uploadDemoPdf, uploadDemoPhoto } from './files.js';
import {
  listDemoScenarios,
  type DemoLogin,
  type DemoScenario,
  type DemoStep,
} from './requestScenarios.js';
import { DEMO_USERS } from './users.js';

const STEP_INTERVAL_MS = 4 * MINUTE_MS;

/** Runs scenarios through the real services, on a clock that is set to the past. */
class RequestSeeder {
  private readonly clock = new FakeClock();
  private readonly services: Services;

  constructor(private readonly dependencies: Dependencies) {
    this.services = createModules({ ...dependencies, clock: this.clock }).services;
  }

  async seedScenario({ login, picture, ageInHours, steps, ...body }: DemoScenario): Promise<void> {
    const author = await this.loadDemoCaller(login);
    const photo = picture && (await uploadDemoPhoto(this.dependencies, author.id, picture));

    this.clock.setTime(addMilliseconds(this.dependencies.clock.now(), -ageInHours * HOUR_MS));
    const { record } = await this.services.requestCreationService.createRequest(
      author,
      { ...body, photos: photo && [photo.id] },
      '127.0.0.1',
    );
    for (const step of steps) {
      this.clock.advanceTime(STEP_INTERVAL_MS);
      await this.applyStep(record.id, author, step);
    }
  }

  private loadDemoCaller(login: DemoLogin): Promise<AuthenticatedUser> {
    return loadCaller(this.dependencies.db, DEMO_USERS[login].id);
  }

  private async applyStep(id: string, author: AuthenticatedUser, step: DemoStep): Promise<unknown> {
    const { assigneeService, requestActionService } = this.services;
    const manager = await this.loadDemoCaller('manager');
    const executor = await this.loadDemoCaller('executor');
    switch (step.action) {
      case 'assign':
        return assigneeService.assignRequest(manager, id, executor.id);
      case 'share_position':
        return assigneeService.setPosition(executor, id, step.position);
      case 'comment':
        return requestActionService.addComment(await this.loadDemoCaller(step.login), id, {
          text: step.text,
        });
      case 'attach': {
        const pdf = await uploadDemoPdf(this.dependencies, manager.id, step.document);
        return requestActionService.addAttachment(manager, id, pdf.id);
      }
      case 'revoke_pass':
        return requestActionService.revokePass(manager, id);
      case 'reject':
        return requestActionService.changeStatus(manager, id, 'reject', step.reason);
      case 'cancel':
        return requestActionService.changeStatus(author, id, 'cancel');
      default:
        return requestActionService.changeStatus(manager, id, step.action);
    }
  }
}

export async function seedRequests(dependencies: Dependencies): Promise<void> {
  const { db, clock, config } = dependencies;
  const getDate = (dayOffset: number): string => addDays(getToday(dependencies), dayOffset);
  const getTimestamp = (dayOffset: number, time: string): string =>
    getLocalInstant(getDate(dayOffset), time, config.TIME_ZONE).toISOString();

  const seeder = new RequestSeeder(dependencies);
  for (const scenario of listDemoScenarios({ getDate, getTimestamp })) {
    await seeder.seedScenario(scenario);
  }
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('category', '=', 'requests')
    .where('createdAt', '<', addMilliseconds(clock.now(), -DAY_MS))
    .execute();
}
