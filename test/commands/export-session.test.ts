import type { CommandContext } from '../../src/commands/context';
import { exportSession } from '../../src/commands/export-session';
import type { ExportFormat } from '../../src/formats/export/file-name';
import {
  buildBoard,
  buildPoints,
  buildSealedSession,
  buildSession,
  OTHER_ID,
} from '../support/builders';
import { readPdf } from '../support/read-pdf';
import { openSeededDevice } from '../support/seed';
import { tamperWithReadings } from '../support/tamper';
import type { TestDevice } from '../support/test-device';

const FORMATS: ExportFormat[] = ['json', 'pdf', 'csv'];
const points = buildPoints(2);
const sealed = buildSealedSession(points, ['3.3', '3.4']);
const draft = buildSession(points, ['3.35']);
const orphanedClone = buildSession(points, [], {
  sourceSessionId: OTHER_ID,
});

function openDevice(tier: 'free' | 'pro') {
  const sessions = [sealed, draft, orphanedClone];
  return openSeededDevice({ boards: [buildBoard()], points, sessions, isPro: tier === 'pro' });
}

async function shareExport(
  { device, context }: { device: TestDevice; context: CommandContext },
  sessionId: string,
  format: ExportFormat,
) {
  const result = await exportSession(context, sessionId, format);
  if (result.kind === 'ok') await result.file.share();
  const file = device.files.sharedFiles.at(-1);
  if (!file) throw new Error(`exportSession returned "${result.kind}", expected "ok"`);
  return file;
}

test.each<[ExportFormat, string, string]>([
  ['json', 'application/json', '{\n  "appFormat"'],
  ['pdf', 'application/pdf', '%PDF-'],
  ['csv', 'text/csv', '\uFEFFrefDes,'],
])('writes a %s file for a Pro user', async (format, mimeType, start) => {
  const file = await shareExport(await openDevice('pro'), sealed.session.id, format);

  expect(file.name).toMatch(new RegExp(`^Sensor-Hub-Golden-unit-\\d{8}\\.${format}$`));
  expect(file.mimeType).toBe(mimeType);
  expect(file.bytes.toString().slice(0, start.length)).toBe(start);
});

test.each<[ExportFormat, string]>([
  ['json', 'ok'],
  ['pdf', 'proRequired'],
  ['csv', 'proRequired'],
])('answers a free user who exports %s with %s', async (format, kind) => {
  const { context } = await openDevice('free');

  expect(await exportSession(context, sealed.session.id, format)).toMatchObject({ kind });
});

test.each(FORMATS)('refuses %s for a record edited since its last export', async (format) => {
  const { device, context } = await openDevice('pro');
  await exportSession(context, sealed.session.id, 'json');
  await tamperWithReadings(device, sealed.session.id);

  expect(await exportSession(context, sealed.session.id, format)).toEqual({
    kind: 'integrityFailed',
  });
});

test('does not ask for Pro to export a record that fails verification', async () => {
  const { device, context } = await openDevice('free');
  await tamperWithReadings(device, sealed.session.id);

  expect(await exportSession(context, sealed.session.id, 'pdf')).toEqual({
    kind: 'integrityFailed',
  });
});

test('refuses a session that does not exist', async () => {
  const { context } = await openDevice('pro');

  expect(await exportSession(context, 'absent', 'json')).toEqual({ kind: 'notFound' });
});

test('compares a report with the baseline of its board', async () => {
  const file = await shareExport(await openDevice('pro'), draft.session.id, 'pdf');

  expect(readPdf(file.bytes).lines).toContain('TP1 +3V3 3.3 3.35 V +0.05 +1.5 Pass Pass');
});

test('reports a baseline that fails verification instead of its values', async () => {
  const opened = await openDevice('pro');
  await tamperWithReadings(opened.device, sealed.session.id);

  const { text } = readPdf((await shareExport(opened, draft.session.id, 'pdf')).bytes);

  expect(text).toContain('The baseline, “Golden unit”, failed its integrity check.');
  expect(text).not.toContain('Difference from baseline');
});

test('says in the report that the source of a clone is absent', async () => {
  const file = await shareExport(await openDevice('pro'), orphanedClone.session.id, 'pdf');

  expect(readPdf(file.bytes).text).toContain('cloned from was not on the exporting device');
});
