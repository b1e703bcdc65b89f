import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentTabProps<Value> {
  segment: Segment<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The role, label and press of one tab. The caller draws it. */
export function SegmentTab<Value>({
  segment: { value, label, count },
  isSelected,
  onSelect,
  style,
  children,
}: SegmentTabProps<Value>): ReactElement {
  return (
    <Touchable
      role="tab"
      label={count === undefined ? label : `${label}, ${count}`}
      aria-selected={isSelected}
      onPress={() => {
        onSelect(value);
      }}
      style={style}
    >
      {children}
    </Touchable>
  );
}
