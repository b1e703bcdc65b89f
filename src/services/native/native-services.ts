import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createHash, randomUUID } from 'react-native-quick-crypto';
import type { Sha256 } from '../../domain/checksum';
import { getDecimalSeparator } from '../decimal-separator';
import { openOpSqliteConnection } from '../op-sqlite-connection';
import type { Services } from '../services';
import type { SqlConnection } from '../sql-connection';
import { iapLibrary } from './iap-library';
import { IapPurchaseStore } from './iap-purchase-store';
import { createNativeOutputFile } from './output-files';
import { pickNativeFile } from './picked-files';
import { readNativeAsset } from './read-native-asset';

export function createNativeServices(): Services {
  return {
    openSqlConnection,
    createSha256,
    createId: () => randomUUID(),
    getCurrentTime: () => new Date(),
    decimalSeparator: getDecimalSeparator(),
    files: {
      pickFile: pickNativeFile,
      createOutputFile: createNativeOutputFile,
      readAsset: readNativeAsset,
    },
    purchaseStore: new IapPurchaseStore({
      iap: iapLibrary,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      getCurrentTime: () => new Date(),
    }),
    setKeepAwake,
    copyText: (text) => {
      Clipboard.setString(text);
    },
  };
}

/** Keeps the database out of system backups. On Android the manifest does that. */
async function openSqlConnection(): Promise<SqlConnection> {
  if (Platform.OS === 'android') return openOpSqliteConnection();
  if (!LibraryDirectoryPath) throw new Error('react-native-fs gave no LibraryDirectoryPath');
  // A flag on the directory also covers SQLite's journal files.
  const directory = `${LibraryDirectoryPath}/database`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return openOpSqliteConnection(directory);
}

function createSha256(): Sha256 {
  const hash = createHash('sha256');
  return {
    update: (text) => void hash.update(text),
    digestHex: () => hash.digest('hex'),
  };
}

function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) activateKeepAwake();
  else deactivateKeepAwake();
}
