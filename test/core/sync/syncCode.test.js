import { hkdfSync } from 'node:crypto';
import { createSyncCode, deriveGroup, deriveRecordKey, parseSyncCode } from '../../../src/core/sync/syncCode';

// The bytes 0 to 15, followed by their checksum.
const CODE = '000G40R40M30E209185GR38E1YZ4BJS6';
const ENTROPY = Uint8Array.from({ length: 16 }, (_, index) => index);

test('creates distinct codes of 32 Crockford characters that parse', () => {
  const code = createSyncCode();
  expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{32}$/);
  expect(parseSyncCode(code)).toEqual({ code });
  expect(createSyncCode()).not.toBe(code);
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and line breaks', ` ${CODE.replace(/.{4}/g, '$& ')}\n`],
  ['dashes of any kind', CODE.replace(/.{8}/g, '$&–').replace('G', 'G-')],
  ['O for zero and l for one', CODE.replace(/0/g, 'o').replace(/1/g, 'l')],
  ['I for one', CODE.replace(/1/g, 'I')],
  ['full-width and invisible characters', `\u200b${CODE.replace('G', 'Ｇ')}\u00a0`],
])('accepts %s', (_description, text) => {
  expect(parseSyncCode(text)).toEqual({ code: CODE });
});

test.each(['', CODE.slice(1), `${CODE}0`])('rejects the length of "%s"', (text) => {
  expect(parseSyncCode(text)).toEqual({ errorCode: 'invalid_length' });
});

test('detects every single-character substitution', () => {
  const alteredCodes = [...CODE].flatMap((original, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ']
      .filter((character) => character !== original)
      .map((character) => CODE.slice(0, index) + character + CODE.slice(index + 1)),
  );
  expect(alteredCodes.filter((text) => parseSyncCode(text).errorCode !== 'invalid_checksum')).toEqual([]);
});

test('derives the secret and the record key with the documented HKDF parameters', () => {
  const deriveExpected = (purpose) =>
    Buffer.from(hkdfSync('sha256', ENTROPY, 'evensay-sync-v1', purpose, 32));
  expect(deriveGroup(CODE).secret).toBe(deriveExpected('secret').toString('base64'));
  expect([...deriveRecordKey(CODE)]).toEqual([...deriveExpected('record-key')]);
});
