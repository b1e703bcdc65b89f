import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardMap } from '../../components/board-map/BoardMap';
import { createPointDots } from '../../components/board-map/map-dots';
import type { MapDot } from '../../components/board-map/map-dots';
import type { Position } from '../../components/board-map/map-geometry';
import { SideSelector } from '../../components/board-map/SideSelector';
import { Button } from '../../components/Button';
import { CrosshairIcon, MoveIcon } from '../../components/icons';
import { PinnedTextScale } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { Side } from '../../domain/types';
import { listPlaceablePoints } from './editor-data';
import type { EditorData } from './editor-data';
import { Note } from './Note';
import { formatCoordinate } from './point-form';
import type { EditorState } from './use-editor-state';
import type { PointActions } from './use-point-actions';
import { useStableCallback } from './use-stable-callback';
import { useUnsavedDot } from './use-unsaved-dot';

interface EditorMapProps {
  data: EditorData;
  editor: EditorState;
  actions: PointActions;
  height: number;
  hasRulers: boolean;
  /** Lets a tap on another dot open its point. */
  canSelect: boolean;
}

const MemoizedBoardMap = memo(BoardMap);

/** The map and its side selector, which sets the side of the point being edited or placed. */
export function EditorMap(props: EditorMapProps): ReactElement {
  const { data, editor, actions, height, hasRulers, canSelect } = props;
  const { board, activePoints } = data;
  const { mode, form } = editor;
  const unsavedDot = useUnsavedDot(editor, board);
  const placedPoint = mode.kind === 'place' ? editor.point : undefined;
  const movablePoint = unsavedDot ?? placedPoint;
  const side = movablePoint?.side ?? editor.viewSide;

  const shownPoints = useMemo(
    () =>
      unsavedDot
        ? [...activePoints.filter(({ id }) => id !== unsavedDot.id), unsavedDot]
        : activePoints,
    [activePoints, unsavedDot],
  );
  const dots = useMemo(() => createPointDots(shownPoints), [shownPoints]);
  const mapStyle = useMemo(() => ({ height }), [height]);

  const movePoint = useStableCallback(({ x, y }: Position) => {
    if (placedPoint) {
      actions.savePosition({ ...placedPoint, x, y });
      return;
    }
    form.setValue('x', formatCoordinate(x, board.outlineWidth), { shouldDirty: true });
    form.setValue('y', formatCoordinate(y, board.outlineHeight), { shouldDirty: true });
    form.clearErrors(['x', 'y']);
  });

  function changeSide(nextSide: Side): void {
    if (unsavedDot) form.setValue('side', nextSide, { shouldDirty: true });
    else if (placedPoint) actions.savePosition({ ...placedPoint, side: nextSide });
    editor.setViewSide(nextSide);
  }

  return (
    <View style={styles.map}>
      <PinnedTextScale>
        <View style={styles.toolbar}>
          <View style={styles.hint}>
            {movablePoint ? <MoveHint point={movablePoint} /> : <PlacementOffer {...props} />}
          </View>
          <SideSelector points={shownPoints} side={side} onChange={changeSide} />
        </View>
      </PinnedTextScale>
      <MemoizedBoardMap
        outline={board}
        dots={dots}
        side={side}
        selectedId={movablePoint?.id ?? mode.pointId}
        onSelect={canSelect ? actions.openPoint : undefined}
        onMoveSelected={movablePoint && movePoint}
        hasRulers={hasRulers}
        caption={board.name}
        style={mapStyle}
      />
    </View>
  );
}

function MoveHint({ point }: Pick<MapDot, 'point'>): ReactElement {
  const gesture = point.x === null ? 'Tap the board' : 'Drag the dot';
  return <Note icon={MoveIcon} text={`${gesture} to place ${point.refDes}`} />;
}

function PlacementOffer({ data, editor }: EditorMapProps): ReactElement | null {
  const unplacedPoints = listPlaceablePoints(data);
  const [firstPoint] = unplacedPoints;
  if (!firstPoint || editor.mode.kind === 'select') return null;
  return (
    <Button
      variant="text"
      icon={CrosshairIcon}
      label={`Place ${formatCount(unplacedPoints.length, 'point')}`}
      onPress={() => {
        editor.setMode({ kind: 'place', pointId: firstPoint.id });
      }}
      style={styles.offer}
    />
  );
}

const styles = StyleSheet.create({
  map: { gap: 4 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  hint: { flexGrow: 1, flexBasis: 140, flexDirection: 'row' },
  offer: { flexShrink: 1, marginLeft: -9 },
});
