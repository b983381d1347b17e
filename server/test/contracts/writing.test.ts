import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMinimalPdf } from '../../dev/minimalPdf.js';
import { CONTRACT_WRITES_PER_USER } from '../../src/modules/contracts/contracts.limits.js';
import { listStoredPaths, MINIMAL_PDF, uploadFile } from '../support/files.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { factories, messageLog, requestAs, runJob } from '../support/testServer.js';

const AMENDED_PDF = Buffer.from(createMinimalPdf('amended'));

async function uploadPdf(manager, content = MINIMAL_PDF) {
  return (await uploadFile(manager, content, { kind: 'pdf', name: 'Lease.pdf' })).body;
}

async function prepareContract() {
  const manager = await factories.createManager({ section: 'apartment' });
  const tenant = await factories.createTenant();
  const upload = await uploadPdf(manager);
  const body = {
    section: 'apartment',
    clientId: randomUUID(),
    billingAccountId: tenant.billingAccountId,
    number: `a-${randomUUID()}`,
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    pdfUrl: upload.url,
  };
  const postContract = (overrides, user = manager) =>
    requestAs(user)
      .post('/contracts')
      .send({ ...body, ...overrides });
  return { manager, tenant, upload, body, postContract };
}

async function addContract() {
  const context = await prepareContract();
  const { body: contract } = await context.postContract().expect(201);
  const path = `/contracts/${contract.id}`;
  const putContract = overrides =>
    requestAs(context.manager)
      .put(path)
      .send({ ...context.body, pdfUrl: undefined, ...overrides });
  return { ...context, contract, path, putContract };
}

