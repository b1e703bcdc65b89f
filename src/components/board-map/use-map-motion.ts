import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FIT_VIEWPORT, revealPosition } from './map-geometry';
import type { MapFrame, Position, Viewport } from './map-geometry';

/** The state that changes per frame. It lives on the UI thread, so it causes no React render. */
export interface MapMotion {
  viewport: SharedValue<Viewport>;
  ringPosition: SharedValue<Position>;
  /** Overrides the selected dot's position from the start of a drag until the dot is updated. */
  dragPosition: SharedValue<Position | null>;
}

interface MapMotionControls {
  motion: MapMotion;
  isZoomed: boolean;
  resetViewport: () => void;
  /** Call it after a drop: a dot that its owner does not move then returns to its position. */
  scheduleDragReset: () => void;
}

// `withTiming` is immediate under the system's Reduce Motion setting.
const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };
/** Long enough to store a dropped position, so that the dot does not jump back meanwhile. */
const DRAG_RESET_DELAY_MS = 800;

/** The ring and a zoomed viewport follow `selected`. */
export function useMapMotion(frame: MapFrame, selected: Position | null): MapMotionControls {
  const x = selected?.x;
  const y = selected?.y;
  const viewport = useSharedValue(FIT_VIEWPORT);
  const ringPosition = useSharedValue({ x: x ?? 0, y: y ?? 0 });
  const dragPosition = useSharedValue<Position | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [dropCount, setDropCount] = useState(0);
  const isRingShown = useRef(false);

  useAnimatedReaction(
    () => viewport.get().zoom > 1,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== (wasZoomed ?? false)) scheduleOnRN(setIsZoomed, isNowZoomed);
    },
  );

  useEffect(() => {
    const position = x === undefined || y === undefined ? null : { x, y };
    dragPosition.set(null);
    if (position) ringPosition.set(isRingShown.current ? withTiming(position, TIMING) : position);
    isRingShown.current = position !== null;
    const revealed = position && revealPosition(frame, viewport.get(), position);
    if (revealed) viewport.set(withTiming({ ...revealed }, TIMING));
  }, [x, y, frame, viewport, ringPosition, dragPosition]);

  useEffect(() => {
    if (dropCount === 0 || x === undefined || y === undefined) return;
    const timer = setTimeout(() => {
      dragPosition.set(null);
      ringPosition.set({ x, y });
      setDropCount(0);
    }, DRAG_RESET_DELAY_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [dropCount, x, y, ringPosition, dragPosition]);

  const scheduleDragReset = useCallback(() => {
    setDropCount((count) => count + 1);
  }, []);

  const motion = useMemo(
    () => ({ viewport, ringPosition, dragPosition }),
    [viewport, ringPosition, dragPosition],
  );

  function resetViewport(): void {
    viewport.set(withTiming({ ...FIT_VIEWPORT }, TIMING));
  }

  return { motion, isZoomed, resetViewport, scheduleDragReset };
}
