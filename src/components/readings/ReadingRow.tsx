import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ComparedPoint } from '../../domain/comparison';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint } from '../../domain/measured-points';
import { formatLimits, formatReadingValue } from '../../domain/reading-format';
import { MIN_TARGET_SIZE, useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { Icon } from '../Icon';
import { MessageSquareTextIcon } from '../icons';
import { StatusIcon } from '../StatusIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { wideColumns } from './reading-columns';
import { describeMeasuredPoint } from './reading-label';
import { ToleranceGauge } from './ToleranceGauge';
import { ValueCell } from './ValueCell';

interface ReadingRowProps {
  measured: MeasuredPoint;
  baseline?: Pick<ComparedPoint, 'baseline' | 'baselineValue'>;
  layout: 'compact' | 'wide';
  /** The selected row also shows its note. */
  isSelected?: boolean;
  /** Draws the value as an input cell, which hints the baseline while it is empty. */
  isEditable?: boolean;
  onPress: (pointId: string) => void;
}

/** Characters of value and unit. In a compact row, a longer value takes the gauge's width. */
const MAX_VALUE_LENGTH_BESIDE_GAUGE = 10;
/** With large text, a longer value takes a line of its own, so that its digits stay together. */
const MAX_LARGE_VALUE_LENGTH = 8;

export const ReadingRow = memo(function ReadingRow({
  measured,
  baseline,
  layout,
  isSelected = false,
  isEditable = false,
  onPress,
}: ReadingRowProps): ReactElement {
  const { point, reading, result } = measured;
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayout();
  const isWide = layout === 'wide' && !hasLargeText;
  const note = reading?.note ?? '';
  const valueLength = formatReadingValue(reading, point.unit).length + point.unit.length;
  const hasCompactGauge =
    !isNarrow && !hasLargeText && valueLength <= MAX_VALUE_LENGTH_BESIDE_GAUGE;
  const isValueStacked = hasLargeText && valueLength > MAX_LARGE_VALUE_LENGTH;

  const name = (
    <View style={isWide ? wideColumns.name : styles.compactName}>
      <Text variant="value" numberOfLines={1} style={isWide ? wideColumns.refDes : styles.refDes}>
        {point.refDes}
      </Text>
      <Text variant="signal" color="textSecondary" numberOfLines={1} style={styles.signal}>
        {point.signalName}
      </Text>
      {note !== '' && <Icon icon={MessageSquareTextIcon} color="textTertiary" size={14} />}
    </View>
  );
  const limits = (
    <Text
      variant={isWide ? 'signal' : 'signalSmall'}
      color="textTertiary"
      numberOfLines={2}
      style={isWide && wideColumns.limits}
    >
      {formatLimits(point)}
    </Text>
  );
  const gauge = (
    <View style={isWide ? wideColumns.gauge : styles.compactGauge}>
      <ToleranceGauge
        limits={point}
        measurement={reading}
        result={result}
        baselineValue={baseline?.baselineValue}
      />
    </View>
  );
  const value = (
    <ValueCell
      measured={measured}
      baseline={baseline?.baseline ?? null}
      isSelected={isSelected}
      isEditable={isEditable}
      isStacked={isValueStacked}
    />
  );

  return (
    <View>
      <Touchable
        label={describeMeasuredPoint(measured)}
        aria-selected={isSelected}
        onPress={() => {
          onPress(point.id);
        }}
        style={[
          styles.row,
          isWide ? wideColumns.row : styles.compactRow,
          result === 'fail' && styles.failed,
          isSelected && styles.selected,
        ]}
      >
        {isSelected && <View style={styles.selectionBar} />}
        <StatusIcon status={getStatus(measured)} />
        {isWide ? (
          <>
            {name}
            {limits}
            {value}
            {gauge}
          </>
        ) : (
          <>
            <View style={styles.compactTexts}>
              {name}
              {limits}
              {isValueStacked && value}
            </View>
            {hasCompactGauge && gauge}
            {!isValueStacked && value}
          </>
        )}
      </Touchable>
      {isSelected && note !== '' && (
        <View style={[styles.note, isWide && wideColumns.row]}>
          <Icon icon={MessageSquareTextIcon} color="textTertiary" size={16} />
          <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.signal}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  compactRow: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 10,
  },
  failed: { backgroundColor: colors.failContainer },
  selected: { backgroundColor: colors.accentContainer },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  compactTexts: { flex: 1, paddingLeft: 2 },
  compactName: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  compactGauge: { width: '16%' },
  refDes: { flexShrink: 0, maxWidth: '100%' },
  signal: { flexShrink: 1 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
