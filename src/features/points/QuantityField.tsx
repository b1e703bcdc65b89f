import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { LIMIT_NUMBER_FIELDS } from '../../domain/limits';
import type { LimitNumberField } from '../../domain/limits';
import { FieldCell } from './FieldRow';
import type { LimitsFormValues } from './limits-form';

interface QuantityFieldProps {
  name: LimitNumberField;
  label: string;
  unit?: string;
  placeholder?: string;
  /** The field that the return key moves to. */
  nextName?: LimitNumberField;
}

/** Android's numeric keypad has no letters for "4k7" or "50m". This layout has digits and letters. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export function QuantityField({ unit, nextName, ...props }: QuantityFieldProps): ReactElement {
  const { control, setFocus } = useFormContext<LimitsFormValues>();
  return (
    <FieldCell width={110}>
      <FormField
        {...props}
        control={control}
        deps={[...LIMIT_NUMBER_FIELDS]}
        kind="number"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => {
          if (nextName) setFocus(nextName);
        }}
        suffix={
          <Text variant="signal" color="textTertiary" numberOfLines={1} style={styles.unit}>
            {unit}
          </Text>
        }
      />
    </FieldCell>
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: '40%' } });
