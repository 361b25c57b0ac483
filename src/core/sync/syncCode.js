import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford, base64 } from '@scure/base';

const ENTROPY_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const HKDF_SALT = 'evensay-sync-v1';
const LOOK_ALIKE_CHARACTERS = { O: '0', I: '1', L: '1', U: 'V' };

export const SYNC_CODE_LENGTH = 32;

const encodeEntropy = (entropy) =>
  base32crockford.encode(concatBytes(entropy, sha256(entropy).subarray(0, CHECKSUM_BYTE_COUNT)));
const decodeEntropy = (code) => base32crockford.decode(code).subarray(0, ENTROPY_BYTE_COUNT);
const deriveBytes = (code, purpose, byteCount) =>
  hkdf(sha256, decodeEntropy(code), utf8ToBytes(HKDF_SALT), utf8ToBytes(purpose), byteCount);

export const createSyncCode = () => encodeEntropy(randomBytes(ENTROPY_BYTE_COUNT));

/** Returns the blocks of four characters in which `code` is shown. */
export const splitSyncCode = (code) => code.match(/.{4}/g);

/** Drops separators and accents, and maps case, width and look-alikes to Crockford's alphabet. */
export function normalizeSyncCode(text) {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[OILU]/g, (character) => LOOK_ALIKE_CHARACTERS[character]);
}

/** Returns `{code}`, or `{errorCode}` with `invalid_length` or `invalid_checksum`. */
export function parseSyncCode(text) {
  const code = normalizeSyncCode(text);
  if (code.length !== SYNC_CODE_LENGTH) return { errorCode: 'invalid_length' };
  return encodeEntropy(decodeEntropy(code)) === code ? { code } : { errorCode: 'invalid_checksum' };
}

/** `secret` selects the group on the server; `fingerprint` identifies it in unencrypted storage. */
export function deriveGroup(code) {
  return {
    code,
    secret: base64.encode(deriveBytes(code, 'secret', 32)),
    fingerprint: bytesToHex(deriveBytes(code, 'fingerprint', 8)),
  };
}

export const deriveRecordKey = (code) => deriveBytes(code, 'record-key', 32);
