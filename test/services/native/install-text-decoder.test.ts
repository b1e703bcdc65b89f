const nodeTextDecoder = globalThis.TextDecoder;

beforeEach(async () => {
  jest.resetModules();
  // The library's Node build reads Node's TextDecoder on import. Its Hermes build does not.
  await import('@exodus/bytes/encoding.js');
});

afterEach(() => {
  globalThis.TextDecoder = nodeTextDecoder;
});

test('installs a TextDecoder that decodes UTF-16 font names', async () => {
  await import('../../../src/services/native/install-text-decoder');
  expect(TextDecoder).not.toBe(nodeTextDecoder);
  expect(new TextDecoder('utf-16be').decode(Uint8Array.of(0x03, 0xa9))).toBe('Ω');
});
