import { formatOutline } from '../../domain/board-format';
import { formatPointName } from '../../domain/measured-points';
import { formatLimits, formatValueWithUnit } from '../../domain/reading-format';
import type { ChangedPoint, PointField, SnapshotUpdate } from '../../domain/snapshot-update';
import type { TestPoint } from '../../domain/types';

export interface UpdateSection {
  title: string;
  isDestructive?: boolean;
  items: { name: string; detail: string }[];
}

/** Returns the non-empty sections of the confirmation, losses first. */
export function listUpdateSections(update: SnapshotUpdate): UpdateSection[] {
  const { boardSnapshot } = update.content.session;
  const boardItem = {
    name: `${boardSnapshot.name} ${boardSnapshot.revisionLabel}`.trimEnd(),
    detail: formatOutline(boardSnapshot),
  };
  const sections: UpdateSection[] = [
    {
      title: 'Readings that will be dropped',
      isDestructive: true,
      items: update.dropped.map((measured) => ({
        name: formatPointName(measured.point),
        detail: joinPresent([
          formatValueWithUnit(measured),
          measured.reading?.skipped && 'skipped',
          measured.reading?.note && 'note',
        ]),
      })),
    },
    { title: 'Added', items: update.added.map(describePoint) },
    {
      title: 'Changed',
      items: [
        ...update.changed.map((change) => ({
          name: formatPointName(change.after.point),
          detail: describeChange(change),
        })),
        ...(update.isReordered ? [{ name: 'Order', detail: 'as on the board' }] : []),
        ...(update.isBoardChanged ? [boardItem] : []),
      ],
    },
    { title: 'Removed', items: update.removed.map(describePoint) },
  ];
  return sections.filter(({ items }) => items.length > 0);
}

function describePoint(point: TestPoint): UpdateSection['items'][number] {
  return { name: formatPointName(point), detail: formatLimits(point) };
}

function describeChange({ before, after, fields }: ChangedPoint): string {
  function hasChanged(...candidates: PointField[]): boolean {
    return candidates.some((field) => fields.includes(field));
  }
  const limitsBefore = formatLimits(before.point);
  const limitsAfter = formatLimits(after.point);
  const description = joinPresent([
    hasChanged('refDes', 'signalName') && `was ${formatPointName(before.point)}`,
    limitsBefore !== limitsAfter && `${limitsBefore} → ${limitsAfter}`,
    hasChanged('unit') && 'new unit',
    limitsBefore === limitsAfter && hasChanged('nominal') && 'new nominal',
    after.reading && after.result !== before.result && `${before.result} becomes ${after.result}`,
    hasChanged('side', 'x', 'y') && 'moved',
    hasChanged('instruction') && 'new instruction',
  ]);
  return description === '' ? 'replaced' : description;
}

function joinPresent(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
