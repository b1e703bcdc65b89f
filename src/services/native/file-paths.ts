// react-native-fs takes plain paths, while the share sheet and the picker exchange encoded URIs.

const FILE_SCHEME = 'file://';

export type AssetLocation =
  | { kind: 'url'; url: string }
  | { kind: 'file'; path: string }
  | { kind: 'resource'; fileName: string };

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`uri must be a file URI, but is "${uri}"`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Interprets the URI that `Image.resolveAssetSource` gives for a `.ttf` asset: the Metro server
 * in a debug build, a file in an iOS release, and a `res/raw` name in an Android release.
 */
export function locateFontAsset(uri: string): AssetLocation {
  if (/^https?:\/\//.test(uri)) return { kind: 'url', url: uri };
  if (uri.startsWith(FILE_SCHEME)) return { kind: 'file', path: convertUriToPath(uri) };
  return { kind: 'resource', fileName: `${uri}.ttf` };
}
