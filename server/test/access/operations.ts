import { readFileSync } from 'node:fs';
import { api } from '../support/testServer.js';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** The operations of openapi.json, by operationId. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId, parameters = [] }]) => {
      const queryNames = parameters
        .filter(parameter => parameter.in === 'query')
        .map(parameter => parameter.name);
      return [operationId, { method, path, queryNames }];
    }),
  ),
);

/** Leaves "%" as it is, so that a value can hold a malformed escape sequence. */
function encodeUrlValue(value) {
  return encodeURIComponent(String(value).toWellFormed()).replaceAll('%25', '%');
}

function createUrl(path, params, query) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => `${name}=${encodeUrlValue(value)}`),
  );
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) => encodeUrlValue(params[name]));
  return `${pathname}?${pairs.join('&')}`;
}

/** Calls an operation as `caller`, or without a token when `caller` is null. */
export function sendRequest(operationId, caller, request, serializeBody = JSON.stringify) {
  const { method, path } = OPERATIONS[operationId];
  const { params = {}, query = {}, body, file, createHeaders = () => ({}) } = request;
  const call = api[method](createUrl(path, params, query));
  if (caller) {
    call.auth(caller.accessToken, { type: 'bearer' });
  }
  if (file) {
    return call.attach('file', Buffer.from(file.content), file.name);
  }
  const bodyText = serializeBody(body) ?? '';
  call.set(createHeaders(bodyText));
  return bodyText ? call.type('json').send(bodyText) : call;
}
