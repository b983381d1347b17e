import { factories, requestAs } from './testServer.js';

/** Posts a request as `author`, or as a new member of the request's section. */
export async function submitRequest({ author, ...overrides } = {}) {
  const body = factories.createRequestBody(overrides);
  return requestAs(author ?? (await factories.createAuthor(body)))
    .post('/requests')
    .send(body);
}

/** Returns "created", or the first error in the form "fields.plate invalid_plate". */
export async function getSubmissionResult(overrides) {
  const { status, body } = await submitRequest(overrides);
  const [path, fieldError] = Object.entries(body.fieldErrors ?? {})[0] ?? [];
  return status === 201 ? 'created' : `${path ?? status} ${fieldError?.code ?? body.code}`;
}

export function postRequestAction(user, request, action, body = {}) {
  return requestAs(user).post(`/requests/${request.id}/${action}`).send(body);
}

export async function getRequest(user, request) {
  const { body } = await requestAs(user).get(`/requests/${request.id}`).expect(200);
  return body;
}

export function putPosition(user, request, position = { lat: 52.43, lon: 13.53 }) {
  return requestAs(user).put(`/requests/${request.id}/position`).send(position);
}

export function verifyPass(user, codeOrPlate) {
  return requestAs(user).post('/passes/verify').send({ codeOrPlate });
}

export function listEventKinds(request) {
  return request.events.map(event => event.kind);
}
