import createClient from 'openapi-fetch';
import { SECURE_KEYS } from '../storage/secureKeys';
import { createTaskQueue } from '../utilities/createTaskQueue';
import { linkAbortSignals } from '../utilities/linkAbortSignals';
import { ApiError } from './ApiError';

/** @typedef {import('./generated/schema').paths} ApiPaths */

export const REQUEST_TIMEOUT_MS = 30_000;

/** Calls the server with the device token. The device registers on its first request, not before. */
export function createApiClient({ config, secureStorage, network }, closeSignal) {
  /** @type {import('openapi-fetch').Client<ApiPaths>} */
  const client = createClient({ baseUrl: config.apiUrl });
  const enqueueTokenTask = createTaskQueue();

  async function send(method, path, options) {
    if (options.signal.aborted) throw new ApiError('offline');
    const { data, error, response } = await client.request(method, path, options).catch((cause) => {
      throw new ApiError(cause.name === 'SyntaxError' ? 'internal' : 'offline');
    });
    if (response.ok) return data;
    throw new ApiError(error?.code ?? 'internal', {
      status: response.status,
      retryAfterSeconds: Number(response.headers.get('Retry-After')) || null,
    });
  }

  /** Returns the stored token, and registers when there is none or it is the `rejectedToken`. */
  const getToken = (signal, rejectedToken) =>
    enqueueTokenTask(async () => {
      const storedToken = await secureStorage.getItem(SECURE_KEYS.deviceToken);
      if (storedToken && storedToken !== rejectedToken) return storedToken;
      const { token } = await send('post', '/devices', { signal });
      await secureStorage.setItem(SECURE_KEYS.deviceToken, token);
      return token;
    });

  async function sendAuthenticated(method, path, options) {
    const sendWithToken = (token) =>
      send(method, path, { ...options, headers: { Authorization: `Bearer ${token}` } });
    const token = await getToken(options.signal);
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendWithToken(await getToken(options.signal, token));
    }
  }

  return {
    /**
     * Resolves with the response body, or rejects with an `ApiError`.
     * @param {'get' | 'post' | 'put' | 'delete'} method
     * @param {keyof ApiPaths} path
     * @param {{body?: object, params?: object, signal?: AbortSignal}} [options] As in openapi-fetch.
     */
    async request(method, path, { signal, ...options } = {}) {
      const isCancelled = () => closeSignal.aborted || signal?.aborted;
      const controller = linkAbortSignals([closeSignal, signal]);
      const timeoutTimer = setTimeout(controller.abort, REQUEST_TIMEOUT_MS);
      try {
        if (!(await network.isOnline())) throw new ApiError('offline');
        const data = await sendAuthenticated(method, path, { ...options, signal: controller.signal });
        if (isCancelled()) throw new ApiError('cancelled');
        return data;
      } catch (error) {
        throw isCancelled() ? new ApiError('cancelled') : error;
      } finally {
        clearTimeout(timeoutTimer);
        controller.unlink();
      }
    },
  };
}
