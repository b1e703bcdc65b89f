import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import type { MapDot } from '../../components/board-map/map-dots';
import type { Outline } from '../../domain/types';
import { MAP_COLORS } from '../../theme/colors';

/** Millimetres, shared by all boards. */
const BOARD_HEIGHT = 60;
const BOARD_GAP = 7;

const BOARDS = [
  createBoard(100, 20, { 2: 'fail', 7: 'fail', 4: 'missing', 9: 'missing', 12: 'missing' }),
  createBoard(68, 26, { 8: 'fail' }),
  createBoard(106, 17, { 3: 'missing', 10: 'missing' }),
];

const TOTAL_WIDTH = BOARDS.reduce(
  (sum, { outline }) => sum + outline.outlineWidth,
  BOARD_GAP * (BOARDS.length - 1),
);

const HOLE_INSET = 4;
const HOLE_POSITIONS = [
  { top: HOLE_INSET, left: HOLE_INSET },
  { top: HOLE_INSET, right: HOLE_INSET },
  { bottom: HOLE_INSET, left: HOLE_INSET },
  { bottom: HOLE_INSET, right: HOLE_INSET },
];

/** Three decorative boards that fill the available width. */
export function ProIllustration(): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = width / TOTAL_WIDTH;
  return (
    <View
      aria-hidden
      style={styles.row}
      onLayout={(event) => {
        setWidth(event.nativeEvent.layout.width);
      }}
    >
      {width > 0 &&
        BOARDS.map(({ outline, dots }) => (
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
  dotCount: number,
  statuses: Partial<Record<number, MapDot['status']>>,
): { outline: Outline; dots: MapDot[] } {
  const dots = Array.from({ length: dotCount }, (_, index): MapDot => {
    // The R2 low-discrepancy sequence scatters the dots without overlaps.
    const x = 0.12 + 0.76 * (((index + outlineWidth) * 0.754878) % 1);
    const y = 0.15 + 0.7 * (((index + outlineWidth) * 0.56984) % 1);
    return {
      point: { id: String(index), refDes: '', signalName: '', side: 'top', x, y },
      status: statuses[index] ?? 'pass',
    };
  });
  return { outline: { outlineWidth, outlineHeight: BOARD_HEIGHT }, dots };
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    aspectRatio: TOTAL_WIDTH / BOARD_HEIGHT,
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
