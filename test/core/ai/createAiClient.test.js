import { waitFor } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../../src/core/api/createApiClient';
import { createRewriteAnswer } from '../../support/aiAnswers';
import { loadTestCore } from '../../support/loadTestCore';
import { createErrorResponse, NO_RESPONSE, stubServer } from '../../support/stubServer';

async function setUpClient(handleRewrite = createRewriteAnswer, options) {
  const { requests } = stubServer({ '/ai/rewrite': () => handleRewrite() });
  const { core, services } = await loadTestCore(options);
  const requestRewrite = (signal) => core.ai.request('rewrite', { text: 'You never listen' }, signal);
  return { core, services, requests, requestRewrite, getPaths: () => requests.map(({ path }) => path) };
}

afterEach(() => jest.useRealTimers());

test('without consent it makes no request, registration included', async () => {
  const { requestRewrite, requests } = await setUpClient(undefined, { settings: { aiConsent: false } });
  await expect(requestRewrite()).rejects.toMatchObject({ code: 'consent_required' });
  expect(requests).toEqual([]);
});

test('it sends the text with the app’s language', async () => {
  const { requestRewrite, requests } = await setUpClient(undefined, { settings: { language: 'pl' } });
  await requestRewrite();
  expect(requests[1].body).toEqual({ text: 'You never listen', language: 'pl' });
});

test('concurrent first calls register once', async () => {
  const { requestRewrite, getPaths } = await setUpClient();
  await Promise.all([requestRewrite(), requestRewrite()]);
  expect(getPaths()).toEqual(['/devices', '/ai/rewrite', '/ai/rewrite']);
});

test('a 401 registers again and repeats the call with the new token', async () => {
  const handleRewrite = jest
    .fn(createRewriteAnswer)
    .mockReturnValueOnce(createErrorResponse('unauthorized', 401));
  const { requestRewrite, requests } = await setUpClient(handleRewrite);
  await requestRewrite();
  expect(requests.map(({ headers }) => headers.get('Authorization'))).toEqual([
    null,
    'Bearer token-1',
    null,
    'Bearer token-3',
  ]);
});

test('a second 401 is an error, not a third registration', async () => {
  const { requestRewrite, getPaths } = await setUpClient(() => createErrorResponse('unauthorized', 401));
  await expect(requestRewrite()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(getPaths()).toHaveLength(4);
});

test('revoking consent aborts the call in flight', async () => {
  const { core, requestRewrite, requests } = await setUpClient(() => NO_RESPONSE);
  const result = requestRewrite();
  await waitFor(() => expect(requests).toHaveLength(2));
  core.settings.setAiConsent(false);
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(requests[1].signal.aborted).toBe(true);
});

test('revoking consent before the request leaves sends nothing', async () => {
  const { core, requestRewrite, requests } = await setUpClient();
  const result = requestRewrite();
  core.settings.setAiConsent(false);
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(requests).toEqual([]);
});

test('offline it fails without a request', async () => {
  const { services, requestRewrite, requests } = await setUpClient();
  services.network.setOnline(false);
  await expect(requestRewrite()).rejects.toMatchObject({ code: 'offline' });
  expect(requests).toEqual([]);
});

test('no answer within 30 seconds counts as offline', async () => {
  const { requestRewrite } = await setUpClient(() => NO_RESPONSE);
  jest.useFakeTimers();
  const onError = jest.fn();
  requestRewrite().catch(onError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});

test.each([200, 502])('an HTML page with status %i is a server error', async (status) => {
  const { requestRewrite } = await setUpClient(() => new Response('<html>Gateway</html>', { status }));
  await expect(requestRewrite()).rejects.toMatchObject({ code: 'internal' });
});
