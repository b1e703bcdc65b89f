import type { ReactElement } from 'react';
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
        { value: 'top', label: 'Top', count: topCount },
        { value: 'bottom', label: 'Bottom', count: points.length - topCount },
      ]}
      value={side}
      onChange={onChange}
    />
  );
}
