import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { BASELINE_MARK_SIZE, BaselineMark } from '../../components/readings/BaselineMark';
import { StatusIcon } from '../../components/StatusIcon';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate, formatDayAndMonth } from '../../domain/date-format';
import type { Limits } from '../../domain/types';
import { useColors } from '../../theme/use-theme';
import { computeHistoryPlot } from './history-plot';
import type { HistoryEntry } from './point-history';
import { formatMeasurement } from './point-text';

interface HistoryChartProps {
  limits: Limits;
  /** Oldest first; at least one. */
  entries: readonly HistoryEntry[];
  /** The session on screen, whose dot is the one described until another is pressed. */
  sessionId: string;
  baselineId: string | null;
  height: number;
}

/** Room above and below the scale for a dot, and for the baseline mark under it. */
const PADDING = { top: 12, bottom: 22 };
const LABEL_LINE_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.3;
const FAIL_MARK_SIZE = 13;
const RING_SIZE = 22;
const DATE_WIDTH = 44;

export function HistoryChart(props: HistoryChartProps): ReactElement {
  const { limits, entries, sessionId, baselineId, height } = props;
  const colors = useColors();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [pressedId, setPressedId] = useState(sessionId);
  const scaleHeight = height - PADDING.top - PADDING.bottom;
  const labelHeight = LABEL_LINE_HEIGHT * fontScale;
  const values = entries.map(({ value }) => value);
  const { dotYs, band, ticks } = computeHistoryPlot(limits, values, labelHeight / scaleHeight);
  const labelLength = Math.max(...ticks.map(({ label }) => label.length));
  const axisWidth = labelLength * LABEL_CHARACTER_WIDTH * fontScale + 10;
  const columnWidth = width / entries.length;
  const toTop = (y: number): number => PADDING.top + y * scaleHeight;
  const dots = entries.map((entry, index) => ({
    ...entry,
    x: (index + 0.5) * columnWidth,
    y: toTop(dotYs[index] ?? 0),
  }));
  const activeDot = dots.find(({ session }) => session.id === pressedId) ?? dots.at(-1);
  // Centres each date under its dot where the column is wide enough.
  const dateInset = Math.max(0, (columnWidth - DATE_WIDTH * fontScale) / 2);
  const endDots = dots.filter((_, index) => index === 0 || index === dots.length - 1);
  return (
    <View style={styles.chart}>
      <View style={[styles.row, { height }]}>
        <View aria-hidden style={{ width: axisWidth }}>
          {ticks.map(({ y, label }, index) => (
            <Text
              key={index}
              variant="signalSmall"
              color="textTertiary"
              numberOfLines={1}
              style={[styles.axisLabel, { top: toTop(y) - labelHeight / 2 }]}
            >
              {label}
            </Text>
          ))}
        </View>
        <View
          style={styles.fill}
          onLayout={(event) => {
            setWidth(event.nativeEvent.layout.width);
          }}
        >
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
              {band && (
                <Rect
                  transform={[{ translateY: toTop(band.top) }]}
                  width={width}
                  height={(band.bottom - band.top) * scaleHeight}
                  fill={colors.surfaceVariant}
                  opacity={0.6}
                />
              )}
              {ticks
                .filter(({ line }) => line !== 'none')
                .map(({ y, line }, index) => (
                  <Line
                    key={index}
                    x2={width}
                    y1={toTop(y)}
                    y2={toTop(y)}
                    stroke={line === 'limit' ? colors.border : colors.track}
                    strokeDasharray={line === 'limit' ? undefined : '3 3'}
                  />
                ))}
              <Polyline
                points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={colors.textTertiary}
                strokeWidth={1.25}
              />
              {dots.map(({ session, measured, x, y }) => (
                <Circle
                  key={session.id}
                  cx={x}
                  cy={y}
                  r={4}
                  fill={measured.result === 'pass' ? colors.pass : colors.textTertiary}
                  stroke={colors.surface}
                  strokeWidth={1.5}
                />
              ))}
            </Svg>
          </View>
          <View style={[styles.row, styles.fill]}>
            {dots.map((dot) => (
              <Touchable
                key={dot.session.id}
                label={`${describeEntry(dot, baselineId)}, ${dot.measured.result}`}
                aria-selected={dot === activeDot}
                onPress={() => {
                  setPressedId(dot.session.id);
                }}
                style={styles.column}
              >
                {dot === activeDot && (
                  <View
                    style={[
                      styles.ring,
                      { top: dot.y - RING_SIZE / 2, borderColor: colors.accent },
                    ]}
                  />
                )}
                {dot.measured.result === 'fail' && (
                  <View style={[styles.mark, { top: dot.y - FAIL_MARK_SIZE / 2 }]}>
                    <StatusIcon status="fail" size={FAIL_MARK_SIZE} />
                  </View>
                )}
                {dot.session.id === baselineId && (
                  <BaselineMark style={[styles.mark, { top: dot.y + 4 + BASELINE_MARK_SIZE }]} />
                )}
              </Touchable>
            ))}
          </View>
        </View>
      </View>
      <View
        aria-hidden
        style={[styles.dates, { marginLeft: axisWidth, paddingHorizontal: dateInset }]}
      >
        {endDots.map(({ session }) => (
          <Text
            key={session.id}
            variant="caption"
            color="textTertiary"
            style={endDots.length === 1 && styles.onlyDate}
          >
            {formatDayAndMonth(session.finishedAt)}
          </Text>
        ))}
      </View>
      {activeDot && (
        <Text aria-hidden variant="caption" color="textSecondary" numberOfLines={3}>
          {describeEntry(activeDot, baselineId)}
        </Text>
      )}
    </View>
  );
}

/** Returns "3.312 V · Rev B golden unit (baseline) · 18 Nov 2026". */
function describeEntry({ session, measured }: HistoryEntry, baselineId: string | null): string {
  const title = session.id === baselineId ? `${session.title} (baseline)` : session.title;
  return `${formatMeasurement(measured)} · ${title} · ${formatDate(session.finishedAt)}`;
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  axisLabel: { position: 'absolute', left: 0 },
  column: { flex: 1, alignItems: 'center' },
  mark: { position: 'absolute' },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 1.5,
  },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -4, marginBottom: 4 },
  onlyDate: { flex: 1, textAlign: 'center' },
});
