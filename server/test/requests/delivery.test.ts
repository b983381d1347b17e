import { expect, it } from 'vitest';
import { listNotifications } from '../support/notifications.js';
import { getRequest, listEventKinds, postRequestAction } from '../support/requests.js';
import { factories } from '../support/testServer.js';

async function createCertificateRequest(overrides = {}) {
  const scenario = await factories.createRequest({ type: 'certificate', ...overrides });
  const { url } = await factories.createPdfUpload({ userId: scenario.staff.id });
  return { ...scenario, url };
}

function deliverDocument({ staff, request, url }) {
  return postRequestAction(staff, request, 'deliver', { url });
}

it.each(['new', 'accepted', 'in_progress'])('records each step once, from %s', async status => {
  const response = await deliverDocument(await createCertificateRequest({ status }));

  expect(listEventKinds(response.body)).toEqual([
    'submitted',
    'accepted',
    'started',
    'attached',
    'completed',
  ]);
});

it('fulfils the request', async () => {
  const response = await deliverDocument(await createCertificateRequest());

  expect(response.body).toMatchObject({ status: 'done', fulfilledAt: '2027-01-08T09:00:00.000Z' });
});

it('notifies the author once, also when it is repeated', async () => {
  const scenario = await createCertificateRequest();
  await deliverDocument(scenario);

  await deliverDocument(scenario).expect(200);

  expect(await listNotifications(scenario.author)).toMatchObject([{ kind: 'request_attached' }]);
});

it('leaves the request new when the upload cannot be attached', async () => {
  const scenario = await createCertificateRequest();
  const { url } = await factories.createPdfUpload({ userId: (await factories.createStaff()).id });

  await deliverDocument({ ...scenario, url }).expect(409);

  expect((await getRequest(scenario.author, scenario.request)).status).toBe('new');
});

it.each([{ status: 'cancelled' }, { status: 'done' }, { type: 'car_pass' }])(
  'returns 409 for a request with %j',
  async overrides => {
    const response = await deliverDocument(await createCertificateRequest(overrides));

    expect(response.body.code).toBe('request_changed');
  },
);
