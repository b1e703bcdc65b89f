import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createGaugeScale, getReadingPosition, listLabelledTicks } from '../../domain/gauge-scale';
import type { GaugeScale } from '../../domain/gauge-scale';
import type { Limits, Measurement, Result } from '../../domain/types';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useColors } from '../../theme/use-theme';
import { clamp } from '../board-map/map-geometry';
import { Text } from '../Text';
import { BASELINE_MARK_SIZE, BaselineMark } from './BaselineMark';

interface ToleranceGaugeProps {
  limits: Limits;
  measurement?: Measurement;
  result?: Result;
  /** In the unit of `limits`. */
  baselineValue?: number | null;
  size?: 'row' | 'large';
}

const RESULT_COLORS: Record<Result, ColorName> = {
  pass: 'pass',
  fail: 'fail',
  recorded: 'textTertiary',
  missing: 'textTertiary',
};

const ARROWHEAD_LENGTH = 10;
const MARKER_TRANSITION = {
  transitionDuration: 120,
  transitionTimingFunction: 'ease-out',
} as const;

/** Fills its parent's width. Decorative: the text beside it states the same facts. */
export function ToleranceGauge({
  limits,
  measurement,
  result = 'missing',
  baselineValue = null,
  size = 'row',
}: ToleranceGaugeProps): ReactElement {
  const styles = useStyles();
  const scale = useMemo(() => createGaugeScale(limits, baselineValue), [limits, baselineValue]);
  const position = scale && getReadingPosition(scale, measurement);
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.plot}>
        <View style={styles.axis} />
        {scale?.band && (
          <View style={[styles.bar, createSpanStyle(scale.band.start, scale.band.end)]} />
        )}
        {scale && position !== null && (
          <ReadingMarker origin={scale.origin} position={position} result={result} size={size} />
        )}
        {scale?.ticks.map((tick) => (
          <View key={tick.label} style={[styles.tick, { left: toPercent(tick.position) }]} />
        ))}
        {scale && baselineValue !== null && (
          <BaselineMark
            style={[styles.baseline, { left: toPercent(scale.getPosition(baselineValue)) }]}
          />
        )}
      </View>
      {size === 'large' && <TickLabels ticks={scale?.ticks ?? []} />}
    </View>
  );
}

interface ReadingMarkerProps extends Required<Pick<ToleranceGaugeProps, 'result' | 'size'>> {
  origin: number;
  position: number;
}

function ReadingMarker({ origin, position, result, size }: ReadingMarkerProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[RESULT_COLORS[result]];
  const isMotionReduced = useReducedMotion();
  const barStyle = [styles.bar, createSpanStyle(origin, position), { backgroundColor: color }];
  if (position < 0 || position > 1) {
    const isAbove = position > 1;
    return (
      <>
        <View style={[barStyle, isAbove ? styles.barAboveScale : styles.barBelowScale]} />
        <View
          style={[styles.arrowhead, !isAbove && styles.arrowheadBelow, { borderLeftColor: color }]}
        />
      </>
    );
  }
  const pointerStyle = [styles.pointer, { left: toPercent(position), borderTopColor: color }];
  return (
    <>
      <View style={barStyle} />
      {/* A recycled row would animate from the reading of another point. */}
      {size === 'row' || isMotionReduced ? (
        <View style={pointerStyle} />
      ) : (
        <Animated.View
          style={[pointerStyle, { transitionProperty: 'left', ...MARKER_TRANSITION }]}
        />
      )}
    </>
  );
}

function TickLabels({ ticks }: Pick<GaugeScale, 'ticks'>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.labels}>
      {listLabelledTicks(ticks).map((tick) => (
        <Text
          key={tick.label}
          variant="signalSmall"
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.label, { left: `${tick.position * 100 - 30}%` }]}
        >
          {tick.label}
        </Text>
      ))}
    </View>
  );
}

function toPercent(position: number): `${number}%` {
  return `${Math.round(clamp(position, 0, 1) * 1000) / 10}%`;
}

function createSpanStyle(first: number, second: number): ViewStyle {
  return {
    left: toPercent(Math.min(first, second)),
    right: toPercent(1 - Math.max(first, second)),
  };
}

const useStyles = createThemedStyles((colors) => ({
  gauge: { width: '100%' },
  plot: { height: 26 },
  axis: { position: 'absolute', top: 12, width: '100%', height: 1, backgroundColor: colors.track },
  bar: { position: 'absolute', top: 10, height: 5, backgroundColor: colors.track },
  barAboveScale: { marginRight: ARROWHEAD_LENGTH - 1 },
  barBelowScale: { marginLeft: ARROWHEAD_LENGTH - 1 },
  tick: {
    position: 'absolute',
    top: 7,
    width: 1,
    height: 11,
    marginLeft: -0.5,
    backgroundColor: colors.textTertiary,
  },
  pointer: {
    position: 'absolute',
    top: 1,
    marginLeft: -4.5,
    borderTopWidth: 7,
    borderLeftWidth: 4.5,
    borderRightWidth: 4.5,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  arrowhead: {
    position: 'absolute',
    top: 6.5,
    right: 0,
    borderLeftWidth: ARROWHEAD_LENGTH,
    borderTopWidth: 6,
    borderBottomWidth: 6,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
  arrowheadBelow: { right: '100%', marginRight: -ARROWHEAD_LENGTH, transform: [{ scaleX: -1 }] },
  baseline: { position: 'absolute', top: 18, marginLeft: -BASELINE_MARK_SIZE / 2 },
  labels: { height: 16, marginTop: 4 },
  label: { position: 'absolute', width: '60%', textAlign: 'center' },
}));
