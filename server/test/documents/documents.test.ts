import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { runConcurrently } from '../support/concurrency.js';
import { listStoredPaths } from '../support/files.js';
import { revokeMembership } from '../support/memberships.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import {
  clock,
  createAppWith,
  factories,
  messageLog,
  requestAs,
  runJob,
} from '../support/testServer.js';

const section = 'expert';

async function prepareDocument() {
  const staff = await factories.createMember({ section, role: 'staff' });
  const expert = await factories.createMember({ section });
  const upload = await factories.createPdfUpload({ userId: staff.id });
  const fields = {
    clientId: randomUUID(),
    expertId: expert.id,
    title: 'Jury terms',
    pdfUrl: upload.url,
  };
  return { staff, expert, upload, fields };
}

function sendDocument({ staff, fields }, overrides = {}, app?) {
  return requestAs(staff, app)
    .post('/documents')
    .send({ ...fields, ...overrides });
}

async function createLaterDocument(overrides) {
  clock.advanceTime(MINUTE_MS);
  return (await factories.createDocument(overrides)).document;
}

async function listDocuments(user, query = {}) {
  return (await fetchAllPages(user, '/documents', query)).flat();
}

describe('POST /documents', () => {
  it("puts an awaiting document in the expert's list", async () => {
    const draft = await prepareDocument();

    await sendDocument(draft).expect(201);

    expect(await listDocuments(draft.expert)).toMatchObject([
      { title: 'Jury terms', status: 'awaiting', signatureUrl: null, signedAt: null },
    ]);
  });

  it('returns one document for concurrent replays', async () => {
    const draft = await prepareDocument();

    const responses = await runConcurrently(5, () => sendDocument(draft).expect(201));

    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it.each([
    ['title', ' '],
    ['title', 'a\u0000b'],
    ['title', 'x'.repeat(121)],
    ['expertId', randomUUID()],
    ['pdfUrl', '/documents/1/pdf'],
  ])('returns 422 for an invalid %s', async (name, value) => {
    const { body } = await sendDocument(await prepareDocument(), { [name]: value });

    expect(Object.keys(body.fieldErrors)).toEqual([name]);
  });

  it.each(['pending', 'revoked'])('rejects an expert whose membership is %s', async status => {
    const draft = await prepareDocument();
    await factories.setMembershipStatus({ membershipId: draft.expert.membershipId, status });

    const { body } = await sendDocument(draft);

    expect(body.fieldErrors.expertId.code).toBe('not_an_active_expert');
  });

  it('rejects a photo', async () => {
    const draft = await prepareDocument();
    const photo = await factories.createPhotoUpload({ userId: draft.staff.id });

    expect((await sendDocument(draft, { pdfUrl: photo.url })).status).toBe(422);
  });

  it('returns 403 to a manager of another section', async () => {
    const draft = { ...(await prepareDocument()), staff: await factories.createManager() };

    expect((await sendDocument(draft)).status).toBe(403);
  });

  it('returns 503 without a signing key', async () => {
    const { body } = await sendDocument(
      await prepareDocument(),
      {},
      createAppWith({ documentSigner: null }),
    );

    expect(body).toMatchObject({ status: 503, code: 'signing_unavailable' });
  });

  it('is rate limited', async () => {
    const draft = await prepareDocument();
    await setRateLimitUsage(`documentWritesPerUser:${draft.staff.id}`, 300);

    expect((await sendDocument(draft)).status).toBe(429);
  });
});

describe('lists', () => {
  it('page awaiting documents first, and then by age', async () => {
    const { expert, document: oldest } = await factories.createDocument();
    const declined = await createLaterDocument({ expert, status: 'declined' });
    const awaiting = await createLaterDocument({ expert });
    const signed = await createLaterDocument({ expert, status: 'signed' });

    expect(await listDocuments(expert, { limit: 1 })).toEqual([awaiting, oldest, signed, declined]);
  });

  it('filter by status for staff', async () => {
    const { staff } = await factories.createDocument({ status: 'withdrawn' });
    await factories.createDocument({ staff });

    const documents = await listDocuments(staff, { scope: 'all', status: 'withdrawn' });

    expect(new Set(documents.map(document => document.status))).toEqual(new Set(['withdrawn']));
  });

  it('offer only active experts as recipients, by name', async () => {
    const staff = await factories.createMember({ section, role: 'staff', displayName: 'Bo Quill' });
    await factories.createMember({ section, displayName: 'Zed Quill' });
    await factories.createMember({ section, displayName: 'ada Quill' });
    await revokeMembership(await factories.createMember({ section, displayName: 'Cy Quill' }));

    const pages = await fetchAllPages(staff, '/documents/recipients', {
      search: 'quill',
      limit: 1,
    });

    expect(pages.flat().map(recipient => recipient.name)).toEqual(['ada Quill', 'Zed Quill']);
  });

  it.each([
    ['/documents?scope=all', 403],
    ['/documents/recipients', 403],
    ['/documents?cursor=abc', 422],
  ])('for an expert at %s, return %i', async (path, expectedStatus) => {
    const expert = await factories.createMember({ section });

    expect((await requestAs(expert).get(path)).status).toBe(expectedStatus);
  });
});

describe('access', () => {
  it.each([
    ['get', ''],
    ['get', '/pdf'],
    ['get', '/signature'],
    ['post', '/sign/code'],
    ['post', '/withdraw'],
  ])('returns 404 to another expert for %s /documents/:id%s', async (method, suffix) => {
    const { document } = await factories.createDocument({ status: 'signed' });
    const client = requestAs(await factories.createMember({ section }));

    expect((await client[method](`/documents/${document.id}${suffix}`)).status).toBe(404);
  });

  it.each([
    ['expert', 'withdraw'],
    ['staff', 'decline'],
    ['staff', 'sign/code'],
  ])('returns 403 to %s for %s', async (role, action) => {
    const scenario = await factories.createDocument();

    const response = await requestAs(scenario[role])
      .post(`/documents/${scenario.document.id}/${action}`)
      .send({ reason: 'The fee is wrong.' });

    expect(response.status).toBe(403);
  });

  it('has no signature file before signing', async () => {
    const { expert, document } = await factories.createDocument();

    expect((await requestAs(expert).get(`/documents/${document.id}/signature`)).status).toBe(404);
  });

  it("omits a withdrawn document from its expert's list", async () => {
    const { expert } = await factories.createDocument({ status: 'withdrawn' });

    expect(await listDocuments(expert)).toEqual([]);
  });

  it("hides a withdrawn document's PDF from its expert", async () => {
    const { expert, document } = await factories.createDocument({ status: 'withdrawn' });

    expect((await requestAs(expert).get(document.pdfUrl)).status).toBe(404);
  });
});

it.each([undefined, ' ', 'x'.repeat(1001)])(
  'rejects to decline with an invalid reason',
  async reason => {
    const { expert, document } = await factories.createDocument();

    const { body } = await requestAs(expert)
      .post(`/documents/${document.id}/decline`)
      .send({ reason });

    expect(Object.keys(body.fieldErrors)).toEqual(['reason']);
  },
);

describe.each([
  ['awaiting', 'expert', 'Please sign'],
  ['withdrawn', 'expert', 'Withdrawn'],
  ['signed', 'staff', 'Signed'],
  ['declined', 'staff', 'Declined'],
])('status "%s"', (status, role, subjectPrefix) => {
  it(`notifies the ${role}`, async () => {
    const scenario = await factories.createDocument({ status });

    expect(await listNotifications(scenario[role])).toMatchObject([
      { kind: `document_${status}`, refId: scenario.document.id },
    ]);
  });

  it(`emails the ${role}`, async () => {
    const scenario = await factories.createDocument({ status });

    await deliverQueuedEmails();

    const subjects = messageLog.listMessages(scenario[role].email).map(email => email.subject);
    expect(subjects).toContain(`${subjectPrefix}: Mentoring agreement`);
  });
});

describe('revocation', () => {
  it("withdraws the expert's awaiting documents", async () => {
    const { expert, staff, document } = await factories.createDocument();

    await revokeMembership(expert);

    expect((await requestAs(staff).get(`/documents/${document.id}`)).body.status).toBe('withdrawn');
  });

  it("empties the expert's list", async () => {
    const { expert } = await factories.createDocument({ status: 'signed' });

    await revokeMembership(expert);

    expect(await listDocuments(expert)).toEqual([]);
  });

  it("ends the expert's access to the PDF", async () => {
    const { expert, document } = await factories.createDocument({ status: 'signed' });

    await revokeMembership(expert);

    expect((await requestAs(expert).get(document.pdfUrl)).status).toBe(404);
  });

  it('of the sender redirects the result to the other staff', async () => {
    const { expert, staff, document } = await factories.createDocument();
    const colleague = await factories.createMember({ section, role: 'staff' });
    await revokeMembership(staff);

    await requestAs(expert).post(`/documents/${document.id}/decline`).send({ reason: 'No time.' });

    expect(await listNotifications(colleague)).toMatchObject([{ kind: 'document_declined' }]);
  });
});

describe('account deletion', () => {
  it('retains a signed document with its files', async () => {
    const { expert, staff, document } = await factories.createDocument({ status: 'signed' });

    await requestAs(expert).delete('/me').expect(204);
    await runJob('purge_files');

    expect((await requestAs(staff).get(document.pdfUrl)).status).toBe(200);
    expect((await requestAs(staff).get(document.signatureUrl)).status).toBe(200);
  });

  it.each(['declined', 'withdrawn'])('erases a %s document', async status => {
    const { expert, staff, document } = await factories.createDocument({ status });

    await requestAs(expert).delete('/me').expect(204);
    await runJob('purge_files');

    expect((await requestAs(staff).get(`/documents/${document.id}`)).status).toBe(404);
  });

  it("purges an unsigned document's PDF", async () => {
    const draft = await prepareDocument();
    await sendDocument(draft);

    await requestAs(draft.expert).delete('/me').expect(204);
    await runJob('purge_files');

    expect(await listStoredPaths(draft.upload)).toEqual([]);
  });
});
