import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ComposedGesture, GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  anchorViewport,
  computeProjection,
  getDistance,
  normalizePosition,
  projectPosition,
  unprojectVector,
} from './map-geometry';
import type { MapFrame, Position, Projection, Vector } from './map-geometry';
import { HIT_RADIUS } from './map-markers';
import type { MapMotion } from './use-map-motion';

interface MapGestureOptions {
  frame: MapFrame;
  motion: MapMotion;
  /** The position of the dot that can be dragged, if any. */
  draggable: Position | null;
  onTap: (tap: Vector, projection: Projection) => void;
  onDrop: (position: Position) => void;
}

/** Less than a scroll view needs, so that a drag inside one wins. */
const MIN_PAN_DISTANCE = 6;

export function useMapGestures(options: MapGestureOptions): ComposedGesture {
  const { frame, motion, draggable, onTap, onDrop } = options;
  const { viewport, ringPosition, dragPosition } = motion;
  /** From the finger to the centre of the dot that it holds; null when it pans the board. */
  const grabOffset = useSharedValue<Vector | null>(null);
  const panAnchor = useSharedValue({ x: 0, y: 0 });
  /** Used instead of the event's focal point, which jumps when one finger lifts. */
  const pinchMidpoint = useSharedValue({ x: 0, y: 0 });
  const pinchStart = useSharedValue({ zoom: 1, anchor: { x: 0, y: 0 } });

  return useMemo(() => {
    function getProjection(): Projection {
      'worklet';
      return computeProjection(frame, viewport.get());
    }

    function findGrabOffset(touch: Vector): Vector | null {
      'worklet';
      const center = draggable && projectPosition(getProjection(), draggable);
      if (!center || getDistance(touch, center) > HIT_RADIUS) return null;
      return { x: center.x - touch.x, y: center.y - touch.y };
    }

    function getDraggedPosition(touch: Vector): Position | null {
      'worklet';
      const offset = grabOffset.get();
      const center = offset && { x: touch.x + offset.x, y: touch.y + offset.y };
      return center && normalizePosition(unprojectVector(getProjection(), center));
    }

    const tap = Gesture.Tap()
      .withTestId('board-map-tap')
      .maxDistance(2 * MIN_PAN_DISTANCE)
      .onEnd(({ x, y }, isSuccessful) => {
        if (isSuccessful) scheduleOnRN(onTap, { x, y }, getProjection());
      });

    const pan = Gesture.Pan()
      .withTestId('board-map-pan')
      .minDistance(MIN_PAN_DISTANCE)
      .onTouchesDown(({ allTouches, numberOfTouches }, stateManager) => {
        // Failing leaves the touch to the pinch, or to a scroll view around the map.
        const touch = allTouches[0];
        const isDotHeld = touch !== undefined && findGrabOffset(touch) !== null;
        if (numberOfTouches > 1 || (!isDotHeld && viewport.get().zoom === 1)) stateManager.fail();
      })
      .onBegin((event) => {
        grabOffset.set(findGrabOffset(event));
        panAnchor.set(unprojectVector(getProjection(), event));
      })
      .onUpdate((event) => {
        const position = getDraggedPosition(event);
        if (position) {
          dragPosition.set(position);
          ringPosition.set(position);
        } else {
          viewport.set(anchorViewport(frame, viewport.get().zoom, panAnchor.get(), event));
        }
      })
      .onEnd((event, isSuccessful) => {
        const position = getDraggedPosition(event);
        if (!position || !draggable) return;
        if (isSuccessful) {
          scheduleOnRN(onDrop, position);
          return;
        }
        dragPosition.set(null);
        ringPosition.set({ x: draggable.x, y: draggable.y });
      });

    function trackMidpoint({ allTouches }: GestureTouchEvent): void {
      'worklet';
      const [first, second] = allTouches;
      if (!first || !second) return;
      pinchMidpoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    }

    const pinch = Gesture.Pinch()
      .withTestId('board-map-pinch')
      .onTouchesDown(trackMidpoint)
      .onTouchesMove(trackMidpoint)
      .onStart(({ scale }) => {
        const anchor = unprojectVector(getProjection(), pinchMidpoint.get());
        pinchStart.set({ zoom: viewport.get().zoom / scale, anchor });
      })
      .onUpdate(({ scale }) => {
        const { zoom, anchor } = pinchStart.get();
        viewport.set(anchorViewport(frame, zoom * scale, anchor, pinchMidpoint.get()));
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [
    frame,
    viewport,
    ringPosition,
    dragPosition,
    draggable,
    onTap,
    onDrop,
    grabOffset,
    panAnchor,
    pinchMidpoint,
    pinchStart,
  ]);
}
