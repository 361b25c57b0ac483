import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { decryptRecord, encryptRecord } from '../../../src/core/sync/recordCipher';

const KEY = new Uint8Array(32).fill(7);
const TIMESTAMP = '2027-01-05T10:00:00.000Z';
const RECORD = { id: 'a', createdAt: TIMESTAMP, updatedAt: TIMESTAMP, summary: 'Zażółć 💔 \ud83d' };

const createEnvelope = (record) => ({ id: record.id, ...encryptRecord(KEY, 'reports', record) });

/** Follows docs/sync.md rather than the module under test. */
function encryptPayload(payload) {
  const nonce = new Uint8Array(24);
  const associatedData = Buffer.from(`["reports","a","${TIMESTAMP}",false]`);
  const encrypted = xchacha20poly1305(KEY, nonce, associatedData).encrypt(
    Buffer.from(JSON.stringify(payload)),
  );
  const ciphertext = Buffer.concat([nonce, encrypted]).toString('base64');
  return { id: 'a', updatedAt: TIMESTAMP, deleted: false, ciphertext };
}

test.each([
  ['a record', RECORD],
  ['a tombstone', { id: 'a', updatedAt: TIMESTAMP, deleted: true }],
])('round-trips %s', (_description, record) => {
  expect(decryptRecord(KEY, 'reports', createEnvelope(record))).toEqual(record);
});

test('uses a new nonce for each encryption', () => {
  expect(createEnvelope(RECORD).ciphertext).not.toBe(createEnvelope(RECORD).ciphertext);
});

test('reads the documented format', () => {
  expect(decryptRecord(KEY, 'reports', encryptPayload({ version: 1, record: RECORD }))).toEqual(RECORD);
});

test.each([{ id: 'b' }, { updatedAt: '2030-01-01T00:00:00.000Z' }, { deleted: true }, { ciphertext: '?' }])(
  'rejects an envelope altered with %j',
  (changes) => {
    expect(decryptRecord(KEY, 'reports', { ...createEnvelope(RECORD), ...changes })).toBeNull();
  },
);

test('rejects another collection', () => {
  expect(decryptRecord(KEY, 'rewrites', createEnvelope(RECORD))).toBeNull();
});

test('rejects another key', () => {
  expect(decryptRecord(new Uint8Array(32), 'reports', createEnvelope(RECORD))).toBeNull();
});

test.each([
  ['a later format version', { version: 2, record: RECORD }],
  ['an id that differs from the envelope', { version: 1, record: { ...RECORD, id: 'b' } }],
  ['no date', { version: 1, record: { ...RECORD, createdAt: 5 } }],
  ['no record', { version: 1 }],
])('rejects a payload with %s', (_description, payload) => {
  expect(decryptRecord(KEY, 'reports', encryptPayload(payload))).toBeNull();
});
