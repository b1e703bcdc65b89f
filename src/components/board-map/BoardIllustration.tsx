import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MAP_COLORS } from '../../theme/colors';
import { BoardMap } from './BoardMap';
import type { MapDot } from './map-dots';
import { FIT_VIEWPORT, computeFrame, computeProjection, projectPosition } from './map-geometry';

interface BoardIllustrationProps {
  variant: 'measured' | 'blank';
  width: number;
}

const OUTLINE = { outlineWidth: 100, outlineHeight: 60 };
/** Height over width of the outline with its rulers. */
const HEIGHT_RATIO = 0.63;
const HOLE_POSITIONS = [0.045, 0.955].flatMap((x) => [0.075, 0.925].map((y) => ({ x, y })));

const DOTS: Record<BoardIllustrationProps['variant'], MapDot[]> = {
  measured: [
    createDot('TP1', 'pass', 0.22, 0.33),
    createDot('TP2', 'pass', 0.46, 0.6),
    createDot('TP3', 'fail', 0.62, 0.25),
    createDot('TP4', 'missing', 0.8, 0.63),
    createDot('TP5', 'pass', 0.24, 0.7),
  ],
  blank: [],
};

/** A decorative board for empty states. Only illustrations have mounting holes. */
export function BoardIllustration({ variant, width }: BoardIllustrationProps): ReactElement {
  const size = { width, height: Math.round(width * HEIGHT_RATIO) };
  const frame = computeFrame(size, OUTLINE, { side: 'top', hasRulers: true });
  const board = computeProjection(frame, FIT_VIEWPORT);
  return (
    <View aria-hidden style={size}>
      <BoardMap outline={OUTLINE} dots={DOTS[variant]} side="top" hasRulers style={size} />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          {HOLE_POSITIONS.map((position) => {
            const { x, y } = projectPosition(board, position);
            return (
              <Circle
                key={`${x},${y}`}
                cx={x}
                cy={y}
                r={1.85 * frame.fitScale}
                fill={MAP_COLORS.hole}
                stroke={MAP_COLORS.holeRing}
                strokeWidth={1.1 * frame.fitScale}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

function createDot(refDes: string, status: MapDot['status'], x: number, y: number): MapDot {
  return { point: { id: refDes, refDes, signalName: '', side: 'top', x, y }, status };
}
