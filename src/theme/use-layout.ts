import { useWindowDimensions } from 'react-native';

export const MIN_TARGET_SIZE = 44;
/** Width of a screen that keeps its phone layout on a tablet. */
export const PANEL_WIDTH = 540;

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1000;
const NARROW_MAX_WIDTH = 350;
const LOW_MAX_HEIGHT = 520;
const MAX_REGULAR_FONT_SCALE = 1.3;

export interface Layout {
  /** 'compact': one column. 'medium': one column, map above the list. 'expanded': two panes. */
  size: 'compact' | 'medium' | 'expanded';
  /** Horizontal padding of screen content. */
  gutter: number;
  /** Narrower than most phones, as in an iPad's smallest split view. */
  isNarrow: boolean;
  /** A phone in landscape: content that is stacked elsewhere goes side by side. */
  isLow: boolean;
  /** The system text size is too large for columns. */
  hasLargeText: boolean;
}

/** Follows the window, not the device, so that split view and rotation select a layout too. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const size = getSize(width);
  return {
    size,
    gutter: size === 'compact' ? 16 : 24,
    isNarrow: width < NARROW_MAX_WIDTH,
    isLow: height < LOW_MAX_HEIGHT && width > height,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}

function getSize(width: number): Layout['size'] {
  if (width < MEDIUM_MIN_WIDTH) return 'compact';
  return width < EXPANDED_MIN_WIDTH ? 'medium' : 'expanded';
}
