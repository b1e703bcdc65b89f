import type { FileService, OutputFile, PickedFile } from '../src/services/file-service';

/** Sharing and saving both download the file. */
export const browserFiles: FileService = {
  pickFile,
  createOutputFile: (name, mimeType) => Promise.resolve(createOutputFile(name, mimeType)),
  readAsset: async (source) => new Uint8Array(await (await fetch(String(source))).arrayBuffer()),
};

export function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    discard: () => Promise.resolve(),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file) : null);
    };
    input.click();
  });
}

function createOutputFile(name: string, mimeType: string): OutputFile {
  const parts: BlobPart[] = [];

  function appendPart(part: BlobPart): Promise<void> {
    parts.push(part);
    return Promise.resolve();
  }

  function downloadFile(): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    link.download = name;
    link.click();
    return Promise.resolve();
  }

  return {
    name,
    appendText: appendPart,
    appendBytes: (bytes) => appendPart(bytes.slice()),
    share: downloadFile,
    saveToDevice: () => downloadFile().then(() => 'saved'),
  };
}
