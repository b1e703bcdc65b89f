import { randomBytes } from 'node:crypto';
import {
  CHUNK_BYTE_COUNT,
  isOutputExpired,
  splitIntoChunks,
} from '../../../src/services/native/output-rules';

describe('splitIntoChunks', () => {
  test.each([
    [0, []],
    [CHUNK_BYTE_COUNT, [CHUNK_BYTE_COUNT]],
    [CHUNK_BYTE_COUNT + 1, [CHUNK_BYTE_COUNT, 1]],
  ])('splits %i bytes into chunks of %j', (byteCount, expected) => {
    const chunks = splitIntoChunks(new Uint8Array(byteCount));
    expect(chunks.map((chunk) => chunk.length)).toEqual(expected);
  });

  test('keeps every byte in order', () => {
    const bytes = randomBytes(2.5 * CHUNK_BYTE_COUNT);
    expect(Buffer.concat(splitIntoChunks(bytes)).equals(bytes)).toBe(true);
  });
});

describe('isOutputExpired', () => {
  const now = new Date('2027-01-02T12:00:00.000Z');

  test('keeps a file for 24 hours', () => {
    expect(isOutputExpired(new Date('2027-01-01T12:00:00.000Z'), now)).toBe(false);
  });

  test('expires a file after 24 hours', () => {
    expect(isOutputExpired(new Date('2027-01-01T11:59:59.999Z'), now)).toBe(true);
  });

  test('expires a file without a modification time', () => {
    expect(isOutputExpired(null, now)).toBe(true);
  });
});
