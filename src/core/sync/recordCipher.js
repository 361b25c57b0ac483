import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { COLLECTIONS } from '../records/collections';

/** Increment only for a payload that this release would misread. A new record field needs no increment. */
export const FORMAT_VERSION = 1;

const getMetadata = ({ id, updatedAt, deleted }) => [id, updatedAt, Boolean(deleted)];

/** `managedNonce` prepends a random 24-byte nonce to each ciphertext. */
function createCipher(key, collection, record) {
  const associatedData = utf8ToBytes(JSON.stringify([collection, ...getMetadata(record)]));
  return managedNonce(xchacha20poly1305)(key, associatedData);
}

/** Returns the body of `PUT /sync/{collection}/{id}` for a record or a tombstone. */
export function encryptRecord(key, collection, record) {
  const payload = utf8ToBytes(JSON.stringify({ version: FORMAT_VERSION, record }));
  const ciphertext = base64.encode(createCipher(key, collection, record).encrypt(payload));
  return { updatedAt: record.updatedAt, deleted: Boolean(record.deleted), ciphertext };
}

/** Returns the record in `envelope`, or null when it is forged, malformed or of another format version. */
export function decryptRecord(key, collection, envelope) {
  try {
    const payload = createCipher(key, collection, envelope).decrypt(base64.decode(envelope.ciphertext));
    const { version, record } = JSON.parse(bytesToUtf8(payload));
    const matchesEnvelope = JSON.stringify(getMetadata(record)) === JSON.stringify(getMetadata(envelope));
    const isIndexable = record.deleted || typeof record[COLLECTIONS[collection].dateField] === 'string';
    return version === FORMAT_VERSION && matchesEnvelope && isIndexable ? record : null;
  } catch {
    return null;
  }
}
