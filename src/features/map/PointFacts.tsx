import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import type { ComparedPoint } from '../../domain/comparison';
import { formatDateTime } from '../../domain/date-format';
import { formatShift } from '../../domain/difference-format';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../domain/measured-points';
import { formatLimits } from '../../domain/reading-format';
import { STATUS_LABELS } from '../../domain/status-labels';
import { describeChange, formatMeasurement } from './point-text';

interface Fact {
  label: string;
  value: string;
  status?: Status;
}

/** Returns the limits and, with a baseline, its reading and the change. */
export function listMainFacts({ point }: MeasuredPoint, compared?: ComparedPoint): Fact[] {
  const expected = { label: 'Expected', value: formatLimits(point) };
  if (!compared) return [expected];
  const { baseline } = compared;
  return [
    expected,
    baseline
      ? { label: 'Baseline', value: formatMeasurement(baseline), status: getStatus(baseline) }
      : { label: 'Baseline', value: 'None' },
    { label: 'Change', value: describeChange(compared) },
  ];
}

export function listFurtherFacts(
  { point, reading }: MeasuredPoint,
  compared?: ComparedPoint,
): Fact[] {
  const facts: Fact[] = [];
  const shift = compared?.difference?.normalizedDifference ?? null;
  if (shift !== null) facts.push({ label: 'Shift', value: `${formatShift(shift)} tolerance` });
  const baselinePoint = compared?.baseline?.point ?? point;
  if (compared?.isSignalChanged) {
    facts.push({ label: 'Baseline’s signal', value: baselinePoint.signalName || 'No name' });
  }
  if (formatLimits(baselinePoint) !== formatLimits(point)) {
    facts.push({ label: 'Baseline’s limits', value: formatLimits(baselinePoint) });
  }
  if (reading) facts.push({ label: 'Entered', value: formatDateTime(reading.enteredAt) });
  return facts;
}

interface PointFactsProps {
  facts: readonly Fact[];
  /** 'rows': one fact per line. 'columns': side by side, each under its label. */
  layout: 'rows' | 'columns';
}

export function PointFacts({ facts, layout }: PointFactsProps): ReactElement {
  const isRows = layout === 'rows';
  return (
    <View style={!isRows && styles.columns}>
      {facts.map(({ label, value, status }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}${status ? `, ${STATUS_LABELS[status]}` : ''}`}
          style={isRows ? styles.row : styles.column}
        >
          <Text variant={isRows ? 'detail' : 'caption'} color="textTertiary">
            {label}
          </Text>
          <View style={styles.value}>
            {status && <StatusIcon status={status} size={15} />}
            <Text variant={isRows ? 'signal' : 'signalSmall'} font="monoMedium" style={styles.text}>
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 8,
  },
  column: { flexShrink: 1, gap: 2 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 16, paddingVertical: 6 },
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
