// The client of the test server's factories and dev tools, for Jest and Playwright.

/** Reuses no connection: the server can close an idle one while Jest blocks to compile a test file. */
function sendRequest(url, init = {}) {
  return fetch(url, { ...init, headers: { ...init.headers, connection: 'close' } });
}

async function fetchJson(url, init?) {
  const response = await sendRequest(url, init);
  if (!response.ok) {
    throw new Error(`${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

function readServerUrl(variableName) {
  const url = process.env[variableName];
  if (!url) {
    throw new Error(`${variableName} is not set. Import test/support/serverHooks in the test file`);
  }
  return url;
}

function callDevTools(path, init?) {
  return fetchJson(`${readServerUrl('TEST_DEV_TOOLS_URL')}${path}`, init);
}

/** Starts a server with an empty database. Returns a function that stops it. */
export async function startTestServer() {
  const serversUrl = `${process.env.TEST_LAUNCHER_URL}/servers`;
  const { id, apiUrl, devToolsUrl } = await fetchJson(serversUrl, { method: 'POST' });
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_DEV_TOOLS_URL = devToolsUrl;
  return () => sendRequest(`${serversUrl}/${id}`, { method: 'DELETE' });
}

/** Calls a function of `server/test/factories/`. */
export function callFactory(name, overrides = {}) {
  return callDevTools(`/factories/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(overrides),
  });
}

export function listMessages(recipient) {
  return callDevTools(`/messages?to=${encodeURIComponent(recipient)}`);
}

export async function getLatestCode(recipient) {
  const messages = await listMessages(recipient);
  return messages.flatMap(message => message.text.match(/^\d{6}\b/) ?? [])[0];
}

/** Calls the API as `user`, from outside the app under test. */
export async function callApi(user, method, path, body?) {
  const response = await sendRequest(`${readServerUrl('TEST_API_URL')}${path}`, {
    method,
    headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

/** Presses a button of the checkout simulator's page. */
export async function submitCheckout(checkoutUrl, action) {
  await sendRequest(`${checkoutUrl}/${action}`, { method: 'POST' });
}

/** Uses up the codes of `email`, as someone else could, and returns the unlock link and its key. */
export async function lockSignIn(email) {
  const requestCode = () => callApi({}, 'POST', '/auth/code/request', { email });
  await Promise.all(Array.from({ length: 10 }, requestCode));
  await requestCode();
  const [{ text }] = await listMessages(email);
  const [unlockUrl] = text.match(/quadra:\S+/);
  return { unlockUrl, unlockKey: new URL(unlockUrl).searchParams.get('unlockKey') };
}
