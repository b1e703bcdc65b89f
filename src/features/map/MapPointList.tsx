import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ReadingRow } from '../../components/readings/ReadingRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { ComparedPoint } from '../../domain/comparison';
import type { MeasuredPoint } from '../../domain/measured-points';
import type { Side } from '../../domain/types';
import { SIDE_NAMES } from './point-text';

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
  const items = useMemo(() => {
    const unplaced = measuredPoints.filter(({ point }) => point.x === null);
    const placed = measuredPoints.filter(({ point }) => point.x !== null && point.side === side);
    const unplacedSection = unplaced.length > 0 ? createSection('Not on the map', unplaced) : [];
    return [...unplacedSection, ...createSection(SIDE_NAMES[side], placed)];
  }, [measuredPoints, side]);
  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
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

function createSection(title: string, rows: MeasuredPoint[]): ListItem[] {
  return [{ title, count: rows.length }, ...rows];
}
