// Builds and compiles both release bundles. Arguments are passed on to `react-native bundle`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { findToolingSources, getBundlePath, PLATFORMS, readBundleSources } from './release-bundle';
import type { Platform } from './release-bundle';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: Platform): void {
  const bundlePath = getBundlePath(platform);
  const outputDirectory = path.dirname(bundlePath);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Xcode and Gradle builds do not minify for Hermes either.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ];
  execFileSync('node', ['node_modules/react-native/cli.js', 'bundle', ...options], {
    stdio: 'inherit',
  });
}

function compileBundle(platform: Platform): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  const bundlePath = getBundlePath(platform);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermescPath}`,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

for (const platform of PLATFORMS) {
  buildBundle(platform);
  const toolingSources = findToolingSources(readBundleSources(platform));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains tooling: ${toolingSources.join(', ')}`);
  }
  compileBundle(platform);
  console.log(`Compiled ${getBundlePath(platform)}.hbc`);
}
