import { parsePointFile } from '../../src/formats/import/parse-point-file';

export function parseLines(lines: string[], fileName = 'points.csv') {
  return parseBytes(Buffer.from(lines.join('\n')), fileName);
}

/** Throws unless the file is parsed. */
export function parseBytes(bytes: Uint8Array, fileName = 'points.csv') {
  const result = parsePointFile(bytes, fileName);
  if (result.kind !== 'parsed') throw new Error(`${fileName}: result is ${JSON.stringify(result)}`);
  return result;
}

interface PadFields {
  net?: string;
  refDes?: string;
  pin?: string;
  /** The text from the access code on. */
  position?: string;
}

/** Returns an IPC-D-356 record for a surface-mount pad. */
export function formatPadRecord({
  net = 'GND',
  refDes = 'TP1',
  pin = '1',
  position = 'A01X+010000Y+005000',
}: PadFields = {}) {
  return `327${net.padEnd(17)}${refDes.padEnd(6)}-${pin.padEnd(11)}${position}X0276Y0000R000S1`;
}
