import { existsSync, readdirSync, readFileSync } from 'node:fs';

interface PackageJson {
  name: string;
  license?: string;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

export function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')) as PackageJson;
}

/** Returns the installed production libraries with native code, direct dependencies or not. */
export function findNativePackageDirectories(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, { dev?: boolean }>;
  };
  return Object.entries(packages)
    .filter(([directory, { dev }]) => !dev && hasNativeCode(directory))
    .map(([directory]) => directory);
}

function hasNativeCode(directory: string): boolean {
  return (
    existsSync(`${directory}/android`) &&
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}
