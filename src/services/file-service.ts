/** A private copy of the file that the user picked. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** `offset + byteCount` must not exceed the file's `byteCount`. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the private copy. */
  discard(): Promise<void>;
}

/** A temporary file that the app writes and then hands to the system. */
export interface OutputFile {
  name: string;
  /** Appends `text` as UTF-8. It must not end inside a surrogate pair. */
  appendText(text: string): Promise<void>;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet. The platforms do not report reliably whether the user shared. */
  share(): Promise<void>;
  saveToDevice(): Promise<'saved' | 'cancelled'>;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  createOutputFile(name: string, mimeType: string): Promise<OutputFile>;
  /** `source` is the default export of an imported `.ttf` file. */
  readAsset(source: number | string): Promise<Uint8Array>;
}
