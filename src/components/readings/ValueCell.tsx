import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatReadingValue } from '../../domain/reading-format';
import { STATUS_LABELS } from '../../domain/status-labels';
import { createThemedStyles } from '../../theme/use-theme';
import { Text } from '../Text';
import { BaselineMark } from './BaselineMark';
import { DecimalValue } from './DecimalValue';
import { VALUE_CELL_WIDTH } from './reading-columns';

interface ValueCellProps {
  measured: MeasuredPoint;
  /** Hinted while an editable cell is empty. */
  baseline: MeasuredPoint | null;
  isSelected: boolean;
  isEditable: boolean;
  /** The cell has a line of its own, and may fill it. */
  isStacked: boolean;
}

export function ValueCell(props: ValueCellProps): ReactElement {
  const { measured, baseline, isSelected, isEditable, isStacked } = props;
  const { point, reading, result } = measured;
  const styles = useStyles();
  const valueText = formatReadingValue(reading, point.unit);
  const isAwaitingValue = isEditable && valueText === '' && !reading?.skipped;
  const hintText =
    isAwaitingValue && baseline ? formatReadingValue(baseline.reading, baseline.point.unit) : '';
  const cellStyle = [
    styles.cell,
    isStacked && styles.stacked,
    isAwaitingValue && styles.empty,
    isEditable && isSelected && styles.selected,
  ];
  if (valueText === '' && !isAwaitingValue) {
    return (
      <View style={[cellStyle, styles.centered]}>
        <Text variant="detail" color="textTertiary">
          {reading?.skipped ? STATUS_LABELS.skipped : STATUS_LABELS.missing}
        </Text>
      </View>
    );
  }
  return (
    <View style={cellStyle}>
      <View style={styles.mark}>{hintText !== '' && <BaselineMark />}</View>
      <View style={styles.value}>
        {hintText === '' ? (
          <DecimalValue text={valueText} color={result === 'fail' ? 'fail' : 'text'} />
        ) : (
          <DecimalValue text={hintText} color="textTertiary" font="mono" />
        )}
      </View>
      <Text variant="signal" color="textTertiary" numberOfLines={1} style={styles.unit}>
        {baseline && hintText !== '' ? baseline.point.unit : point.unit}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minWidth: VALUE_CELL_WIDTH,
    maxWidth: '55%',
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 9,
    paddingRight: 4,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  stacked: { maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  empty: { backgroundColor: colors.background },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  mark: { width: 8 },
  // With `flexGrow`, Yoga would widen the cell to `maxWidth` for any value that exceeds its minimum.
  value: { minWidth: 71, flexShrink: 1, flexDirection: 'row' },
  unit: { minWidth: 26, maxWidth: 64 },
}));
