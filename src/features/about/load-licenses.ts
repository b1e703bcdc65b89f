export interface LicenseEntry {
  name: string;
  /** An SPDX expression, where one exists. */
  license: string;
  paragraphs: string[];
}

/** `npm run licenses` generates licenses.json. The dynamic import keeps it out of start-up. */
export async function loadLicenses(): Promise<LicenseEntry[]> {
  const { default: catalog } = await import('./licenses.json');
  return catalog.entries.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    paragraphs: paragraphIndexes.flatMap((index) => catalog.paragraphs[index] ?? []),
  }));
}
