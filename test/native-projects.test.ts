import { existsSync, readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { version } from '../package.json';
import { findNativePackageDirectories } from '../scripts/native-packages';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';
import { FONTS } from '../src/theme/typography';

const XCODE_PROJECT = 'ios/BenchRecord.xcodeproj/project.pbxproj';
const ANDROID_MAIN = 'android/app/src/main';

function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of every match. */
function findMatches(paths: string[], pattern: RegExp) {
  return paths.flatMap((path) => [...readText(path).matchAll(pattern)].map((match) => match[1]));
}

test('the iOS version equals the version in package.json', () => {
  expect(findMatches([XCODE_PROJECT], /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
});

test.each([
  'ios/BenchRecord/AppDelegate.swift',
  `${ANDROID_MAIN}/java/com/benchrecord/app/MainActivity.kt`,
])('%s starts the component that index.js registers', (path) => {
  expect(readText(path)).toContain(`"${appName}"`);
});

describe.each(Object.values(FONTS))('the font %s', (font) => {
  test('is linked on iOS', () => {
    expect(readText('ios/BenchRecord/Info.plist')).toContain(`<string>${font}.ttf</string>`);
    expect(readText(XCODE_PROJECT)).toContain(`${font}.ttf in Resources`);
  });

  test('is linked on Android', () => {
    const linkedFont = readFileSync(`${ANDROID_MAIN}/assets/fonts/${font}.ttf`);
    expect(linkedFont.equals(readFileSync(`assets/fonts/${font}.ttf`))).toBe(true);
  });
});

test('an Android release removes each permission that the app or an npm library declares', () => {
  const appManifests = ['main', 'release'].map(
    (sourceSet) => `android/app/src/${sourceSet}/AndroidManifest.xml`,
  );
  const libraryManifests = findNativePackageDirectories()
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path));
  const declaredPermissions = findMatches(
    [...appManifests, ...libraryManifests],
    /<uses-permission\s+android:name="([^"]+)"/g,
  );
  const removedPermissions = findMatches(appManifests, /"([^"]+)" tools:node="remove"/g);
  expect(new Set(removedPermissions)).toEqual(new Set(declaredPermissions));
});

test('only the Android debug build is signed with the debug key', () => {
  const pattern = /(\w+) \{\s+signingConfig signingConfigs\.debug/g;
  expect(findMatches(['android/app/build.gradle'], pattern)).toEqual(['debug']);
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('the Android colors in %s equal the theme', (directory, colors) => {
  const colorsPath = `${ANDROID_MAIN}/res/${directory}/colors.xml`;
  expect(findMatches([colorsPath], />(#\w+)</g)).toEqual([colors.surface, colors.accent]);
});
