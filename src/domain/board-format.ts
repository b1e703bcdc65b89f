import type { Outline, Side } from './types';

export const SIDE_LABELS: Record<Side, string> = { top: 'Top', bottom: 'Bottom' };

/** Returns "Top side" or "Bottom side". */
export function formatSide(side: Side): string {
  return `${SIDE_LABELS[side]} side`;
}

/** Returns "100 × 60 mm". */
export function formatOutline({ outlineWidth, outlineHeight }: Outline): string {
  return `${outlineWidth} × ${outlineHeight} mm`;
}
