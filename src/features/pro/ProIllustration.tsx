import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import type { MapDot } from '../../components/board-map/map-dots';
import type { Outline } from '../../domain/types';
import { MAP_COLORS } from '../../theme/colors';
import { useLayout } from '../../theme/use-layout';

/** Millimetres, shared by all boards. */
const BOARD_HEIGHT = 60;
const BOARD_GAP = 7;

const BOARDS = [
  createBoard(100, { 2: 'fail', 7: 'fail', 4: 'missing', 9: 'missing', 12: 'missing' }),
  createBoard(68, { 8: 'fail' }),
  createBoard(106, { 3: 'missing', 10: 'missing' }),
  createBoard(110, {}),
];
const COMPACT_BOARD_COUNT = 3;

const HOLE_INSET = 4;
const HOLE_POSITIONS = [
  { top: HOLE_INSET, left: HOLE_INSET },
  { top: HOLE_INSET, right: HOLE_INSET },
  { bottom: HOLE_INSET, left: HOLE_INSET },
  { bottom: HOLE_INSET, right: HOLE_INSET },
];

/** Decorative boards that fill the available width. */
export function ProIllustration(): ReactElement {
  const [width, setWidth] = useState(0);
  const boards = useLayout().size === 'compact' ? BOARDS.slice(0, COMPACT_BOARD_COUNT) : BOARDS;
  const totalWidth = boards.reduce(
    (sum, { outline }) => sum + outline.outlineWidth,
    BOARD_GAP * (boards.length - 1),
  );
  const scale = width / totalWidth;
  return (
    <View
      aria-hidden
      style={[styles.row, { aspectRatio: totalWidth / BOARD_HEIGHT }]}
      onLayout={(event) => {
        setWidth(event.nativeEvent.layout.width);
      }}
    >
      {width > 0 &&
        boards.map(({ outline, dots }) => (
          <View key={outline.outlineWidth}>
            <BoardThumbnail
              outline={outline}
              dots={dots}
              width={outline.outlineWidth * scale}
              height={BOARD_HEIGHT * scale}
            />
            {HOLE_POSITIONS.map((position, index) => (
              <View key={index} style={[styles.hole, position]} />
            ))}
          </View>
        ))}
    </View>
  );
}

/** `statuses` holds the dots that do not pass, by index. */
function createBoard(
  outlineWidth: number,
  statuses: Partial<Record<number, MapDot['status']>>,
): { outline: Outline; dots: MapDot[] } {
  // The R2 low-discrepancy sequence scatters positions evenly over a square as wide as the board.
  const positions = Array.from({ length: 46 }, (_, index) => ({
    x: ((index + outlineWidth) * 0.754878) % 1,
    y: ((((index + outlineWidth) * 0.56984) % 1) * outlineWidth) / BOARD_HEIGHT,
  }));
  const dots = positions
    .filter(({ x, y }) => x > 0.1 && x < 0.9 && y > 0.14 && y < 0.86)
    .map((position, index): MapDot => ({
      point: { id: String(index), refDes: '', signalName: '', side: 'top', ...position },
      status: statuses[index] ?? 'pass',
    }));
  return { outline: { outlineWidth, outlineHeight: BOARD_HEIGHT }, dots };
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  hole: {
    position: 'absolute',
    width: 6,
    height: 6,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: MAP_COLORS.holeRing,
    backgroundColor: MAP_COLORS.hole,
  },
});
