import { randomInt } from 'node:crypto';
import { ACCESS_RULES } from '../access/accessRules.js';
import { createUpload } from '../access/uploads.js';
import { MINIMAL_PDF } from '../support/files.js';
import { db, factories } from '../support/testServer.js';

const POINT = { lat: 52.43, lon: 13.53 };

function createRequestVariant(type, fields = {}) {
  const { section } = factories.createRequestBody({ type });
  return {
    name: `createRequest of type ${type}`,
    operationId: 'createRequest',
    createScenario: async () => ({ member: await factories.createAuthor({ section }) }),
    permitted: 'member',
    createRequest: () => ({ body: factories.createRequestBody({ type, fields }) }),
  };
}

function createProblemVariant(type) {
  return {
    ...createRequestVariant(type),
    async createRequest({ member }) {
      const photos = [(await createUpload(member, 'photo')).url];
      return { body: factories.createRequestBody({ type, photos, location: POINT }) };
    },
  };
}

function createVariant(operationId, description, overrides) {
  return {
    ...ACCESS_RULES[operationId],
    name: `${operationId} ${description}`,
    operationId,
    ...overrides,
  };
}

/** Valid requests that reach other code than the operation's request in the access table. */
export const REQUEST_VARIANTS = [
  createRequestVariant('guest_pass'),
  createRequestVariant('taxi', {
    pickup: POINT,
    dropoff: { ...POINT, lon: 13.54 },
    pickupTime: '2027-01-09T12:00:00Z',
  }),
  createRequestVariant('certificate', { comment: 'For the sports club.' }),
  {
    ...createRequestVariant('cleaning'),
    // A cleaning slot is unique across the district.
    async createScenario() {
      await db
        .updateTable('requests')
        .set({ status: 'cancelled' })
        .where('type', '=', 'cleaning')
        .execute();
      return { member: await factories.createTenant() };
    },
  },
  createProblemVariant('problem'),
  createProblemVariant('city_problem'),
  createVariant('requestCode', 'by phone', {
    createRequest: () => ({ body: { phone: `+49 151 2${randomInt(1_000_000, 10_000_000)}` } }),
  }),
  createVariant('openThread', 'with a mentor', {
    createScenario: () => factories.createClassThread(),
    permitted: 'parent',
    createRequest: ({ mentor }) => ({ body: { kind: 'mentor', mentorId: mentor.id } }),
  }),
  createVariant('listContracts', 'of a section', {
    permitted: 'staff',
    createRequest: ({ section }) => ({ query: { scope: 'section', section } }),
  }),
  createVariant('listDocuments', 'of all experts', {
    permitted: 'staff',
    createRequest: () => ({ query: { scope: 'all' } }),
  }),
  createVariant('createUpload', 'of a PDF', {
    createRequest: () => ({
      query: { kind: 'pdf' },
      file: { name: 'a.pdf', content: MINIMAL_PDF },
    }),
    createScenario: async () => ({ member: await factories.createStaff() }),
  }),
];
