import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIDE_LABELS } from '../../domain/board-format';
import type { Side } from '../../domain/types';
import { SegmentedControl } from '../SegmentedControl';

interface SideSelectorProps {
  points: readonly { side: Side }[];
  side: Side;
  onChange: (side: Side) => void;
}

export function SideSelector({ points, side, onChange }: SideSelectorProps): ReactElement {
  const topCount = points.filter((point) => point.side === 'top').length;
  return (
    <SegmentedControl
      segments={[
        { value: 'top', label: SIDE_LABELS.top, count: topCount },
        { value: 'bottom', label: SIDE_LABELS.bottom, count: points.length - topCount },
      ]}
      width="content"
      style={styles.control}
      value={side}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
