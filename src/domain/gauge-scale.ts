import Big from 'big.js';
import { countFractionDigits, formatDecimal } from './decimal-format';
import { getBounds } from './limits';
import type { Bounds } from './limits';
import type { Limits, Measurement } from './types';

/** Positions are fractions of the gauge's width. Those outside 0 to 1 are off scale. */
export interface GaugeScale {
  /** The passing interval. An unbounded side reaches the edge. Null without limits. */
  band: { start: number; end: number } | null;
  /** Minimum, nominal and maximum, where defined and distinct, in ascending order. */
  ticks: { position: number; label: string }[];
  /** Where the bar to the reading starts. */
  origin: number;
  getPosition: (value: number | Big) => number;
}

/** The values drawn at `WINDOW_START` and at `WINDOW_START + WINDOW_WIDTH`. */
interface ValueWindow {
  start: Big;
  span: Big;
}

const WINDOW_START = 0.2;
const WINDOW_WIDTH = 0.6;
/** Without a limit span, the window covers ±10 % of its centre. */
const CENTERED_SPAN_RATIO = '0.2';
/** Three labels fit side by side when none is longer than this, and their ticks are not closer. */
const MAX_LABEL_LENGTH = 5;
const MIN_LABEL_SPACING = 0.2;

/** Returns null for a record-only point that has neither a nominal nor a baseline value. */
export function createGaugeScale(limits: Limits, baselineValue: number | null): GaugeScale | null {
  const bounds = getBounds(limits);
  const { min, max } = bounds;
  const nominal = getNominalWithinBounds(limits.nominal, bounds);
  const valueWindow = getValueWindow(bounds, nominal, baselineValue);
  if (!valueWindow) return null;
  const { start } = valueWindow;
  const span = valueWindow.span.toNumber();

  function getPosition(value: number | Big): number {
    // Decimal division is slow, and a position needs no exactness. A span that underflows gives 0/0.
    const fraction = Big(value).minus(start).toNumber() / span || 0;
    return WINDOW_START + fraction * WINDOW_WIDTH;
  }

  const tickValues = [min, nominal, max]
    .filter((value) => value !== null)
    .filter((value, index, values) => values.findIndex((other) => other.eq(value)) === index);
  const fractionDigitCount = Math.max(0, ...tickValues.map(countFractionDigits));
  const origin = nominal ?? (min && max ? null : (min ?? max));
  return {
    band:
      min || max ? { start: min ? getPosition(min) : 0, end: max ? getPosition(max) : 1 } : null,
    ticks: tickValues.map((value) => ({
      position: getPosition(value),
      label: formatDecimal(value, fractionDigitCount),
    })),
    origin: origin ? getPosition(origin) : 0.5,
    getPosition,
  };
}

function getNominalWithinBounds(nominal: number | null, { min, max }: Bounds): Big | null {
  return nominal === null || min?.gt(nominal) || max?.lt(nominal) ? null : Big(nominal);
}

function getValueWindow(
  { min, max }: Bounds,
  nominal: Big | null,
  baselineValue: number | null,
): ValueWindow | null {
  if (min && max) return min.eq(max) ? centerWindow(min) : { start: min, span: max.minus(min) };
  if (min) return { start: min, span: getOneSidedSpan(min, nominal) };
  if (max) {
    const span = getOneSidedSpan(max, nominal);
    return { start: max.minus(span), span };
  }
  const center = nominal ?? baselineValue;
  return center === null ? null : centerWindow(Big(center));
}

/** Centres the nominal if there is one. Otherwise the window is as wide as the limit is large. */
function getOneSidedSpan(limit: Big, nominal: Big | null): Big {
  if (nominal && !nominal.eq(limit)) return nominal.minus(limit).abs().times(2);
  return limit.eq(0) ? Big(1) : limit.abs();
}

function centerWindow(center: Big): ValueWindow {
  const span = center.eq(0) ? Big(1) : center.abs().times(CENTERED_SPAN_RATIO);
  return { start: center.minus(span.times('0.5')), span };
}

/** Returns Infinity for OL, and null without a value. */
export function getReadingPosition(scale: GaugeScale, measurement?: Measurement): number | null {
  if (measurement?.overRange) return Infinity;
  const value = measurement?.value ?? null;
  return value === null ? null : scale.getPosition(value);
}

/** Leaves out the nominal when its label would collide with those of the limits. */
export function listLabelledTicks(ticks: GaugeScale['ticks']): GaugeScale['ticks'] {
  const canShowAll = ticks.every(
    ({ label, position }, index) =>
      label.length <= MAX_LABEL_LENGTH &&
      position - (ticks[index - 1]?.position ?? -1) > MIN_LABEL_SPACING,
  );
  return canShowAll || ticks.length < 3 ? ticks : ticks.filter((_, index) => index !== 1);
}
