import { findPackageDirectories, findToolingSources } from '../../scripts/release-bundle';

test.each(['dev/browser-files.ts', 'test/fakes/fake-files.ts'])(
  '%s counts as tooling',
  (source) => {
    expect(findToolingSources(['index.js', source])).toEqual([source]);
  },
);

test("a library's own dev directory does not count as tooling", () => {
  expect(findToolingSources(['node_modules/library/dev/index.js'])).toEqual([]);
});

test.each([
  ['node_modules/yup/index.js', ['node_modules/yup']],
  ['node_modules/@scope/name/lib/index.js', ['node_modules/@scope/name']],
  ['node_modules/outer/node_modules/inner/index.js', ['node_modules/outer/node_modules/inner']],
  ['src/App.tsx', []],
])('%s belongs to %j', (source, expected) => {
  expect(findPackageDirectories([source])).toEqual(expected);
});
