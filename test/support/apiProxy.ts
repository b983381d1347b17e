import { once } from 'node:events';
import { createServer, request } from 'node:http';
import './serverHooks';

function sendJson(res, status, body) {
  res.writeHead(status, { 'content-type': 'application/json' });
  return new Promise(resolve => res.end(JSON.stringify(body), resolve));
}

/**
 * A reverse proxy for the test server that simulates outages, delays and other responses.
 * Each `path` parameter can start with a method, as in "POST /requests".
 */
class ApiProxy {
  url = '';
  isReachable = true;
  /** The method and path of each request, in order of arrival. */
  receivedRequests = [];
  private interceptors = new Map();
  private server = createServer((req, res) => this.handleRequest(req, res));

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
    this.interceptors.clear();
    this.receivedRequests = [];
    this.isReachable = true;
  }

  /** Drops the active requests, and rejects new ones until `isReachable` is set again. */
  disconnect() {
    this.isReachable = false;
    this.server.closeAllConnections();
  }

  /** Responds to the next request for `path` without forwarding it. */
  respondOnce(path, status, body) {
    this.interceptors.set(path, res => sendJson(res, status, body));
  }

  /** Holds the next request for `path`. Resolves to a function that responds to it. */
  holdRequest(path) {
    return new Promise(resolve => {
      this.interceptors.set(path, res => resolve((status, body) => sendJson(res, status, body)));
    });
  }

  /** Lets the server process the next request for `path`, then drops the response and stays unreachable. */
  disconnectBeforeResponse(path) {
    return new Promise(resolve => {
      this.interceptors.set(path, (res, req) =>
        this.forwardRequest(req, res, () => {
          this.disconnect();
          resolve();
        }),
      );
    });
  }

  private handleRequest(req, res) {
    const [path] = req.url.split('?');
    const key = this.interceptors.has(path) ? path : `${req.method} ${path}`;
    const interceptor = this.interceptors.get(key);
    this.receivedRequests.push(`${req.method} ${path}`);

    if (!this.isReachable) {
      res.destroy();
    } else if (interceptor) {
      this.interceptors.delete(key);
      interceptor(res, req);
    } else {
      this.forwardRequest(req, res, response =>
        response.pipe(res.writeHead(response.statusCode, response.headers)),
      );
    }
  }

  private forwardRequest(req, res, onResponse) {
    const { method, headers } = req;
    const upstreamRequest = request(process.env.TEST_API_URL + req.url, {
      method,
      headers,
      agent: false,
    });
    upstreamRequest.on('response', onResponse);
    upstreamRequest.on('error', () => res.destroy());
    res.on('close', () => upstreamRequest.destroy());
    req.pipe(upstreamRequest);
  }
}

/** Returns a proxy that is started before each test of the file and stopped after it. */
export function setUpApiProxy() {
  const proxy = new ApiProxy();
  beforeEach(() => proxy.start());
  afterEach(() => proxy.stop());
  return proxy;
}