describe('POST /contracts', () => {
  it('serves the uploaded PDF to the tenant', async () => {
    const { tenant, contract } = await addContract();

    const response = await requestAs(tenant).get(contract.pdfUrl);

    expect(response.body).toEqual(MINIMAL_PDF);
  });

  it('emails the tenant', async () => {
    const { tenant, contract } = await addContract();

    await deliverQueuedEmails();

    expect(messageLog.listMessages(tenant.email)).toMatchObject([
      { subject: `New contract ${contract.number}` },
    ]);
  });

  it('creates one contract and one notification from concurrent retries', async () => {
    const { tenant, postContract } = await prepareContract();

    const responses = await Promise.all([postContract(), postContract(), postContract()]);

    const { id } = responses[0].body;
    expect(responses.map(response => response.body.id)).toEqual([id, id, id]);
    expect(await listNotifications(tenant)).toMatchObject([{ kind: 'contract_added', refId: id }]);
  });

  it('applies the corrected values of a retry', async () => {
    const { contract, postContract } = await addContract();

    const response = await postContract({ endDate: '2028-06-30' });

    expect(response.body).toMatchObject({ id: contract.id, endDate: '2028-06-30' });
  });

  it('returns a replay for a retry after an edit', async () => {
    const { postContract, putContract } = await addContract();
    await putContract({ endDate: '2029-12-31' });

    const response = await postContract({ endDate: '2028-06-30' });

    expect(response.headers['idempotent-replayed']).toBe('true');
    expect(response.body.endDate).toBe('2029-12-31');
  });

  it.each([
    ['section', 'school'],
    ['number', ' '],
    ['number', 'A\u0000'],
    ['number', 'A'.repeat(41)],
    ['startDate', '0000-01-01'],
    ['endDate', '2027-02-30'],
    ['endDate', '2026-12-31'],
    ['billingAccountId', randomUUID()],
    ['propertyId', randomUUID()],
    ['pdfUrl', undefined],
  ])('rejects %s %j', async (field, value) => {
    const { postContract } = await prepareContract();

    const response = await postContract({ [field]: value });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    ['propertyId', 'createProperty'],
    ['billingAccountId', 'createBillingAccount'],
  ])('rejects a %s of another section', async (field, factoryName) => {
    const { postContract } = await prepareContract();
    const { id } = await factories[factoryName]({ section: 'office' });

    const response = await postContract({ [field]: id });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('rejects a number that is in use, ignoring case', async () => {
    const { contract } = await addContract();
    const { postContract } = await prepareContract();

    const response = await postContract({ number: contract.number.toUpperCase() });

    expect(response.body.fieldErrors.number.code).toBe('contract_number_taken');
  });

  it('keeps the upload usable after a rejection', async () => {
    const { postContract } = await prepareContract();
    await postContract({ propertyId: randomUUID() }).expect(422);

    expect((await postContract()).status).toBe(201);
  });

  it('rejects a photo as the PDF', async () => {
    const { manager, postContract } = await prepareContract();
    const photo = await factories.createPhotoUpload({ userId: manager.id });

    expect((await postContract({ pdfUrl: photo.url })).status).toBe(422);
  });

  it('returns 403 for staff', async () => {
    const { postContract } = await prepareContract();
    const staff = await factories.createMember({ section: 'apartment', role: 'staff' });

    expect((await postContract({}, staff)).status).toBe(403);
  });

  it('is rate limited', async () => {
    const { manager, postContract } = await prepareContract();
    const { name, requestCount } = CONTRACT_WRITES_PER_USER;
    await setRateLimitUsage(`${name}:${manager.id}`, requestCount);

    expect((await postContract()).status).toBe(429);
  });
});

describe.each([
  ['put', ''],
  ['delete', ''],
  ['post', '/end'],
  ['post', '/reopen'],
])('access to %s /contracts/:id%s', (method, suffix) => {
  it.each([
    ['apartment', 'staff', 403],
    ['office', 'manager', 404],
  ])('returns %i for a %s %s', async (section, role, expectedStatus) => {
    const { path, body } = await addContract();
    const user = await factories.createMember({ section, role });

    const response = await requestAs(user)[method](`${path}${suffix}`).send(body);

    expect(response.status).toBe(expectedStatus);
  });

  it('returns 403 for the tenant', async () => {
    const { tenant, path, body } = await addContract();

    expect((await requestAs(tenant)[method](`${path}${suffix}`).send(body)).status).toBe(403);
  });
});

describe('PUT /contracts/:id', () => {
  it('keeps the PDF when none is given', async () => {
    const { tenant, contract, putContract } = await addContract();

    await putContract({ endDate: '2028-12-31' }).expect(200);

    expect((await requestAs(tenant).get(contract.pdfUrl)).body).toEqual(MINIMAL_PDF);
  });

  it('serves a replaced PDF to a client that has the earlier one', async () => {
    const { manager, tenant, contract, putContract } = await addContract();
    const { etag } = (await requestAs(tenant).get(contract.pdfUrl)).headers;

    await putContract({ pdfUrl: (await uploadPdf(manager, AMENDED_PDF)).url });

    const response = await requestAs(tenant).get(contract.pdfUrl).set('If-None-Match', etag);
    expect(response.body).toEqual(AMENDED_PDF);
  });

  it('notifies the tenant of a replaced PDF', async () => {
    const { manager, tenant, putContract } = await addContract();

    await putContract({ pdfUrl: (await uploadPdf(manager)).url });

    expect((await listNotifications(tenant))[0].kind).toBe('contract_pdf_replaced');
  });

  it('purges a replaced PDF', async () => {
    const { manager, upload, putContract } = await addContract();

    await putContract({ pdfUrl: (await uploadPdf(manager)).url });
    await runJob('purge_files');

    expect(await listStoredPaths(upload)).toEqual([]);
  });

  it('moves the notification to the corrected tenant', async () => {
    const { tenant, putContract } = await addContract();
    const otherTenant = await factories.createTenant();

    await putContract({ billingAccountId: otherTenant.billingAccountId });

    expect(await listNotifications(tenant)).toEqual([]);
    expect(await listNotifications(otherTenant)).toMatchObject([{ kind: 'contract_added' }]);
  });
});

describe('ending a contract', () => {
  it('ends it today and keeps the agreed term', async () => {
    const { manager, path } = await addContract();

    const response = await requestAs(manager).post(`${path}/end`);

    expect(response.body).toMatchObject({
      status: 'ended',
      terminationDate: '2027-01-08',
      endDate: '2027-12-31',
    });
  });

  it('returns 409 when it has already ended', async () => {
    const { manager, path } = await addContract();
    await requestAs(manager).post(`${path}/end`);

    const response = await requestAs(manager).post(`${path}/end`);

    expect(response.body).toMatchObject({ status: 409, code: 'contract_ended' });
  });

  it('is undone by reopening it', async () => {
    const { manager, path } = await addContract();
    await requestAs(manager).post(`${path}/end`);

    const response = await requestAs(manager).post(`${path}/reopen`);

    expect(response.body).toMatchObject({ status: 'active', terminationDate: null });
  });
});

describe('DELETE /contracts/:id', () => {
  it('purges the PDF', async () => {
    const { manager, upload, path } = await addContract();

    await requestAs(manager).delete(path).expect(204);
    await runJob('purge_files');

    expect(await listStoredPaths(upload)).toEqual([]);
  });

  it('withdraws the notification', async () => {
    const { manager, tenant, path } = await addContract();

    await requestAs(manager).delete(path);

    expect(await listNotifications(tenant)).toEqual([]);
  });
});

it('keeps the PDF when its uploader deletes their account', async () => {
  const { manager, tenant, contract } = await addContract();

  await requestAs(manager).delete('/me').expect(204);
  await runJob('purge_files');

  expect((await requestAs(tenant).get(contract.pdfUrl)).body).toEqual(MINIMAL_PDF);
});
