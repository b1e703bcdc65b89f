import { useCallback, useMemo, useState } from 'react';
import type { ImportRequest } from '../../commands/import-points';
import type { Board, Outline, TestPoint } from '../../domain/types';
import { listCandidates } from '../../formats/import/candidates';
import type { Candidates } from '../../formats/import/candidates';
import { listUnmatchedLimitColumns } from '../../formats/import/columns';
import type { PointFile } from '../../formats/import/parse-point-file';
import { detectNegatedBottomX, planFrame } from '../../formats/import/placement';
import { isWritten, planRows } from '../../formats/import/plan-import';
import type { ImportChoices, PlannedRow } from '../../formats/import/plan-import';
import type { ReadOptions } from '../../formats/import/point-table';
import { readRows } from '../../formats/import/read-rows';

export interface ImportTarget {
  board: Board;
  activePoints: TestPoint[];
}

/** The user's choices for one file, and what importing it with them would do. */
export interface ImportState {
  options: ReadOptions;
  /** The names of unused columns that may hold limits. */
  unmatchedLimitColumns: string[];
  request: ImportRequest;
  /** The board's outline after the import. */
  outline: Outline;
  testPoints: PlannedRow[];
  otherParts: PlannedRow[];
  refusedRows: Candidates['refusedRows'];
  selectedRows: ReadonlySet<PlannedRow>;
  /** The selected rows that add or update a point. */
  writtenRows: PlannedRow[];
  hasChanges: boolean;
  setOptions: (options: ReadOptions) => void;
  setChoices: (choices: Partial<ImportChoices>) => void;
  selectRows: (rows: readonly PlannedRow[], isSelected: boolean) => void;
}

export function useImportState(
  { board, activePoints }: ImportTarget,
  file: PointFile,
): ImportState {
  const [options, setOptions] = useState(file.options);
  const [choices, setAllChoices] = useState<Partial<ImportChoices>>({});
  // Keyed by row number, so that the selection survives a change of columns or units.
  const [selection, setSelection] = useState<ReadonlyMap<number, boolean>>(new Map());

  const { parts, candidates, unmatchedLimitColumns, isBottomNegated } = useMemo(() => {
    const result = options === file.options ? file : readRows(file.table, options);
    return {
      parts: result.rows,
      candidates: listCandidates(result, file.table.format),
      unmatchedLimitColumns: listUnmatchedLimitColumns(file.table, options.columns),
      isBottomNegated: detectNegatedBottomX(board, activePoints, result.rows),
    };
  }, [file, options, board, activePoints]);

  const { flipsBottomX = isBottomNegated, existingPoints = 'skip' } = choices;
  const { frame, testPoints, otherParts } = useMemo(() => {
    const rowChoices = { flipsBottomX, existingPoints };
    const cadFrame = planFrame(board, activePoints, parts, flipsBottomX);
    return {
      frame: cadFrame,
      testPoints: planRows(candidates.testPoints, activePoints, cadFrame, rowChoices),
      otherParts: planRows(candidates.otherParts, activePoints, cadFrame, rowChoices),
    };
  }, [board, activePoints, parts, candidates, flipsBottomX, existingPoints]);

  const selectRows = useCallback((rows: readonly PlannedRow[], isSelected: boolean) => {
    setSelection((previous) => {
      const next = new Map(previous);
      for (const { row } of rows) next.set(row.rowNumber, isSelected);
      return next;
    });
  }, []);

  const selectedRows = [
    ...testPoints.filter(({ row }) => selection.get(row.rowNumber) ?? true),
    ...otherParts.filter(({ row }) => selection.get(row.rowNumber) ?? false),
  ];
  return {
    options,
    unmatchedLimitColumns,
    request: { rows: selectedRows.map(({ row }) => row), parts, flipsBottomX, existingPoints },
    outline: frame ?? board,
    testPoints,
    otherParts,
    refusedRows: candidates.refusedRows,
    selectedRows: new Set(selectedRows),
    writtenRows: selectedRows.filter(isWritten),
    hasChanges: options !== file.options || selection.size > 0,
    setOptions,
    setChoices: (changed) => {
      setAllChoices({ ...choices, ...changed });
    },
    selectRows,
  };
}
