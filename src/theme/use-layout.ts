import { useWindowDimensions } from 'react-native';

export const MIN_TARGET_SIZE = 44;
/** Width of a screen that keeps its phone layout on a tablet. */
export const PANEL_WIDTH = 540;

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1000;

export interface Layout {
  /** 'compact': one column. 'medium': one column, map above the list. 'expanded': two panes. */
  size: 'compact' | 'medium' | 'expanded';
  /** Horizontal padding of screen content. */
  gutter: number;
}

/** Follows the window, not the device, so that split view and rotation select a layout too. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width < MEDIUM_MIN_WIDTH) return { size: 'compact', gutter: 16 };
  return { size: width < EXPANDED_MIN_WIDTH ? 'medium' : 'expanded', gutter: 24 };
}
