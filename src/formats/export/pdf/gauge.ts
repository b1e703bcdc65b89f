import { createGaugeScale, getReadingPosition } from '../../../domain/gauge-scale';
import type { MeasuredPoint } from '../../../domain/measured-points';
import type { Result } from '../../../domain/types';
import type { PageCanvas } from './page-canvas';
import { roundLength } from './paths';
import type { Path } from './paths';
import { COLORS } from './report-theme';
import type { Color } from './report-theme';
import type { Row } from './table';

const RESULT_COLORS: Record<Result, Color> = {
  pass: COLORS.pass,
  fail: COLORS.fail,
  missing: COLORS.textTertiary,
  recorded: COLORS.textTertiary,
};
/** Leaves room for a marker at either end of the scale. */
const END_INSET = 3;

/** Returns the function that draws the point's gauge. `baselineValue` is in the point's unit. */
export function createGaugePainter(
  { point, reading, result }: MeasuredPoint,
  baselineValue: number | null,
): Row['drawGauge'] {
  const scale = createGaugeScale(point, baselineValue);
  if (!scale) return undefined;
  const position = getReadingPosition(scale, reading);

  return (page: PageCanvas, left: number, rowCenterY: number, width: number) => {
    const centerY = rowCenterY + 0.3;
    const color = RESULT_COLORS[result];

    function getX(fraction: number): number {
      return left + END_INSET + (width - 2 * END_INSET) * Math.min(1, Math.max(0, fraction));
    }

    function fillSpan(start: number, end: number, height: number, fill: Color): void {
      const x = getX(Math.min(start, end));
      const spanWidth = getX(Math.max(start, end)) - x;
      page.fillRect({ x, y: centerY - height / 2, width: spanWidth, height }, fill);
    }

    fillSpan(0, 1, 0.6, COLORS.track);
    if (scale.band) fillSpan(scale.band.start, scale.band.end, 3, COLORS.track);
    if (position !== null) fillSpan(scale.origin, position, 3, color);
    for (const tick of scale.ticks) {
      const bounds = { x: getX(tick.position) - 0.35, y: centerY - 3, width: 0.7, height: 6 };
      page.fillRect(bounds, COLORS.textTertiary);
    }
    if (position !== null)
      page.fillPath(createMarkerPath(position, getX(position), centerY), color);
    if (baselineValue !== null) {
      page.drawSymbol('baselineValue', getX(scale.getPosition(baselineValue)), centerY + 4.4, 5);
    }
  };
}

/** Returns a triangle above the scale, or an arrowhead at its end when `position` is off scale. */
function createMarkerPath(position: number, x: number, centerY: number): Path {
  if (position >= 0 && position <= 1) {
    return createTrianglePath(x - 2.5, centerY - 6.2, x + 2.5, centerY - 6.2, x, centerY - 2.2);
  }
  const direction = Math.sign(position);
  const baseX = x - direction * 2;
  return createTrianglePath(baseX, centerY - 3.5, baseX, centerY + 3.5, x + direction * 3, centerY);
}

function createTrianglePath(...coordinates: number[]): Path {
  const [x1, y1, x2, y2, x3, y3] = coordinates.map(roundLength);
  return `${[x1, y1, 'm', x2, y2, 'l', x3, y3, 'l'].join(' ')} `;
}
