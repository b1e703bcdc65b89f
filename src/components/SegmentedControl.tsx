import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { SegmentTab } from './SegmentTab';
import type { Segment } from './SegmentTab';
import { Text } from './Text';

export interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** 'content' is for a control beside other views in a row, which Yoga would otherwise fill. */
  width?: 'fill' | 'content';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  width = 'fill',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <SegmentTab
            key={segment.value}
            segment={segment}
            isSelected={isSelected}
            onSelect={onChange}
            style={[styles.target, width === 'fill' && styles.growing]}
          >
            <View
              style={[
                styles.segment,
                isNarrow && styles.narrowSegment,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="detail"
                font={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {segment.label}
              </Text>
              {segment.count !== undefined && (
                <Text variant="signalSmall" color="textTertiary">
                  {segment.count}
                </Text>
              )}
            </View>
          </SegmentTab>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flexDirection: 'row', borderRadius: 8, backgroundColor: colors.surfaceVariant },
  target: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  growing: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 9,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  narrowSegment: { columnGap: 4, paddingHorizontal: 3 },
  selected: { borderColor: colors.track, backgroundColor: colors.surfaceElevated },
  label: { textAlign: 'center' },
}));
