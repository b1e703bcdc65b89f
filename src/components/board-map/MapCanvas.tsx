import { Canvas, Picture, createPicture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useColors } from '../../theme/use-theme';
import { clipToArea, drawBoard, drawCaption } from './draw-board';
import { drawMarkers, drawSelection } from './draw-markers';
import { drawCursors, drawRulers } from './draw-rulers';
import { getLabelFontSize, getLayoutZoom, getRingRadius, layoutLabels } from './label-layout';
import { computeProjection, projectPosition } from './map-geometry';
import type { MapFrame } from './map-geometry';
import { getWorstStatus } from './map-markers';
import type { DotStatus, MapScene } from './map-markers';
import { createRulerPaints } from './map-paints';
import { formatCaption, toDrawableMarker } from './map-text';
import { useMapFonts } from './use-map-fonts';
import type { MapMotion } from './use-map-motion';

interface MapCanvasProps {
  frame: MapFrame;
  scene: MapScene;
  selectedStatus: DotStatus;
  motion: MapMotion;
  hasRulers: boolean;
  boardName: string | undefined;
}

/** The canvas exceeds the map's box by this much, for dots and badges on the board's edge. */
const BLEED = 14;

/**
 * Records two pictures on the UI thread: the board with its dots, and the selection with the
 * rulers. Dragging the selected dot or changing its status records only the second.
 */
export const MapCanvas = memo(function MapCanvas(props: MapCanvasProps): ReactElement {
  const { frame, scene, selectedStatus, hasRulers, boardName } = props;
  const { viewport, ringPosition, dragPosition } = props.motion;
  const colors = useColors();
  const { labelFont, smallFont, hasGlyphs } = useMapFonts(getLabelFontSize(frame));
  const side = frame.isMirrored ? 'bottom' : 'top';
  const drawableScene = useMemo(
    () => ({
      markers: scene.markers.map((marker) => toDrawableMarker(marker, hasGlyphs)),
      selected: scene.selected && toDrawableMarker(scene.selected, hasGlyphs),
      caption: boardName === undefined ? '' : formatCaption(boardName, side, hasGlyphs),
    }),
    [scene, boardName, side, hasGlyphs],
  );
  const rulerStyle = useMemo(
    () => (hasRulers && smallFont ? { paints: createRulerPaints(colors), font: smallFont } : null),
    [hasRulers, smallFont, colors],
  );
  const status = getWorstStatus(selectedStatus, scene.selected?.status ?? 'defined');

  const layoutZoom = useDerivedValue(() => getLayoutZoom(viewport.get().zoom));
  const layout = useDerivedValue(() => layoutLabels(frame, drawableScene, layoutZoom.get()));

  const boardPicture = useDerivedValue(() => {
    const currentViewport = viewport.get();
    const currentLayout = layout.get();
    const projection = computeProjection(frame, currentViewport);
    return createPicture((canvas) => {
      canvas.translate(BLEED, BLEED);
      clipToArea(canvas, frame, currentViewport.zoom);
      drawBoard(canvas, frame, projection);
      if (smallFont) drawCaption(canvas, projection, currentLayout.caption, smallFont);
      drawMarkers(canvas, frame, projection, currentLayout, labelFont);
    });
  });

  const selectionPicture = useDerivedValue(() => {
    const currentViewport = viewport.get();
    const currentLayout = layout.get();
    const { selected, dotRadius } = currentLayout;
    const cursor = ringPosition.get();
    const dragged = dragPosition.get();
    const projection = computeProjection(frame, currentViewport);
    return createPicture((canvas) => {
      canvas.translate(BLEED, BLEED);
      if (rulerStyle) drawRulers(canvas, frame, projection, selected && cursor, rulerStyle);
      if (!selected) return;
      const ringRadius = getRingRadius(selected, dotRadius);
      if (rulerStyle) drawCursors(canvas, frame, projection, cursor, ringRadius, rulerStyle);
      clipToArea(canvas, frame, currentViewport.zoom);
      const centers = {
        dot: projectPosition(projection, dragged ?? selected),
        ring: projectPosition(projection, cursor),
      };
      drawSelection(canvas, { ...selected, status }, centers, currentLayout, labelFont);
    });
  });

  return (
    <View style={styles.bleed}>
      <Canvas style={styles.canvas}>
        <Picture picture={boardPicture} />
        <Picture picture={selectionPicture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  bleed: {
    position: 'absolute',
    top: -BLEED,
    right: -BLEED,
    bottom: -BLEED,
    left: -BLEED,
    pointerEvents: 'none',
  },
  canvas: { flex: 1 },
});
