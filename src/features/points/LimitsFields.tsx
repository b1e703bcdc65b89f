import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FieldLabel } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Segment } from '../../components/SegmentTab';
import { LIMIT_NUMBER_FIELDS } from '../../domain/limits';
import type { ToleranceType } from '../../domain/types';
import { FieldCell, FieldRow } from './FieldRow';
import type { LimitsFormValues } from './limits-form';
import { QuantityField } from './QuantityField';
import { UnitField } from './UnitField';

const TOLERANCE_TYPES: Segment<ToleranceType>[] = [
  { value: 'abs', label: '± Value' },
  { value: 'pct', label: '± %' },
  { value: 'range', label: 'Min / max' },
  { value: 'none', label: 'Record only' },
];

const FIRST_LIMIT_FIELDS = {
  abs: 'tolValue',
  pct: 'tolValue',
  range: 'minValue',
  none: undefined,
} as const;

/** Edits the `LimitsFormValues` of the enclosing form. `children` are cells that precede Nominal. */
export function LimitsFields({ children }: { children?: ReactNode }): ReactElement {
  const { control } = useFormContext<LimitsFormValues>();
  const unit = useWatch({ control, name: 'unit' });
  const {
    field: { value: tolType, onChange },
  } = useController({ control, name: 'tolType', rules: { deps: [...LIMIT_NUMBER_FIELDS] } });
  const hasTolerance = tolType === 'abs' || tolType === 'pct';
  return (
    <>
      <FieldRow>
        {children}
        <QuantityField
          name="nominal"
          label="Nominal"
          placeholder={hasTolerance ? undefined : 'Optional'}
          nextName={FIRST_LIMIT_FIELDS[tolType]}
        />
        <UnitField />
      </FieldRow>
      <FieldRow>
        <FieldCell width={326}>
          <FieldLabel text="Limits" />
          <SegmentedControl segments={TOLERANCE_TYPES} value={tolType} onChange={onChange} />
        </FieldCell>
        {hasTolerance && (
          <QuantityField name="tolValue" label="Tolerance" unit={tolType === 'pct' ? '%' : unit} />
        )}
        {tolType === 'range' && (
          <>
            <QuantityField name="minValue" label="Minimum" unit={unit} nextName="maxValue" />
            <QuantityField name="maxValue" label="Maximum" unit={unit} />
          </>
        )}
      </FieldRow>
    </>
  );
}
