import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Outline, Side } from '../../domain/types';
import { FitButton } from './FitButton';
import type { MapDot } from './map-dots';
import {
  computeFrame,
  containsVector,
  inflateRect,
  normalizePosition,
  unprojectVector,
} from './map-geometry';
import type { Position, Projection, Size, Vector } from './map-geometry';
import { HIT_RADIUS, areDotsEquivalent, createScene, findTappedId, groupDots } from './map-markers';
import { describeMap } from './map-text';
import { MapCanvas } from './MapCanvas';
import { useMapGestures } from './use-map-gestures';
import { useMapMotion } from './use-map-motion';

interface BoardMapProps {
  outline: Outline;
  /** The dots of both sides. Unplaced ones are left out. */
  dots: readonly MapDot[];
  side: Side;
  selectedId?: string | null;
  onSelect?: (pointId: string) => void;
  /** Lets a drag or a tap position the selected dot. It fires on release. */
  onMoveSelected?: (position: Position) => void;
  hasRulers?: boolean;
  /** The board's name. The map writes it in a corner, with the side. */
  caption?: string;
  /** Normalized differences by point id, drawn as halos. Memoize it. */
  shifts?: ReadonlyMap<string, number>;
  /** A second label line by point id, shown where there is room. Memoize it. */
  annotations?: ReadonlyMap<string, string>;
  /** Must give the map a size. The outline is centred in it, to scale. */
  style?: StyleProp<ViewStyle>;
}

const UNMEASURED: Size = { width: 0, height: 0 };

/** Takes touches, and can be zoomed, only when `onSelect` or `onMoveSelected` is given. */
export function BoardMap(props: BoardMapProps): ReactElement {
  const { side, selectedId = null, hasRulers = false, shifts, annotations } = props;
  const { onSelect, onMoveSelected } = props;
  const { outlineWidth, outlineHeight } = props.outline;
  const [size, setSize] = useState(UNMEASURED);
  const frame = useMemo(
    () => computeFrame(size, { outlineWidth, outlineHeight }, { side, hasRulers }),
    [size, outlineWidth, outlineHeight, side, hasRulers],
  );
  const dots = useStableDots(props.dots, selectedId);
  const scene = useMemo(
    () => createScene(dots, { side, selectedId, shifts, annotations }),
    [dots, side, selectedId, shifts, annotations],
  );
  const { motion, isZoomed, resetViewport, scheduleDragReset } = useMapMotion(
    frame,
    scene.selected,
  );

  const handleTap = useCallback(
    (tap: Vector, projection: Projection) => {
      const canMove = onMoveSelected !== undefined && selectedId !== null;
      const isPlacing = canMove && scene.selected === null;
      const tappedId = findTappedId(groupDots(dots, side), projection, tap, selectedId);
      if (onSelect && tappedId !== null && !isPlacing) onSelect(tappedId);
      else if (canMove && containsVector(inflateRect(projection, HIT_RADIUS), tap)) {
        onMoveSelected(normalizePosition(unprojectVector(projection, tap)));
      }
    },
    [dots, scene, side, selectedId, onSelect, onMoveSelected],
  );
  const handleDrop = useCallback(
    (position: Position) => {
      onMoveSelected?.(position);
      scheduleDragReset();
    },
    [onMoveSelected, scheduleDragReset],
  );
  const gesture = useMapGestures({
    frame,
    motion,
    draggable: onMoveSelected ? scene.selected : null,
    onTap: handleTap,
    onDrop: handleDrop,
  });

  const surface = (
    <View
      accessible
      role="img"
      aria-label={describeMap(props.dots, side)}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size.width > 0 && size.height > 0 && (
        <MapCanvas
          frame={frame}
          scene={scene}
          selectedStatus={
            props.dots.find(({ point }) => point.id === selectedId)?.status ?? 'defined'
          }
          motion={motion}
          hasRulers={hasRulers}
          boardName={props.caption}
        />
      )}
    </View>
  );
  const isInteractive = onSelect !== undefined || onMoveSelected !== undefined;
  return (
    <View style={props.style}>
      {isInteractive ? <GestureDetector gesture={gesture}>{surface}</GestureDetector> : surface}
      {isZoomed && <FitButton onPress={resetViewport} />}
    </View>
  );
}

/** Returns the previous list while only the selected dot's status differs from it. */
function useStableDots(dots: readonly MapDot[], selectedId: string | null): readonly MapDot[] {
  const [stableDots, setStableDots] = useState(dots);
  if (areDotsEquivalent(stableDots, dots, selectedId)) return stableDots;
  setStableDots(dots);
  return dots;
}
