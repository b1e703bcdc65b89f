import { compareDesignators, getDesignatorKey } from '../../domain/designators';
import { MAX_LENGTHS } from '../../domain/field-limits';
import type { PointRow, PointTable, RefusedRow } from './point-table';
import type { ReadRowsResult } from './read-rows';

/** The rows that can become points. Their designators are unique. */
export interface Candidates {
  /** Selected at the start. */
  testPoints: PointRow[];
  otherParts: PointRow[];
  refusedRows: RefusedRow[];
}

export function listCandidates(
  { rows, refusedRows: unreadRows }: ReadRowsResult,
  format: PointTable['format'],
): Candidates {
  const acceptedByKey = new Map<string, PointRow>();
  const refusedRows = [...unreadRows];
  for (const row of format === 'netlist' ? namePads(rows) : rows) {
    const key = getDesignatorKey(row.refDes);
    const earlier = acceptedByKey.get(key);
    const reason = earlier
      ? `${earlier.refDes} is already used in row ${earlier.rowNumber}.`
      : findLengthError(row);
    if (reason === null) acceptedByKey.set(key, row);
    else refusedRows.push({ ...row, reason });
  }
  refusedRows.sort((left, right) => left.rowNumber - right.rowNumber);

  const accepted = [...acceptedByKey.values()];
  // A spreadsheet is in measuring order and lists only points. A CAD file lists every part.
  const isPartList =
    format !== 'table' ||
    (accepted.some(isTestPoint) && accepted.every((row) => row.xMm !== null && !row.limits));
  if (!isPartList) return { testPoints: accepted, otherParts: [], refusedRows };
  accepted.sort((left, right) => compareDesignators(left.refDes, right.refDes));
  return {
    testPoints: accepted.filter(isTestPoint),
    otherParts: accepted.filter((row) => !isTestPoint(row)),
    refusedRows,
  };
}

function isTestPoint({ refDes }: PointRow): boolean {
  return /^TP/i.test(refDes);
}

/** A part on one net is one candidate. Any other has one per pin, such as "U5.3". */
function namePads(pads: PointRow[]): PointRow[] {
  const partPads = pads.filter(({ refDes }) => refDes !== '' && refDes.toUpperCase() !== 'VIA');
  const firstNets = new Map<string, string>();
  const multiNetParts = new Set<string>();
  for (const { refDes, signalName } of partPads) {
    if (!firstNets.has(refDes)) firstNets.set(refDes, signalName);
    if (firstNets.get(refDes) !== signalName) multiNetParts.add(refDes);
  }
  const netsByKey = new Map<string, Set<string>>();
  return partPads.flatMap((pad) => {
    const name = multiNetParts.has(pad.refDes) ? `${pad.refDes}.${pad.pin}` : pad.refDes;
    const nets = netsByKey.get(getDesignatorKey(name)) ?? new Set();
    if (nets.has(pad.signalName)) return [];
    netsByKey.set(getDesignatorKey(name), nets.add(pad.signalName));
    // The format cuts designators to six characters and pins to four, so names can collide.
    return { ...pad, refDes: nets.size === 1 ? name : `${name}#${nets.size}` };
  });
}

function findLengthError({ refDes, signalName, instruction, limits }: PointRow): string | null {
  const fields = [
    { label: 'designator', text: refDes, maxLength: MAX_LENGTHS.refDes },
    { label: 'signal name', text: signalName, maxLength: MAX_LENGTHS.signalName },
    { label: 'unit', text: limits?.unit ?? '', maxLength: MAX_LENGTHS.unit },
    { label: 'instruction', text: instruction, maxLength: MAX_LENGTHS.note },
  ];
  const field = fields.find(({ text, maxLength }) => text.length > maxLength);
  return field ? `the ${field.label} is longer than ${field.maxLength} characters.` : null;
}
