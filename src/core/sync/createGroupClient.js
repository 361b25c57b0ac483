/** The sync routes of the group that `secret` selects. `signal` cancels every call. */
export function createGroupClient(api, secret, signal) {
  const sendRequest = (method, path, { body, ...params } = {}) =>
    api.request(method, path, { body, signal, params: { ...params, header: { 'Sync-Secret': secret } } });

  return {
    createGroup: () => sendRequest('post', '/sync'),
    deleteGroup: () => sendRequest('delete', '/sync'),
    listDevices: async () => (await sendRequest('get', '/sync')).devices,
    getPage: (collection, since) =>
      sendRequest('get', '/sync/{collection}', { path: { collection }, query: { since } }),
    putRecord: (collection, id, body) =>
      sendRequest('put', '/sync/{collection}/{id}', { path: { collection, id }, body }),
  };
}
