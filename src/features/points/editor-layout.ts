import { useWindowDimensions } from 'react-native';
import type { Outline } from '../../domain/types';
import { useLayout } from '../../theme/use-layout';

export interface EditorLayout {
  /** The form covers the screen, and a locked point opens in a sheet. */
  isCompact: boolean;
  /** The list is beside the map and the form, instead of under them. */
  isSideBySide: boolean;
  listWidth: number;
  mapHeight: number;
  gutter: number;
}

const MAX_LIST_WIDTH = 540;
const MIN_MAP_HEIGHT = 120;
/** Height of the header, the side selector and the whole form on a tablet. */
const TABLET_CONTROLS_HEIGHT = 484;

export function useEditorLayout({ outlineWidth, outlineHeight }: Outline): EditorLayout {
  const { width, height } = useWindowDimensions();
  const { size, gutter } = useLayout();
  const isSideBySide = size === 'expanded' || width > height;
  const listWidth = isSideBySide ? Math.min(MAX_LIST_WIDTH, Math.round(width * 0.46)) : width;
  const mapWidth = (isSideBySide ? width - listWidth : width) - 2 * gutter;
  const fullHeight = (mapWidth * outlineHeight) / outlineWidth;
  const availableHeight = isSideBySide
    ? Math.max(height - TABLET_CONTROLS_HEIGHT, height * 0.4)
    : height * 0.28;
  return {
    isCompact: size === 'compact',
    isSideBySide,
    listWidth,
    mapHeight: Math.round(Math.max(MIN_MAP_HEIGHT, Math.min(fullHeight + 24, availableHeight))),
    gutter,
  };
}
