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
import { listServiceDeskScenarios } from './serviceDeskScenarios.js';
import { DEMO_USERS } from './users.js';

const STEP_INTERVAL_MS = 4 * MINUTE_MS;

/** Runs scenarios through the real services, on a clock that is set to the past. */
class RequestSeeder {
  private readonly clock = new FakeClock();
  private readonly services: Services;
  private readonly idsByClientId = new Map<string, string>();

  constructor(private readonly dependencies: Dependencies) {
    this.services = createModules({ ...dependencies, clock: this.clock }).services;
  }

  async seedScenario(scenario: DemoScenario): Promise<void> {
    const { login, picture, previousClientId, ageInHours, steps, ...body } = scenario;
    const followUpOfId = previousClientId && this.getRequestId(previousClientId);
    const author = await this.loadDemoCaller(login);
    const photo = picture && (await uploadDemoPhoto(this.dependencies, author.id, picture));

    this.clock.setTime(addMilliseconds(this.dependencies.clock.now(), -ageInHours * HOUR_MS));
    const { record } = await this.services.requestCreationService.createRequest(
      author,
      { ...body, followUpOfId, photos: photo && [photo.id] },
      '127.0.0.1',
    );
    this.idsByClientId.set(body.clientId, record.id);
    for (const step of steps) {
      this.clock.advanceTime(STEP_INTERVAL_MS);
      await this.applyStep(record.id, author, step);
    }
  }

  advancePassRequests(): Promise<void> {
    this.clock.setTime(this.dependencies.clock.now());
    return this.services.passService.advancePassRequests();
  }

  private getRequestId(clientId: string): string {
    const requestId = this.idsByClientId.get(clientId);
    if (!requestId) {
      throw new Error(`No older scenario has clientId "${clientId}"`);
    }
    return requestId;
  }

  private loadDemoCaller(login: DemoLogin): Promise<AuthenticatedUser> {
    return loadCaller(this.dependencies.db, DEMO_USERS[login].id);
  }

  private async applyStep(id: string, author: AuthenticatedUser, step: DemoStep): Promise<unknown> {
    const {
      assigneeService,
      gateService,
      requestActionService,
      requestDuplicateService,
      requestNoteService,
      requestService,
    } = this.services;
    const manager = await this.loadDemoCaller('manager');
    const executor = await this.loadDemoCaller('executor');
    switch (step.action) {
      case 'assign':
        return assigneeService.assignRequest(manager, id, DEMO_USERS[step.login].id);
      case 'wait':
        return this.clock.advanceTime(step.hours * HOUR_MS);
      case 'mark_urgent':
        return requestActionService.setUrgency(manager, id, true);
      case 'mark_duplicate':
        return requestDuplicateService.markDuplicate(
          manager,
          id,
          this.getRequestId(step.originalClientId),
        );
      case 'note':
        return requestNoteService.addNote(await this.loadDemoCaller(step.login), id, {
          text: step.text,
        });
      case 'check_in': {
        // A pass for today is not valid yet at the time of its scenario.
        this.clock.setTime(this.dependencies.clock.now());
        const { pass } = await requestService.getRequest(author, id);
        return pass && gateService.checkInVisitor(executor, pass.id);
      }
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
  const calendar = { getDate, getTimestamp };
  const scenarios = [...listDemoScenarios(calendar), ...listServiceDeskScenarios(calendar)];
  // The oldest is first, so that the numbers ascend with time.
  for (const scenario of scenarios.toSorted((left, right) => right.ageInHours - left.ageInHours)) {
    await seeder.seedScenario(scenario);
  }
  await seeder.advancePassRequests();
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('category', '=', 'requests')
    .where('createdAt', '<', addMilliseconds(clock.now(), -DAY_MS))
    .execute();
}
