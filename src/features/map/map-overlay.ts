import { createShifts } from '../../components/board-map/map-dots';
import { compareByChange } from '../../domain/comparison';
import type { ComparedPoint } from '../../domain/comparison';
import {
  formatAbsoluteChange,
  formatPercentChange,
  formatShift,
} from '../../domain/difference-format';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatMeasurement } from './point-text';

interface Highlight {
  measured: MeasuredPoint;
  valueText: string;
  /** The shift, or the percent change of a point without one. */
  rankText: string;
}

/** What the map shows besides the results: readings, or differences from the baseline. */
export interface MapOverlay {
  annotations: Map<string, string>;
  shifts?: Map<string, number>;
  highlightsTitle: string;
  highlights: Highlight[];
}

const MAX_HIGHLIGHT_COUNT = 4;

export function createResultOverlay(measuredPoints: readonly MeasuredPoint[]): MapOverlay {
  const failures = measuredPoints.filter(({ result }) => result === 'fail');
  const isTruncated = failures.length > MAX_HIGHLIGHT_COUNT;
  return {
    annotations: new Map(
      measuredPoints
        .filter(({ result }) => result !== 'missing')
        .map((measured) => [measured.point.id, formatMeasurement(measured)]),
    ),
    highlightsTitle: isTruncated
      ? `Failed: first ${MAX_HIGHLIGHT_COUNT} of ${failures.length}`
      : 'Failed',
    highlights: failures
      .slice(0, MAX_HIGHLIGHT_COUNT)
      .map((measured) => ({ measured, valueText: formatMeasurement(measured), rankText: '' })),
  };
}

export function createDifferenceOverlay(comparedPoints: readonly ComparedPoint[]): MapOverlay {
  const annotations = new Map(
    comparedPoints.map((compared) => [
      compared.current.point.id,
      formatPercentChange(compared) || formatAbsoluteChange(compared),
    ]),
  );
  const shifts = createShifts(comparedPoints);
  const highlights = comparedPoints
    .filter(({ difference }) => difference && !difference.absolute.eq(0))
    .sort(compareByChange)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map((compared) => {
      const shift = shifts.get(compared.current.point.id);
      return {
        measured: compared.current,
        valueText: formatAbsoluteChange(compared),
        rankText: shift === undefined ? formatPercentChange(compared) : formatShift(shift),
      };
    });
  return { annotations, shifts, highlightsTitle: 'Biggest changes', highlights };
}
