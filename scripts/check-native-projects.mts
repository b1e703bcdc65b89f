// Runs the two steps of a native build that need no SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { findNativePackageDirectories, readPackageJson } from './native-packages';
import { PLATFORMS } from './release-bundle';
import type { Platform } from './release-bundle';

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Partial<Record<string, { platforms: Record<Platform, object | null> }>>;
}

const nativePackages = findNativePackageDirectories().map(readPackageJson);

function runNode(...nodeArguments: string[]): string {
  return execFileSync('node', nodeArguments, { encoding: 'utf8' });
}

function checkAutolinking(platform: Platform, config: AutolinkingConfig): void {
  if (!config.project[platform]) throw new Error(`Autolinking found no ${platform} project`);
  for (const { name } of nativePackages) {
    if (!config.dependencies[name]?.platforms[platform]) {
      throw new Error(`${name} is not autolinked on ${platform}. Make it a direct dependency.`);
    }
  }
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  const fileNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
    (filePath) => path.parse(filePath).name,
  );
  for (const { name, codegenConfig } of nativePackages) {
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    if (!fileNames.includes(codegenConfig.name)) {
      throw new Error(`Codegen wrote no ${codegenConfig.name} for ${name} on ${platform}`);
    }
  }
}

const config = JSON.parse(
  runNode('node_modules/react-native/cli.js', 'config'),
) as AutolinkingConfig;
for (const platform of PLATFORMS) {
  checkAutolinking(platform, config);
  checkCodegen(platform);
  console.log(`${platform}: ${nativePackages.length} libraries autolink, and codegen succeeds`);
}
