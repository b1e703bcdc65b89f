import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { CoverableView } from '../../components/CoverableView';
import { BoardMap } from '../../components/board-map/BoardMap';
import { createResultDots, getDefaultSide } from '../../components/board-map/map-dots';
import { clamp } from '../../components/board-map/map-geometry';
import { countResults } from '../../domain/measured-points';
import type { Side } from '../../domain/types';
import type { SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { HighlightCards } from './HighlightCards';
import { createDifferenceOverlay, createResultOverlay } from './map-overlay';
import { MapLegend } from './MapLegend';
import { MapPointList } from './MapPointList';
import { BaselineName, MapToolbar } from './MapToolbar';
import type { MapMode } from './MapToolbar';
import { PointSheet } from './PointSheet';
import { useBoardHistory } from './use-board-history';

interface SessionMapProps {
  view: SessionView;
  initialPointId: string | null;
}

const SIDE_PANE_WIDTH = 380;
/** A lower window, such as a phone in landscape, has no room under the map. */
const MIN_TALL_HEIGHT = 600;
/** In one column, the map's share of the window height. */
const MAP_HEIGHT_RATIOS = { min: 0.22, max: 0.42 };

export function SessionMap({ view, initialPointId }: SessionMapProps): ReactElement {
  const { measuredPoints, baseline, comparison, comparedById } = view;
  const { session } = view.content;
  const { boardSnapshot } = session;
  const styles = useStyles();
  const { size, gutter } = useLayout();
  const { width, height } = useWindowDimensions();
  const isDocked = size === 'expanded' || width > height;
  const isSummaryUnderMap = isDocked && height >= MIN_TALL_HEIGHT;
  const isWide = isDocked ? size === 'expanded' : size === 'medium';

  const dots = useMemo(() => createResultDots(measuredPoints), [measuredPoints]);
  const [mode, setMode] = useState<MapMode>('results');
  const overlay = useMemo(
    () =>
      mode === 'difference' && comparison
        ? createDifferenceOverlay(comparison.points)
        : createResultOverlay(measuredPoints),
    [mode, comparison, measuredPoints],
  );

  const [selectedId, setSelectedId] = useState(initialPointId);
  const [side, setSide] = useState(() => getDefaultSide(dots));
  const selected = measuredPoints.find(({ point }) => point.id === selectedId);
  if (selected && selected.point.side !== side) setSide(selected.point.side);
  const history = useBoardHistory(session, selected !== undefined);
  const [listHeight, setListHeight] = useState(0);

  const closeSheet = useCallback(() => {
    setSelectedId(null);
  }, []);

  function changeSide(nextSide: Side): void {
    if (nextSide !== side) closeSheet();
    setSide(nextSide);
  }

  const hasDifferences = overlay.shifts !== undefined;
  const summary = (
    <View
      style={[styles.summary, { paddingHorizontal: isDocked && !isSummaryUnderMap ? 16 : gutter }]}
    >
      {!isWide && hasDifferences && baseline.kind === 'available' && (
        <BaselineName title={baseline.content.session.title} />
      )}
      {/* Above the list, failure cards would repeat its first rows. */}
      {(isSummaryUnderMap || hasDifferences) && (
        <HighlightCards
          overlay={overlay}
          isWide={isWide && (isSummaryUnderMap || !isDocked)}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      )}
      <MapLegend counts={countResults(measuredPoints)} hasHalos={hasDifferences} />
    </View>
  );
  const sheet = selected && (
    <PointSheet
      view={view}
      measured={selected}
      compared={comparedById.get(selected.point.id)}
      history={history}
      isDocked={isDocked}
      restingHeight={listHeight}
      onSelect={setSelectedId}
      onClose={closeSheet}
    />
  );
  const mapHeight = clamp(
    ((width - 2 * gutter) * boardSnapshot.outlineHeight) / boardSnapshot.outlineWidth,
    height * MAP_HEIGHT_RATIOS.min,
    height * MAP_HEIGHT_RATIOS.max,
  );

  return (
    <View style={[styles.fill, isDocked && styles.panes]}>
      <View style={[styles.mapPane, isDocked && styles.fill]}>
        <View style={[styles.mapArea, isDocked && styles.fill, { paddingHorizontal: gutter }]}>
          <MapToolbar
            view={view}
            isWide={isWide}
            mode={mode}
            onModeChange={setMode}
            side={side}
            onSideChange={changeSide}
          />
          <BoardMap
            outline={boardSnapshot}
            dots={dots}
            side={side}
            selectedId={selectedId}
            onSelect={setSelectedId}
            hasRulers={isWide}
            caption={boardSnapshot.name}
            shifts={overlay.shifts}
            annotations={overlay.annotations}
            style={isDocked ? styles.fill : { height: mapHeight }}
          />
        </View>
        {isSummaryUnderMap && summary}
      </View>
      <View
        style={
          isDocked
            ? [styles.sidePane, { width: Math.min(SIDE_PANE_WIDTH, width * 0.44) }]
            : styles.fill
        }
        onLayout={(event) => {
          setListHeight(event.nativeEvent.layout.height);
        }}
      >
        <CoverableView isCovered={selected !== undefined}>
          <MapPointList
            measuredPoints={measuredPoints}
            comparedById={comparedById}
            side={side}
            header={isSummaryUnderMap ? undefined : summary}
            onSelect={setSelectedId}
          />
        </CoverableView>
        {isDocked && sheet}
      </View>
      {!isDocked && sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  mapPane: { backgroundColor: colors.background },
  mapArea: { gap: 10, paddingVertical: 10 },
  sidePane: { borderLeftWidth: 1, borderColor: colors.divider },
  summary: { gap: 14, paddingTop: 4, paddingBottom: 10, backgroundColor: colors.background },
}));
