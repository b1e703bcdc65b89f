import { dependencies } from '../../../package.json';
import { loadLicenses } from '../../../src/features/about/load-licenses';

test('every dependency of the app has an entry', async () => {
  const names = (await loadLicenses()).map((entry) => entry.name);
  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test('every entry has a text', async () => {
  const entries = await loadLicenses();
  expect(entries.filter((entry) => entry.paragraphs.length === 0)).toEqual([]);
});
