import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMeasuredPoint } from '../../components/readings/reading-label';
import { ToleranceGauge } from '../../components/readings/ToleranceGauge';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatMargin, formatReadingValue } from '../../domain/reading-format';
import { STATUS_LABELS } from '../../domain/status-labels';
import type { Result } from '../../domain/types';
import type { ColorName } from '../../theme/colors';

interface PointReadingProps {
  measured: MeasuredPoint;
  baselineValue: number | null;
}

const COLORS: Record<Result, { value: ColorName; verdict: ColorName }> = {
  pass: { value: 'text', verdict: 'pass' },
  fail: { value: 'fail', verdict: 'fail' },
  recorded: { value: 'text', verdict: 'textSecondary' },
  missing: { value: 'textTertiary', verdict: 'textTertiary' },
};

/** A longer value would not fit a small phone at the full size. */
const MAX_LARGE_VALUE_LENGTH = 9;
const MAX_VALUE_FONT_SCALE = 1.2;

/** The reading, its verdict and margin, and its gauge. */
export function PointReading({ measured, baselineValue }: PointReadingProps): ReactElement {
  const { point, reading, result } = measured;
  const status = getStatus(measured);
  const valueText = formatReadingValue(reading, point.unit) || 'No reading';
  const margin = formatMargin(point, reading);
  return (
    <View style={styles.section}>
      <View
        accessible
        aria-live="polite"
        aria-label={describeMeasuredPoint(measured)}
        style={styles.row}
      >
        <View style={styles.quantity}>
          <Text
            variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? 'count' : 'readingInputCompact'}
            color={COLORS[result].value}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            style={styles.value}
          >
            {valueText}
          </Text>
          {typeof reading?.value === 'number' && (
            <Text
              variant="digitKey"
              font="mono"
              color="textTertiary"
              maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            >
              {point.unit}
            </Text>
          )}
        </View>
        <View style={styles.verdict}>
          <View style={styles.status}>
            <StatusIcon status={status} size={20} />
            <Text font="semiBold" color={COLORS[result].verdict}>
              {STATUS_LABELS[status]}
            </Text>
          </View>
          {margin !== '' && (
            <Text variant="detail" color="textSecondary">
              {margin}
            </Text>
          )}
        </View>
      </View>
      <ToleranceGauge
        limits={point}
        measurement={reading}
        result={result}
        baselineValue={baselineValue}
        size="large"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  row: {
    minHeight: 56,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  quantity: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  value: { flexShrink: 1 },
  verdict: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
