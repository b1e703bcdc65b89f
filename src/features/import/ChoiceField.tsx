import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SegmentedControlProps } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';

interface ChoiceFieldProps<Value> extends Omit<SegmentedControlProps<Value>, 'style'> {
  label: string;
  hint?: string;
}

export function ChoiceField<Value extends string>({
  label,
  hint,
  ...control
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="detail" font="medium" color="textSecondary">
        {label}
      </Text>
      <SegmentedControl {...control} />
      {hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
