// Writes the data of the Licenses screen from the bundles in build/ and the native libraries.
// With --check, fails if the committed file differs.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { splitIntoParagraphs } from './license-text';
import { findNativePackageDirectories, readPackageJson } from './native-packages';
import { findPackageDirectories, PLATFORMS, readBundleSources } from './release-bundle';

const LICENSE_DIRECTORY = 'assets/licenses';
const OUTPUT_PATH = 'src/features/about/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Component {
  name: string;
  license: string;
  paths: string[];
}

function readPackageComponent(directory: string): Component {
  const { name, license } = readPackageJson(directory);
  if (typeof license !== 'string') throw new Error(`${name} declares no license`);
  const paths = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => `${directory}/${fileName}`);
  if (paths.length > 0) return { name, license, paths };
  const standardTextPath = `${LICENSE_DIRECTORY}/${license}.txt`;
  if (!existsSync(standardTextPath)) {
    throw new Error(`${name} ships no license file. Add ${standardTextPath}.`);
  }
  return { name, license, paths: [standardTextPath] };
}

function readComponents(): Component[] {
  const packageComponents = [
    ...findPackageDirectories(PLATFORMS.flatMap(readBundleSources)),
    ...findNativePackageDirectories(),
  ]
    .sort()
    .map(readPackageComponent);
  const nativeComponents = JSON.parse(
    readFileSync(`${LICENSE_DIRECTORY}/native-components.json`, 'utf8'),
  ) as Component[];
  const componentsByName = new Map(
    [...packageComponents, ...nativeComponents].map((component) => [component.name, component]),
  );
  const collator = new Intl.Collator('en', { ignorePunctuation: true });
  return [...componentsByName.values()].sort((left, right) =>
    collator.compare(left.name, right.name),
  );
}

/** Most licences share most paragraphs, so each distinct paragraph is stored once. */
function createCatalog(components: Component[]): object {
  const paragraphs: string[] = [];
  const entries = components.map(({ name, license, paths }) => {
    const paragraphIndexes = paths
      .flatMap((filePath) => splitIntoParagraphs(readFileSync(filePath, 'utf8')))
      .map((paragraph) => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      });
    return { name, license, paragraphIndexes };
  });
  return { entries, paragraphs };
}

const output = await format(JSON.stringify(createCatalog(readComponents())), {
  ...(await resolveConfig(OUTPUT_PATH)),
  filepath: OUTPUT_PATH,
});
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, output);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  throw new Error(`${OUTPUT_PATH} is out of date. Run "npm run bundle && npm run licenses".`);
}
