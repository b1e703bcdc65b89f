import type { CreateSha256 } from '../domain/checksum';
import type { DecimalSeparator } from '../domain/quantity';
import type { FileService } from './file-service';
import type { PurchaseStore } from './purchase-store';
import type { SqlConnection } from './sql-connection';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  openSqlConnection: () => Promise<SqlConnection>;
  createSha256: CreateSha256;
  /** Returns a lower-case UUID. */
  createId: () => string;
  getCurrentTime: () => Date;
  decimalSeparator: DecimalSeparator;
  files: FileService;
  purchaseStore: PurchaseStore;
  setKeepAwake: (isEnabled: boolean) => void;
  copyText: (text: string) => void;
}
