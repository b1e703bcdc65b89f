import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TestPoint } from '../domain/types';
import { Text } from './Text';

interface PointNameCellsProps {
  point: Pick<TestPoint, 'refDes' | 'signalName'>;
  /** Aligns the signal names of a list's rows. */
  minRefDesWidth: number;
}

/** The designator and the signal name, as two cells of the enclosing row. */
export function PointNameCells({ point, minRefDesWidth }: PointNameCellsProps): ReactElement {
  return (
    <>
      <Text variant="value" numberOfLines={1} style={[styles.refDes, { minWidth: minRefDesWidth }]}>
        {point.refDes}
      </Text>
      <Text variant="signal" color="textSecondary" numberOfLines={1} style={styles.signal}>
        {point.signalName}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ refDes: { flexShrink: 1 }, signal: { flex: 1 } });
