const nodeTextDecoder = globalThis.TextDecoder;

beforeEach(async () => {
  jest.resetModules();
  // The library's Node build reads Node's TextDecoder on import. Its Hermes build does not.
  await import('@exodus/bytes/encoding.js');
});

afterEach(() => {
  globalThis.TextDecoder = nodeTextDecoder;
});

test('an engine without TextDecoder gets one that decodes UTF-16 font names', async () => {
  Reflect.deleteProperty(globalThis, 'TextDecoder');
  await import('../../../src/services/native/install-text-decoder');
  expect(new TextDecoder('utf-16be').decode(Uint8Array.of(0x03, 0xa9))).toBe('Ω');
});
