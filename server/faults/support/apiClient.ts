// Longer than the 25 s for which the server holds a long poll.
const REQUEST_TIMEOUT_MS = 30_000;

export type ApiRequest = { path: string; accessToken?: string; body?: object };

export type ApiResponse = { status: number | 'no response'; body: Buffer };

/** Never rejects: a refused, reset or timed-out connection has the status "no response". */
export async function fetchResponse(url: string, options: RequestInit): Promise<ApiResponse> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...options, signal });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  } catch {
    return { status: 'no response', body: Buffer.alloc(0) };
  }
}

/** Sends a POST when `request` has a body, and otherwise a GET. */
export function callApi(serverUrl: string, request: ApiRequest): Promise<ApiResponse> {
  return fetchResponse(serverUrl + request.path, {
    method: request.body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${request.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(request.body),
  });
}

/** Throws unless `response` has a 2xx status. */
export function parseJsonBody<Body>({ status, body }: ApiResponse): Body {
  if (status === 'no response' || status >= 300) {
    throw new Error(`Expected a 2xx status, but received ${status}: ${body.toString()}`);
  }
  return JSON.parse(body.toString()) as Body;
}

/** Returns the request for a long poll that waits for the user's next change. */
export async function createPollRequest(
  serverUrl: string,
  accessToken: string,
): Promise<ApiRequest> {
  const { cursor } = parseJsonBody<{ cursor: string }>(
    await callApi(serverUrl, { path: '/push', accessToken }),
  );
  return { path: `/push?cursor=${encodeURIComponent(cursor)}`, accessToken };
}
