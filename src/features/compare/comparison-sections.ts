import { compareByChange, COMPARISON_CATEGORIES } from '../../domain/comparison';
import type { ComparedPoint, Comparison, ComparisonCategory } from '../../domain/comparison';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { ColorName } from '../../theme/colors';

export type SortOrder = 'change' | 'board';

export type ComparisonItem =
  | { type: 'header'; key: string; title: string; color: ColorName; count: number }
  | { type: 'point'; key: string; compared: ComparedPoint }
  | { type: 'removed'; key: string; measured: MeasuredPoint };

interface Section {
  title: string;
  color: ColorName;
}

const SECTIONS: Record<ComparisonCategory, Section> = {
  regression: { title: 'Regressions: pass → fail', color: 'fail' },
  newFailure: { title: 'Failing, with no baseline verdict', color: 'fail' },
  stillFailing: { title: 'Still failing', color: 'fail' },
  fixed: { title: 'Fixed: fail → pass', color: 'pass' },
  stillPassing: { title: 'Still passing', color: 'text' },
  recorded: { title: 'Recorded without limits', color: 'text' },
  notCompared: { title: 'Not compared: a reading is missing', color: 'text' },
  added: { title: 'Added since the baseline', color: 'text' },
};

/** Returns the sections that have points, regressions first, as one flat list. */
export function listComparisonItems(
  { points, removedPoints }: Comparison,
  sortOrder: SortOrder,
): ComparisonItem[] {
  const sortedPoints = sortOrder === 'change' ? [...points].sort(compareByChange) : points;
  const sectionItems = COMPARISON_CATEGORIES.flatMap((category) =>
    addHeader(
      SECTIONS[category],
      sortedPoints
        .filter((compared) => compared.category === category)
        .map((compared) => ({ type: 'point', key: compared.current.point.id, compared })),
    ),
  );
  const removedItems = addHeader(
    { title: 'Removed since the baseline', color: 'text' },
    removedPoints.map((measured) => ({ type: 'removed', key: measured.point.id, measured })),
  );
  return [...sectionItems, ...removedItems];
}

function addHeader({ title, color }: Section, items: ComparisonItem[]): ComparisonItem[] {
  if (items.length === 0) return [];
  return [{ type: 'header', key: title, title, color, count: items.length }, ...items];
}
