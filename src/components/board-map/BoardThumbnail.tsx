import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Outline, Side } from '../../domain/types';
import { MAP_COLORS } from '../../theme/colors';
import { getDefaultSide } from './map-dots';
import type { MapDot } from './map-dots';
import {
  FIT_VIEWPORT,
  clamp,
  computeFrame,
  computeProjection,
  getCornerRadius,
  projectPosition,
} from './map-geometry';
import type { MapFrame, Projection, Vector } from './map-geometry';
import { groupDots } from './map-markers';
import type { DotStatus } from './map-markers';
import { getGridStep, listTicks } from './map-ticks';

interface BoardThumbnailProps {
  outline: Outline;
  dots: readonly MapDot[];
  width: number;
  height: number;
  side?: Side;
}

interface DotLayer {
  statuses: DotStatus[];
  createPath: (center: Vector, radius: number) => string;
  fill: string;
  stroke?: string;
}

/** One path per layer keeps 500 dots at five native views. Failures are drawn last. */
const DOT_LAYERS: DotLayer[] = [
  { statuses: ['defined'], createPath: createCirclePath, fill: MAP_COLORS.point },
  { statuses: ['recorded'], createPath: createCirclePath, fill: MAP_COLORS.missing },
  {
    statuses: ['missing', 'skipped'],
    createPath: (center, radius) => createCirclePath(center, radius * 0.85),
    fill: 'none',
    stroke: MAP_COLORS.missing,
  },
  { statuses: ['pass'], createPath: createCirclePath, fill: MAP_COLORS.pass },
  { statuses: ['fail'], createPath: createSquarePath, fill: MAP_COLORS.fail },
];

/** Decorative: the row that contains it describes the board. */
export const BoardThumbnail = memo(function BoardThumbnail({
  outline,
  dots,
  width,
  height,
  side = getDefaultSide(dots),
}: BoardThumbnailProps): ReactElement {
  const frame = computeFrame({ width, height }, outline, { side, hasRulers: false });
  const board = computeProjection(frame, FIT_VIEWPORT);
  const groups = groupDots(dots, side);
  const spacing = Math.sqrt((board.width * board.height) / Math.max(1, groups.length));
  const radius = clamp(spacing * 0.25, 0.9, clamp(width / 40, 2, 4));
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect
          transform={[{ translateX: board.x }, { translateY: board.y }]}
          width={board.width}
          height={board.height}
          rx={getCornerRadius(board)}
          fill={MAP_COLORS.background}
          stroke={MAP_COLORS.outline}
        />
        <Path d={createGridPath(frame, board)} stroke={MAP_COLORS.gridMajor} strokeWidth={0.5} />
        {DOT_LAYERS.map(({ statuses, createPath, fill, stroke }) => {
          const path = groups
            .filter(({ worstDot }) => statuses.includes(worstDot.status))
            .map((group) => createPath(projectPosition(board, group), radius))
            .join('');
          return (
            path !== '' && (
              <Path key={fill} d={path} fill={fill} stroke={stroke} strokeWidth={radius * 0.35} />
            )
          );
        })}
      </Svg>
    </View>
  );
});

function createGridPath(frame: MapFrame, board: Projection): string {
  const step = getGridStep(frame.fitScale);
  const margin = getCornerRadius(board);

  function listOffsets(axis: 'x' | 'y', length: number): number[] {
    return listTicks(frame, board, board, axis, step)
      .filter(({ isMajor }) => isMajor)
      .map(({ offset }) => offset)
      .filter((offset) => offset > board[axis] + margin && offset < board[axis] + length - margin);
  }

  const columns = listOffsets('x', board.width).map((x) => `M${x} ${board.y}v${board.height}`);
  const rows = listOffsets('y', board.height).map((y) => `M${board.x} ${y}h${board.width}`);
  return [...columns, ...rows].join('');
}

function createCirclePath({ x, y }: Vector, radius: number): string {
  const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
  const diameter = (2 * radius).toFixed(2);
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${diameter} 0${arc} -${diameter} 0`;
}

function createSquarePath({ x, y }: Vector, radius: number): string {
  const length = (2 * radius).toFixed(2);
  return `M${(x - radius).toFixed(2)} ${(y - radius).toFixed(2)}h${length}v${length}h-${length}z`;
}
