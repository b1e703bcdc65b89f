import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import type { SegmentedControlProps } from './SegmentedControl';
import { SegmentTab } from './SegmentTab';
import { Text } from './Text';

export function FilterTabs<Value extends string>({
  segments,
  value,
  onChange,
}: Omit<SegmentedControlProps<Value>, 'width' | 'style'>): ReactElement {
  const styles = useStyles();
  const { size, gutter, isLow } = useLayout();
  const isCompact = size === 'compact' || isLow;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[
          isCompact ? styles.compactTabs : styles.wideTabs,
          { paddingHorizontal: isLow ? 16 : gutter },
        ]}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          return (
            <SegmentTab
              key={segment.value}
              segment={segment}
              isSelected={isSelected}
              onSelect={onChange}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                variant={isCompact ? 'detail' : 'body'}
                font={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {segment.label}
              </Text>
              <Text variant="signalSmall" color={isSelected ? 'accent' : 'textTertiary'}>
                {segment.count}
              </Text>
            </SegmentTab>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  compactTabs: { flexGrow: 1, justifyContent: 'space-between', gap: 8 },
  wideTabs: { gap: 32 },
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
