import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { ChevronDownIcon, ChevronUpIcon } from '../../components/icons';
import { LIMIT_NUMBER_FIELDS } from '../../domain/limits';
import { FieldCell } from './FieldRow';
import type { LimitsFormValues } from './limits-form';
import { UnitOptions } from './UnitOptions';

/** Free text, with the common units on a line of their own. Render it inside a `FieldRow`. */
export function UnitField({
  isInitiallyOpen = false,
}: {
  isInitiallyOpen?: boolean;
}): ReactElement {
  const { control } = useFormContext<LimitsFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'unit', rules: { deps: [...LIMIT_NUMBER_FIELDS] } });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <FieldCell width={110}>
        <Field
          ref={ref}
          label="Unit"
          kind="code"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          onFocus={() => {
            setIsOpen(true);
          }}
          error={fieldState.error?.message}
          suffix={
            <View style={styles.toggle}>
              <IconButton
                label={isOpen ? 'Hide common units' : 'Show common units'}
                icon={isOpen ? ChevronUpIcon : ChevronDownIcon}
                color="textSecondary"
                onPress={() => {
                  setIsOpen(!isOpen);
                }}
              />
            </View>
          }
        />
      </FieldCell>
      {isOpen && (
        <UnitOptions
          unit={value}
          onSelect={(unit) => {
            onChange(unit);
            setIsOpen(isInitiallyOpen);
          }}
        />
      )}
    </>
  );
}

// The button overlaps the field's padding and border, so the field keeps its height.
const styles = StyleSheet.create({ toggle: { marginVertical: -2, marginRight: -12 } });
