import { compareByChange } from '../../domain/comparison';
import type { ComparedPoint, Comparison, ComparisonCategory } from '../../domain/comparison';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { ColorName } from '../../theme/colors';

export type SortOrder = 'change' | 'board';

export type ComparisonItem =
  | { type: 'header'; key: string; title: string; color: ColorName; count: number }
  | { type: 'point'; key: string; compared: ComparedPoint }
  | { type: 'removed'; key: string; measured: MeasuredPoint };

const SECTIONS: { category: ComparisonCategory; title: string; color: ColorName }[] = [
  { category: 'regression', title: 'Regressions: pass → fail', color: 'fail' },
  { category: 'newFailure', title: 'Failing, with no baseline verdict', color: 'fail' },
  { category: 'stillFailing', title: 'Still failing', color: 'fail' },
  { category: 'fixed', title: 'Fixed: fail → pass', color: 'pass' },
  { category: 'stillPassing', title: 'Still passing', color: 'text' },
  { category: 'recorded', title: 'Recorded without limits', color: 'text' },
  { category: 'notCompared', title: 'Not compared: a reading is missing', color: 'text' },
  { category: 'added', title: 'Added since the baseline', color: 'text' },
];

/** Returns the sections that have points, regressions first, as one flat list. */
export function listComparisonItems(
  { points, removedPoints }: Comparison,
  sortOrder: SortOrder,
): ComparisonItem[] {
  const sortedPoints = sortOrder === 'change' ? [...points].sort(compareByChange) : points;
  const sectionItems = SECTIONS.flatMap(({ category, title, color }) =>
    addHeader(
      title,
      color,
      sortedPoints
        .filter((compared) => compared.category === category)
        .map((compared) => ({ type: 'point', key: compared.current.point.id, compared })),
    ),
  );
  const removedItems = addHeader(
    'Removed since the baseline',
    'text',
    removedPoints.map((measured) => ({ type: 'removed', key: measured.point.id, measured })),
  );
  return [...sectionItems, ...removedItems];
}

function addHeader(title: string, color: ColorName, items: ComparisonItem[]): ComparisonItem[] {
  if (items.length === 0) return [];
  return [{ type: 'header', key: title, title, color, count: items.length }, ...items];
}
