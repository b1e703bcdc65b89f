import type { Limits, Side } from '../../domain/types';

export const LIMIT_FIELDS = ['nominal', 'tolerance', 'min', 'max'] as const;

export type LimitField = (typeof LIMIT_FIELDS)[number];

export type ColumnField =
  | LimitField
  | 'refDes'
  | 'pin'
  | 'signalName'
  | 'unit'
  | 'toleranceType'
  | 'x'
  | 'y'
  | 'side'
  | 'instruction';

/** The index of the column that holds each field. */
export type ColumnIndexes = Partial<Record<ColumnField, number>>;

export type LengthUnit = 'mm' | 'cm' | 'mil' | 'in';

export interface TableRow {
  /** 1-based, as a spreadsheet or a text editor shows it. */
  rowNumber: number;
  cells: string[];
  /** The cells could not be assigned to the header's columns. */
  isMalformed: boolean;
}

/** A file split into text cells. Every format is read into this shape. */
export interface PointTable {
  format: 'table' | 'placement' | 'netlist';
  /** Null for space-padded and fixed-column files. */
  delimiter: string | null;
  columnNames: string[];
  /** The lines above the header, which may state the length unit. */
  titleLines: string[];
  rows: TableRow[];
  /** The row at which another header, or another row of units, starts a second table. */
  secondTableRowNumber?: number;
}

/** How cells are interpreted. They are detected from the file, and the user may change them. */
export interface ReadOptions {
  columns: ColumnIndexes;
  /** Applies to coordinates without a suffix. Null when unstated, which reads as millimetres. */
  lengthUnit: LengthUnit | null;
  /** Applies to rows without a side. */
  defaultSide: Side | null;
  /** The meaning of a tolerance without a sign or unit. Null refuses the row as ambiguous. */
  bareToleranceType: 'abs' | 'pct' | null;
}

/** One part, or one pad of a netlist. Text that the file lacks is ''; other fields are null. */
export interface PointRow {
  rowNumber: number;
  refDes: string;
  pin: string;
  signalName: string;
  instruction: string;
  /** In the file's own origin and sign. Both are null, or neither. */
  xMm: number | null;
  yMm: number | null;
  /** 'both': a through-hole pad. */
  side: Side | 'both' | null;
  /** Null when the file has no column for a unit or a limit. */
  limits: Limits | null;
  /** The row has a tolerance type, so `limits` is complete: a null value is intended. */
  isTypeStated: boolean;
  /** The bound without a column, in a file that has a column for the other one. */
  absentBound: 'min' | 'max' | null;
}

export interface RefusedRow extends Pick<PointRow, 'rowNumber' | 'refDes' | 'signalName'> {
  /** Shown to the user after the row number. */
  reason: string;
}

/** Refuses the row that is being read. `message` becomes the `reason` of a `RefusedRow`. */
export class RowError extends Error {}

const MAX_QUOTED_LENGTH = 24;

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Returns '' when the field has no column or the row ends before it. */
export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}
