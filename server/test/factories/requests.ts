import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  getLocalInstant,
  getToday,
  HOUR_MS,
} from '../../src/common/dates.js';
import { createRequestBodySchema } from '../../src/modules/requests/records/requests.schemas.js';
import { createFileFactories } from './files.js';
import { createUserFactories } from './users.js';

const DEFAULT_SECTIONS = {
  guest_pass: 'office',
  certificate: 'school',
  application: 'school',
  benefit: 'school',
  city_problem: 'city',
};

const TRANSITIONS_BY_STATUS = {
  new: [],
  accepted: ['accept'],
  in_progress: ['accept', 'start'],
  done: ['accept', 'start', 'complete'],
  rejected: ['reject'],
  cancelled: ['cancel'],
};

export function createRequestFactories(dependencies, services) {
  const { createMember, createParent, createTenant, createUser } =
    createUserFactories(dependencies);
  const { createPdfUpload } = createFileFactories(dependencies);

  function getDefaultFields(type) {
    const date = addDays(getToday(dependencies), 1);
    const getTimestamp = time =>
      getLocalInstant(date, time, dependencies.config.TIME_ZONE).toISOString();
    return {
      car_pass: {
        plate: 'AB123',
        validFrom: getTimestamp('10:00'),
        validTo: getTimestamp('12:00'),
      },
      guest_pass: { guestName: 'Priya Nair', date },
      taxi: { pickupAddress: 'Linden Court', dropoffAddress: 'Technopark' },
      cleaning: { date, slot: '10:00-12:00' },
      problem: { category: 'plumbing', text: 'The kitchen tap drips.', place: 'Kitchen' },
      city_problem: { category: 'lighting', text: 'The street lamp is out.', place: 'Mill Lane' },
      certificate: { kind: 'enrolment' },
      application: { kind: 'absence' },
      benefit: { kind: 'meals' },
    }[type];
  }

  /** A valid body for POST /requests, for tomorrow. `fields` replaces single default fields. */
  function createRequestBody({ type = 'car_pass', fields = {}, ...overrides } = {}) {
    return {
      clientId: randomUUID(),
      section: DEFAULT_SECTIONS[type] ?? 'apartment',
      type,
      fields: { ...getDefaultFields(type), ...fields },
      ...overrides,
    };
  }

  /** A user who can make requests in `section`. */
  function createAuthor({ section }) {
    if (section === 'city') {
      return createUser();
    }
    return section === 'school' ? createParent() : createTenant({ section });
  }

  function createStaff({ section = 'apartment', displayName = 'Hanna Berg' } = {}) {
    return createMember({ section, displayName, role: 'staff' });
  }

  function createExecutor({ section = 'apartment', displayName = 'Tomas Reyes' } = {}) {
    return createMember({ section, displayName, role: 'executor' });
  }

  /**
   * Returns `{ author, staff, request }`: a request that the staff member has moved to `status`.
   * `author` is a user with an access token. Other overrides are those of `createRequestBody`.
   */
  async function createRequest({ author, status = 'new', assigneeId, ...overrides } = {}) {
    const { assigneeService, requestActionService, requestCreationService, sessionService } =
      services;
    const body = createRequestBodySchema.parse(createRequestBody(overrides));
    author ??= await createAuthor(body);
    const staff = await createStaff({ section: body.section });
    const authorUser = await sessionService.authenticateToken(author.accessToken);
    const staffUser = await sessionService.authenticateToken(staff.accessToken);

    const creation = await requestCreationService.createRequest(authorUser, body, '127.0.0.1');
    const { id } = creation.record;
    if (assigneeId) {
      await assigneeService.assignRequest(staffUser, id, assigneeId);
    }
    for (const transition of TRANSITIONS_BY_STATUS[status]) {
      const actor = transition === 'cancel' ? authorUser : staffUser;
      const reason = transition === 'reject' ? 'The car park is full.' : undefined;
      await requestActionService.changeStatus(actor, id, transition, reason);
    }
    return { author, staff, request: await services.requestService.getRequest(authorUser, id) };
  }

  /** As `createRequest`, for an apartment taxi that is assigned to a new `executor`. */
  async function createJob(overrides = {}) {
    const executor = await createExecutor();
    const job = { type: 'taxi', status: 'accepted', assigneeId: executor.id, ...overrides };
    return { executor, ...(await createRequest(job)) };
  }

  /** As `createRequest`, for a certificate to which the staff member has attached a PDF. */
  async function createAttachedRequest() {
    const { author, staff, request } = await createRequest({ type: 'certificate' });
    const { id: fileId } = await createPdfUpload({ userId: staff.id });
    const staffUser = await services.sessionService.authenticateToken(staff.accessToken);
    await services.requestActionService.addAttachment(staffUser, request.id, fileId);
    const attachmentUrl = `/requests/${request.id}/attachments/${fileId}`;
    return { author, staff, request, fileId, attachmentUrl };
  }

  /** As `createRequest`, for an issued guest pass of today, with a `guard` of its section. */
  async function createExpectedGuest({ guestName = 'Priya Nair', ...overrides } = {}) {
    const fields = { guestName, date: getToday(dependencies) };
    const pass = { type: 'guest_pass', status: 'accepted', fields, ...overrides };
    return { guard: await createExecutor({ section: 'office' }), ...(await createRequest(pass)) };
  }

  /** As `createExpectedGuest`, for a school's car pass with a random plate that is valid for an hour. */
  async function createCurrentCarPass() {
    const now = dependencies.clock.now();
    const fields = {
      plate: randomUUID().slice(0, 8),
      validFrom: now.toISOString(),
      validTo: addMilliseconds(now, HOUR_MS).toISOString(),
    };
    const pass = { section: 'school', status: 'accepted', fields };
    return { guard: await createExecutor({ section: 'school' }), ...(await createRequest(pass)) };
  }

  /** As `createRequest`, for a problem report that was due three hours ago. */
  async function createLateReport(overrides = {}) {
    const report = await createRequest({ type: 'problem', ...overrides });
    await dependencies.db
      .updateTable('requests')
      .set({ dueAt: addMilliseconds(dependencies.clock.now(), -3 * HOUR_MS) })
      .where('id', '=', report.request.id)
      .execute();
    return report;
  }

  return {
    createRequestBody,
    createAuthor,
    createStaff,
    createExecutor,
    createRequest,
    createJob,
    createAttachedRequest,
    createExpectedGuest,
    createCurrentCarPass,
    createLateReport,
  };
}
