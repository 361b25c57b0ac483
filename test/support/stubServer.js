export const createJsonResponse = (body, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });

export const createErrorResponse = (code, status) => createJsonResponse({ code, message: code }, status);

/** A handler result for a request that is never answered. */
export const NO_RESPONSE = new Promise(() => {});

/**
 * Replaces `fetch`. Call it before the core loads. `handlers` maps a path to `(body) => Response | object`,
 * and may be changed later. Returns `{requests, handlers}`; a request is `{path, body, headers, signal}`.
 */
export function stubServer(handlers = {}) {
  const requests = [];
  const allHandlers = {
    '/devices': () => createJsonResponse({ token: `token-${requests.length}` }, 201),
    ...handlers,
  };

  globalThis.fetch = async (request) => {
    const { pathname: path } = new URL(request.url);
    const text = await request.text();
    const body = text ? JSON.parse(text) : null;
    requests.push({ path, body, headers: request.headers, signal: request.signal });
    const abortion = new Promise((_resolve, reject) => {
      const rejectAsAborted = () => reject(new Error('The request was aborted'));
      if (request.signal.aborted) rejectAsAborted();
      request.signal.addEventListener('abort', rejectAsAborted);
    });
    const result = await Promise.race([abortion, allHandlers[path](body)]);
    return result instanceof Response ? result : createJsonResponse(result);
  };

  return { requests, handlers: allHandlers };
}
