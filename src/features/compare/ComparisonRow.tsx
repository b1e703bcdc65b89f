import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, TextStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { ArrowRightIcon } from '../../components/icons';
import { DecimalValue } from '../../components/readings/DecimalValue';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { appendUnit } from '../../domain/decimal-format';
import type { TestPoint } from '../../domain/types';
import { MIN_TARGET_SIZE, useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { describeCells } from './comparison-cells';
import type { ComparisonCells, ComparedValue } from './comparison-cells';

interface CellsProps {
  cells: ComparisonCells;
  gauge?: ReactNode;
}

interface ComparisonRowProps extends CellsProps {
  layout: 'compact' | 'wide';
  onPress: () => void;
}

export function ComparisonRow({ layout, onPress, ...props }: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  const { cells } = props;
  return (
    <Touchable
      label={describeCells(cells)}
      onPress={onPress}
      style={[styles.row, styles[layout], cells.current?.status === 'fail' && styles.failed]}
    >
      {layout === 'wide' ? <WideCells {...props} /> : <CompactCells {...props} />}
      {cells.notice !== '' && (
        <Text variant="caption" color="textSecondary">
          {cells.notice}
        </Text>
      )}
    </Touchable>
  );
}

export function ComparisonTableHeader(): ReactElement {
  const styles = useStyles();
  const columns = [
    ['Point', styles.name],
    ['Baseline', styles.value],
    ['Current', styles.value],
    ['Change', styles.change],
    ['Unit', styles.unit],
    ['Change %', styles.percent],
    ['Tolerance', styles.gauge],
    ['Shift', styles.shift],
  ] as const;
  return (
    <View aria-hidden style={[styles.line, styles.header]}>
      {columns.map(([title, style]) => (
        <Text key={title} variant="label" color="textTertiary" style={style}>
          {title}
        </Text>
      ))}
    </View>
  );
}

function WideCells({ cells, gauge }: CellsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <PointName point={cells.point} style={styles.name} />
      <ValueWithStatus cell={cells.baseline} side="baseline" />
      <ValueWithStatus cell={cells.current} side="current" />
      <View style={styles.change}>
        <DecimalValue text={cells.change} font="mono" />
      </View>
      <Text variant="signal" color="textTertiary" numberOfLines={1} style={styles.unit}>
        {cells.point.unit}
      </Text>
      <View style={styles.percent}>
        <DecimalValue text={cells.percent} font="mono" color="textSecondary" />
      </View>
      <View style={styles.gauge}>{gauge}</View>
      <Text variant="signal" font="monoMedium" style={styles.shift}>
        {cells.shift}
      </Text>
    </View>
  );
}

function CompactCells({ cells, gauge }: CellsProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { point, change, percent } = cells;
  return (
    <>
      <View style={[styles.line, styles.wrapping]}>
        <PointName point={point} style={hasLargeText ? styles.fullLine : styles.compactName} />
        <View
          style={[styles.line, styles.wrapping, hasLargeText ? styles.fullLine : styles.figures]}
        >
          <Text variant="signal" font="monoSemiBold">
            {change && appendUnit(change, point.unit)}
          </Text>
          <Text variant="signal" color="textSecondary" style={styles.compactPercent}>
            {percent && `${percent}%`}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <ValueWithStatus cell={cells.baseline} side="baseline" />
        <Icon icon={ArrowRightIcon} color="textTertiary" size={14} />
        <ValueWithStatus cell={cells.current} side="current" />
        {!hasLargeText && <View style={styles.compactGauge}>{gauge}</View>}
      </View>
    </>
  );
}

interface PointNameProps {
  point: TestPoint;
  style: StyleProp<TextStyle>;
}

function PointName({ point, style }: PointNameProps): ReactElement {
  return (
    <Text variant="value" numberOfLines={1} style={style}>
      {point.refDes}{' '}
      <Text variant="signal" color="textSecondary">
        {point.signalName}
      </Text>
    </Text>
  );
}

interface ValueWithStatusProps {
  cell: ComparedValue | null;
  side: 'baseline' | 'current';
}

function ValueWithStatus({ cell, side }: ValueWithStatusProps): ReactElement {
  const styles = useStyles();
  const currentColor = cell?.status === 'fail' ? 'fail' : 'text';
  return (
    <View style={[styles.value, styles.valueContent]}>
      {cell && <StatusIcon status={cell.status} size={16} />}
      <DecimalValue
        text={cell?.text ?? '–'}
        font={side === 'current' ? 'monoSemiBold' : 'mono'}
        color={side === 'current' ? currentColor : 'textSecondary'}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'center', gap: 4, borderBottomWidth: 1, borderColor: colors.divider },
  wide: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 20, paddingVertical: 6 },
  compact: { paddingHorizontal: 16, paddingVertical: 10 },
  failed: { backgroundColor: colors.failContainer },
  header: {
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap', rowGap: 4, justifyContent: 'space-between' },
  name: { flex: 1.4 },
  value: { flex: 1 },
  valueContent: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  change: { width: 84 },
  unit: { width: 34 },
  percent: { width: 70 },
  gauge: { width: 112, textAlign: 'center' },
  shift: { width: 56, textAlign: 'right' },
  // Figures that would leave the name less than its basis wrap to the next line.
  compactName: { flexGrow: 1, flexBasis: 110 },
  figures: { flexShrink: 1, marginLeft: 'auto' },
  fullLine: { width: '100%' },
  compactPercent: { minWidth: 62, textAlign: 'right' },
  compactGauge: { width: '28%' },
}));
