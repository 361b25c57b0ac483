import { createJsonResponse } from '../../../support/stubServer';
import { createFakeSyncServer } from './createFakeSyncServer';

/**
 * Replaces `fetch` with a fake sync server. Call it before a core loads. `server.requests` lists the sync
 * requests, and `server.interceptRequest(request)` may delay one or return the result that replaces it.
 */
export function stubSyncServer(options) {
  const server = createFakeSyncServer(options);
  server.requests = [];
  server.interceptRequest = () => undefined;
  server.registrationCount = 0;

  globalThis.fetch = async (httpRequest) => {
    const { pathname, searchParams } = new URL(httpRequest.url);
    if (pathname === '/devices') {
      server.registrationCount += 1;
      return createJsonResponse({ token: `token-${server.registrationCount}` }, 201);
    }
    const [, , collection, id] = pathname.split('/');
    const text = await httpRequest.text();
    const request = {
      method: httpRequest.method.toLowerCase(),
      secret: httpRequest.headers.get('Sync-Secret'),
      token: httpRequest.headers.get('Authorization'),
      collection,
      id,
      since: searchParams.get('since') ?? undefined,
      body: text ? JSON.parse(text) : null,
    };
    server.requests.push(request);
    const { status, body, headers } =
      (await server.interceptRequest(request)) ?? server.handleRequest(request);
    return new Response(body ? JSON.stringify(body) : null, { status, headers });
  };

  return server;
}
