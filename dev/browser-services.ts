import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Sha256 } from '../src/domain/checksum';
import { getDecimalSeparator } from '../src/services/decimal-separator';
import { openOpSqliteConnection } from '../src/services/op-sqlite-connection';
import type { Services } from '../src/services/services';
import { browserFiles } from './browser-files';
import { createBrowserPurchaseStore } from './browser-purchase-store';

export function createBrowserServices(): Services {
  return {
    openSqlConnection: () => openOpSqliteConnection(),
    createSha256,
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    decimalSeparator: getDecimalSeparator(),
    files: browserFiles,
    purchaseStore: createBrowserPurchaseStore(),
    // A development machine manages its own display.
    setKeepAwake: () => undefined,
    copyText: (text) => void navigator.clipboard.writeText(text),
  };
}

/** Web Crypto has no incremental digest. */
function createSha256(): Sha256 {
  const hash = sha256.create();
  return {
    update: (text) => void hash.update(utf8ToBytes(text)),
    digestHex: () => bytesToHex(hash.digest()),
  };
}
