import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BoardMap } from '../../../src/components/board-map/BoardMap';
import { createPointDots } from '../../../src/components/board-map/map-dots';
import { buildBoard, buildPoint } from '../../support/builders';

const TP1 = buildPoint({ refDes: 'TP1', x: 0.25, y: 0.5 });
const TP2 = buildPoint({ refDes: 'TP2', x: 0.75, y: 0.5 });

/** The board covers 400 × 240 points from (1, 1), so TP1 is at (101, 121). */
async function renderMap(props: Partial<ComponentProps<typeof BoardMap>>) {
  const dots = createPointDots([TP1, TP2]);
  render(<BoardMap outline={buildBoard()} dots={dots} side="top" {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 402, height: 242 } },
  });
  // The gesture handlers are updated after the render.
  await act(() => new Promise(setImmediate));
}

async function tapMap(x: number, y: number) {
  await act(async () => fireGestureHandler(getByGestureTestId('board-map-tap'), [{ x, y }]));
}

async function dragHorizontally(startX: number, endX: number, finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('board-map-pan'), [
      { state: State.BEGAN, x: startX, y: 121 },
      { state: State.ACTIVE, x: (startX + endX) / 2, y: 121 },
      { state: State.ACTIVE, x: endX, y: 121 },
      { state: finalState, x: endX, y: 121 },
    ]),
  );
}

test('a drag moves the selected dot by the distance dragged, once', async () => {
  const onMoveSelected = jest.fn();
  await renderMap({ selectedId: TP1.id, onMoveSelected });
  await dragHorizontally(111, 211);
  expect(onMoveSelected.mock.calls).toEqual([[{ x: 0.5, y: 0.5 }]]);
});

test('a drag on the bottom reports the position as seen from the top', async () => {
  const onMoveSelected = jest.fn();
  const dots = createPointDots([{ ...TP1, side: 'bottom' }]);
  await renderMap({ dots, side: 'bottom', selectedId: TP1.id, onMoveSelected });
  await dragHorizontally(301, 361);
  expect(onMoveSelected.mock.calls).toEqual([[{ x: 0.1, y: 0.5 }]]);
});

test.each([
  ['starts away from the selected dot', 301, State.END],
  ['is cancelled', 101, State.CANCELLED],
])('a drag that %s moves nothing', async (_name, startX, finalState) => {
  const onMoveSelected = jest.fn();
  await renderMap({ selectedId: TP1.id, onMoveSelected });
  await dragHorizontally(startX, 201, finalState);
  expect(onMoveSelected).not.toHaveBeenCalled();
});

test('a tap on another dot selects it instead of moving the selected one', async () => {
  const onTap = jest.fn();
  await renderMap({ selectedId: TP1.id, onSelect: onTap, onMoveSelected: onTap });
  await tapMap(301, 121);
  expect(onTap.mock.calls).toEqual([[TP2.id]]);
});

test('a tap places an unplaced selection, even beside another dot', async () => {
  const onTap = jest.fn();
  const dots = createPointDots([{ ...TP1, x: null, y: null }, TP2]);
  await renderMap({ dots, selectedId: TP1.id, onSelect: onTap, onMoveSelected: onTap });
  await tapMap(305, 121);
  expect(onTap.mock.calls).toEqual([[{ x: 0.76, y: 0.5 }]]);
});

test('a map without handlers leaves touches to the view around it', async () => {
  await renderMap({});
  expect(screen.UNSAFE_queryAllByType(GestureDetector)).toHaveLength(0);
});
