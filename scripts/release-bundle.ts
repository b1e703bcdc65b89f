import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const TOOLING_PATTERN = /^(dev|test|e2e|bench|scripts)\//;
const PACKAGE_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

export function getBundlePath(platform: Platform): string {
  return `build/${platform}/index.bundle`;
}

/** Returns every file in a built bundle, relative to the project root. */
export function readBundleSources(platform: Platform): string[] {
  const sourceMap = readFileSync(`${getBundlePath(platform)}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  return sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}

export function findToolingSources(sources: string[]): string[] {
  return sources.filter((source) => TOOLING_PATTERN.test(source));
}

/** Returns the innermost package directory of each source that belongs to a package. */
export function findPackageDirectories(sources: string[]): string[] {
  return [...new Set(sources.flatMap((source) => PACKAGE_PATTERN.exec(source)?.[0] ?? []))];
}
