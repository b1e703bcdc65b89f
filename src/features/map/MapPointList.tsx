import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ListMessage } from '../../components/ListMessage';
import { ReadingRow } from '../../components/readings/ReadingRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatSide } from '../../domain/board-format';
import type { ComparedPoint } from '../../domain/comparison';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { Side } from '../../domain/types';

interface MapPointListProps {
  measuredPoints: readonly MeasuredPoint[];
  comparedById: ReadonlyMap<string, ComparedPoint>;
  side: Side;
  header?: ReactElement;
  onSelect: (pointId: string) => void;
}

type ListItem = { title: string; count: number } | MeasuredPoint;

/** Reaches what a tap cannot: unplaced points, and every dot for a screen reader. */
export function MapPointList(props: MapPointListProps): ReactElement {
  const { measuredPoints, comparedById, side, header, onSelect } = props;
  const items = useMemo(() => listItems(measuredPoints, side), [measuredPoints, side]);
  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListMessage text={`No points on the ${side} side.`} padding={24} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(item) => ('title' in item ? item.title : item.point.id)}
      getItemType={(item) => ('title' in item ? 'header' : 'row')}
      renderItem={({ item }) =>
        'title' in item ? (
          <SectionHeader title={item.title} count={item.count} />
        ) : (
          <ReadingRow
            measured={item}
            baseline={comparedById.get(item.point.id)}
            layout="compact"
            onPress={onSelect}
          />
        )
      }
    />
  );
}

/** Lists each point once: failures of both sides, then unplaced points, then the rest of `side`. */
function listItems(measuredPoints: readonly MeasuredPoint[], side: Side): ListItem[] {
  const failures = measuredPoints.filter(({ result }) => result === 'fail');
  const others = measuredPoints.filter(({ result }) => result !== 'fail');
  const hasFailureOnSide = failures.some(({ point }) => point.side === side);
  const sections = [
    { title: 'Failed', rows: failures },
    { title: 'Not on the map', rows: others.filter(({ point }) => point.x === null) },
    {
      title: hasFailureOnSide ? `${formatSide(side)}, other points` : formatSide(side),
      rows: others.filter(({ point }) => point.x !== null && point.side === side),
    },
  ];
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }) => [{ title, count: rows.length }, ...rows]);
}
