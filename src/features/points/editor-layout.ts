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
  /** Height of the map inside the phone's form. */
  formMapHeight: number;
  gutter: number;
}

const MAX_LIST_WIDTH = 540;
const MIN_MAP_HEIGHT = 120;
const RULER_HEIGHT = 24;
/** Height of the header, the side selector and the whole form on a tablet. */
const TABLET_CONTROLS_HEIGHT = 484;
/** Height of the header, the side selector and the placement buttons on a phone in landscape. */
const LOW_CONTROLS_HEIGHT = 190;

/** `hasPanel`: a form or a point's details are shown with the map. */
export function useEditorLayout(outline: Outline, hasPanel: boolean): EditorLayout {
  const { width, height } = useWindowDimensions();
  const { size, gutter, isLow } = useLayout();
  const isCompact = size === 'compact' || isLow;
  const isSideBySide = size === 'expanded' || width > height;
  const listWidth = isSideBySide ? Math.min(MAX_LIST_WIDTH, Math.round(width * 0.46)) : width;

  function getMaxMapHeight(): number {
    if (isLow) return height - LOW_CONTROLS_HEIGHT;
    if (!isSideBySide) return height * 0.28;
    return hasPanel ? Math.max(height - TABLET_CONTROLS_HEIGHT, height * 0.4) : height * 0.62;
  }

  function fitMapHeight(paneWidth: number, maxHeight: number): number {
    const boardHeight = ((paneWidth - 2 * gutter) * outline.outlineHeight) / outline.outlineWidth;
    return Math.round(Math.max(MIN_MAP_HEIGHT, Math.min(boardHeight + RULER_HEIGHT, maxHeight)));
  }

  return {
    isCompact,
    isSideBySide,
    listWidth,
    mapHeight: fitMapHeight(isSideBySide ? width - listWidth : width, getMaxMapHeight()),
    formMapHeight: fitMapHeight(width, height * 0.45),
    gutter,
  };
}
