import { fileURLToPath } from 'node:url';
import {
  convertPathToUri,
  convertUriToPath,
  getParentDirectory,
  locateFontAsset,
} from '../../../src/services/native/file-paths';

const PATHS = ['/cache/Rev #2 50% Ω.pdf', '/cache/a?b=c&d.csv', '/cache/%20.json', '/缓存/🔧.json'];

test.each(PATHS)('a URL parser reads the URI of %s as that path', (path) => {
  expect(fileURLToPath(convertPathToUri(path))).toBe(path);
});

test.each(PATHS)('%s survives conversion to a URI and back', (path) => {
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

test('a content URI is not converted to a path', () => {
  expect(() => convertUriToPath('content://downloads/1')).toThrow('must be a file URI');
});

test('the parent directory omits only the last path segment', () => {
  expect(getParentDirectory('/cache/1234/picked-file')).toBe('/cache/1234');
});

describe('locateFontAsset', () => {
  test('a debug build loads the font from the Metro server', () => {
    const url = 'http://localhost:8081/assets/Inter.ttf?platform=ios';
    expect(locateFontAsset(url)).toEqual({ kind: 'url', url });
  });

  test('an iOS release reads the decoded path in the app bundle', () => {
    expect(locateFontAsset('file:///Bench%20Record.app/assets/Inter.ttf')).toEqual({
      kind: 'file',
      path: '/Bench Record.app/assets/Inter.ttf',
    });
  });

  test('an Android release reads a raw resource, which react-native-fs names with its extension', () => {
    expect(locateFontAsset('assets_fonts_inter')).toEqual({
      kind: 'resource',
      fileName: 'assets_fonts_inter.ttf',
    });
  });
});
