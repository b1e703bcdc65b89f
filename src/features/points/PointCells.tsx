import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PointNameCells } from '../../components/PointNameCells';
import { DecimalValue } from '../../components/readings/DecimalValue';
import { Text } from '../../components/Text';
import { SIDE_LABELS } from '../../domain/board-format';
import { appendUnit, formatDecimal } from '../../domain/decimal-format';
import { formatBounds, formatLimits } from '../../domain/reading-format';
import type { Limits, TestPoint } from '../../domain/types';

/** 'table' has a column per field. 'line' suits a phone, and 'stacked' large text. */
export type RowLayout = 'table' | 'line' | 'stacked';

interface PointCellsProps {
  point: Pick<TestPoint, 'refDes' | 'signalName' | 'side'>;
  /** Null leaves the limit columns empty. */
  limits: Limits | null;
  layout: RowLayout;
}

const MIN_REF_DES_WIDTH = 50;

export function PointCells({ point, limits, layout }: PointCellsProps): ReactElement {
  const name = <PointNameCells point={point} minRefDesWidth={MIN_REF_DES_WIDTH} />;
  if (layout !== 'table') {
    return (
      <View style={layout === 'line' ? styles.cells : styles.stack}>
        <View style={[styles.name, layout === 'line' && styles.signal]}>{name}</View>
        <Text variant="signal" color="textSecondary" numberOfLines={1} style={styles[layout]}>
          {limits && formatLimits(limits)}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.cells}>
      {name}
      <View style={styles.nominal}>
        {limits && limits.nominal !== null && (
          <DecimalValue text={formatDecimal(limits.nominal)} font="monoMedium" />
        )}
      </View>
      <Text variant="signal" color="textTertiary" numberOfLines={1} style={styles.unit}>
        {limits?.unit}
      </Text>
      <Text variant="signal" color="textSecondary" numberOfLines={1} style={styles.limits}>
        {limits && formatTolerance(limits)}
      </Text>
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.side}>
        {SIDE_LABELS[point.side]}
      </Text>
    </View>
  );
}

export function PointColumnTitles(): ReactElement {
  const columns = [
    ['Ref', styles.refDes],
    ['Signal', styles.signal],
    ['Nominal', styles.nominal],
    ['', styles.unit],
    ['Limits', styles.limits],
    ['Side', styles.side],
  ] as const;
  return (
    <View aria-hidden style={styles.cells}>
      {columns.map(([title, style]) => (
        <Text key={title} variant="label" color="textTertiary" numberOfLines={1} style={style}>
          {title}
        </Text>
      ))}
    </View>
  );
}

/** Returns the limits without the nominal, which has its own column: "±5%", "±0.5 V", "0 to 30". */
function formatTolerance(limits: Limits): string {
  if (limits.tolValue === null) return formatBounds({ ...limits, unit: '' });
  const tolerance = `±${formatDecimal(limits.tolValue)}`;
  return limits.tolType === 'pct' ? `${tolerance}%` : appendUnit(tolerance, limits.unit);
}

const styles = StyleSheet.create({
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stack: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { maxWidth: '55%' },
  stacked: { alignSelf: 'stretch' },
  refDes: { minWidth: MIN_REF_DES_WIDTH, flexShrink: 1 },
  signal: { flex: 1 },
  nominal: { minWidth: 64, maxWidth: 96 },
  unit: { width: 34, flexShrink: 0 },
  limits: { width: '23%', flexShrink: 0 },
  side: { width: 54, flexShrink: 0 },
});
