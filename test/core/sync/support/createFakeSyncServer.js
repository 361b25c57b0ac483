const MAX_CIPHERTEXT_LENGTH = Math.ceil((128 * 1024) / 3) * 4;

export const createErrorResult = (status, code, headers) => ({
  status,
  body: { code, message: code },
  headers,
});

/**
 * The sync routes of server/openapi.yaml, in memory.
 * `handleRequest({method, secret, token, collection, id, since, body})` returns `{status, body}`.
 */
export function createFakeSyncServer({ pageSize = 500 } = {}) {
  const groups = new Map();
  const deletedSecrets = new Set();
  const server = { groups, deletedSecrets, maxRecordCount: Infinity, handleRequest, listRecords };

  function listRecords(secret) {
    return [...(groups.get(secret)?.records.values() ?? [])];
  }

  function putRecord(group, { collection, id, body }) {
    if (body.ciphertext.length > MAX_CIPHERTEXT_LENGTH) return createErrorResult(413, 'body_too_large');
    const key = `${collection}/${id}`;
    const stored = group.records.get(key);
    if (stored && (stored.deleted || (!body.deleted && body.updatedAt <= stored.updatedAt)))
      return { status: 204 };
    const liveCount = [...group.records.values()].filter((record) => !record.deleted).length;
    if (!body.deleted && liveCount >= server.maxRecordCount) return createErrorResult(409, 'sync_group_full');
    group.sequence += 1;
    group.records.delete(key);
    group.records.set(key, { collection, id, ...body, sequence: group.sequence });
    return { status: 204 };
  }

  function getPage({ secret, collection, since = '0' }) {
    const changes = listRecords(secret).filter(
      (record) => record.collection === collection && record.sequence > Number(since),
    );
    const page = changes.slice(0, pageSize);
    const records = page.map(({ id, updatedAt, deleted, ciphertext }) => ({
      id,
      updatedAt,
      deleted,
      ciphertext,
    }));
    const cursor = String(page.at(-1)?.sequence ?? since);
    return { status: 200, body: { records, cursor, hasMore: changes.length > pageSize } };
  }

  function listDevices(group, currentToken) {
    const seenAt = new Date().toISOString();
    const devices = [...group.tokens].map((token) => ({
      firstSeenAt: seenAt,
      lastSeenAt: seenAt,
      isCurrent: token === currentToken,
    }));
    return { status: 200, body: { devices } };
  }

  function handleRequest(request) {
    const { method, secret, token, collection } = request;
    if (method === 'delete') {
      if (groups.delete(secret)) deletedSecrets.add(secret);
      return { status: 204 };
    }
    if (deletedSecrets.has(secret)) return createErrorResult(410, 'sync_group_deleted');
    if (method === 'post' && !groups.has(secret)) {
      groups.set(secret, { records: new Map(), tokens: new Set(), sequence: 0 });
    }
    const group = groups.get(secret);
    if (!group) return createErrorResult(404, 'sync_group_not_found');
    if (method === 'put') return putRecord(group, request);
    group.tokens.add(token);
    if (method === 'post') return { status: 201 };
    return collection ? getPage(request) : listDevices(group, token);
  }

  return server;
}
