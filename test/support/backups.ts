import stringifyCanonical from 'fast-json-stable-stringify';
import { createBackup } from '../../src/commands/backup';
import type { CommandContext } from '../../src/commands/context';
import { checkBackup, mergeBackup, replaceWithBackup } from '../../src/commands/restore';
import { hashText } from '../../src/domain/checksum';
import type { BackupRecords } from '../../src/formats/backup/backup-file';
import { readBackup } from '../../src/formats/backup/read-backup';
import { createPickedFile } from '../fakes/fake-files';
import type { FakeFiles } from '../fakes/fake-files';
import type { Seed } from './seed';
import { createSha256 } from './test-device';

export type BackupJson = BackupRecords & Record<string, unknown>;

export async function ignoreProgress() {}

/** Returns a backup file that holds `seed`, without a checksum. It shares no object with `seed`. */
export function buildBackupJson({ boards = [], points = [], sessions = [] }: Seed): BackupJson {
  const file = {
    appFormat: 'bench-record',
    schemaVersion: 1,
    createdAt: '2027-01-04T09:00:00.000Z',
    boards,
    testPoints: points,
    sessions: sessions.map(({ session }) => session),
    readings: sessions.flatMap(({ readings }) => readings),
  };
  return JSON.parse(JSON.stringify(file));
}

/** Returns the text of `file` with a correct file checksum, so that the later checks are reached. */
export function formatWithChecksum(file: object): string {
  const checksum = hashText(stringifyCanonical({ ...file, checksum: undefined }), createSha256);
  return stringifyCanonical({ ...file, checksum });
}

export function buildBackupText(seed: Seed): string {
  return formatWithChecksum(buildBackupJson(seed));
}

export function readBackupContent(content: string | Uint8Array) {
  return readBackup(createPickedFile('backup.json', content), createSha256, ignoreProgress);
}

/** Runs Back up all, and returns the text of its single file. */
export async function backUpToText(context: CommandContext, omittedSessionIds: string[] = []) {
  const result = await createBackup(context, ignoreProgress, omittedSessionIds);
  if (result.kind !== 'ok') throw new Error(`createBackup returned ${JSON.stringify(result)}`);
  await result.files[0]?.output.share();
  return String((context.services.files as FakeFiles).sharedFiles.at(-1)?.bytes);
}

/** Throws when `text` is refused. */
export async function checkBackupText(context: CommandContext, text: string) {
  const backup = await checkBackup(context, createPickedFile('backup.json', text), ignoreProgress);
  if (backup.kind === 'refused') throw new Error(`Refused: ${JSON.stringify(backup.problem)}`);
  return backup;
}

export async function mergeBackupText(context: CommandContext, text: string) {
  return mergeBackup(context, (await checkBackupText(context, text)).contents, ignoreProgress);
}

export async function replaceWithBackupText(context: CommandContext, text: string) {
  const { contents } = await checkBackupText(context, text);
  return replaceWithBackup(context, contents, ignoreProgress);
}
