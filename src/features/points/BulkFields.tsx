import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldLabel } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Segment } from '../../components/SegmentTab';
import { Text } from '../../components/Text';
import { SIDE_LABELS } from '../../domain/board-format';
import type { BulkEdit } from '../../domain/point-bulk-edit';
import type { BulkFormValues } from './bulk-form';
import { FieldCell, FieldRow } from './FieldRow';
import { BLANK_LIMITS } from './limits-form';
import { LimitsFields } from './LimitsFields';
import { LimitsSummary } from './LimitsSummary';
import { QuantityField } from './QuantityField';
import { UnitField } from './UnitField';

const SIDES: Segment<BulkFormValues['side']>[] = [
  { value: 'top', label: SIDE_LABELS.top },
  { value: 'bottom', label: SIDE_LABELS.bottom },
];

const SCOPES: Segment<BulkFormValues['scope']>[] = [
  { value: 'withoutLimits', label: 'Keep' },
  { value: 'all', label: 'Overwrite' },
];

const UNCONVERTIBLE_CHOICES: Segment<BulkFormValues['unconvertible']>[] = [
  { value: 'skip', label: 'Leave the point' },
  { value: 'relabel', label: 'Keep its numbers' },
];

/** The fields of one kind of edit, bound to the enclosing form. */
export function BulkFields({ kind }: { kind: BulkEdit['kind'] }): ReactElement {
  switch (kind) {
    case 'limits':
      return (
        <>
          <LimitsFields />
          <LimitsSummary initial={BLANK_LIMITS} />
        </>
      );
    case 'unit':
      return (
        <>
          <FieldRow>
            <UnitField isInitiallyOpen />
          </FieldRow>
          <FieldRow>
            <ChoiceField
              name="unconvertible"
              label="If limits don’t convert to this unit"
              segments={UNCONVERTIBLE_CHOICES}
            />
          </FieldRow>
        </>
      );
    case 'side':
      return (
        <FieldRow>
          <ChoiceField name="side" label="Side" segments={SIDES} />
        </FieldRow>
      );
    case 'netName':
      return (
        <>
          <Text variant="detail" color="textSecondary">
            A supply name such as +3V3, VCC_1V8 or -12V gives the nominal voltage. Other names are
            left as they are.
          </Text>
          <FieldRow>
            <QuantityField name="tolValue" label="Tolerance" unit="%" />
            <ChoiceField name="scope" label="Existing limits" segments={SCOPES} />
          </FieldRow>
        </>
      );
  }
}

type ChoiceName = 'side' | 'scope' | 'unconvertible';

interface ChoiceFieldProps {
  name: ChoiceName;
  label: string;
  segments: Segment<BulkFormValues[ChoiceName]>[];
}

function ChoiceField({ name, label, segments }: ChoiceFieldProps): ReactElement {
  const { control } = useFormContext<BulkFormValues>();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <FieldCell width={190}>
      <FieldLabel text={label} />
      <SegmentedControl segments={segments} value={value} onChange={onChange} />
    </FieldCell>
  );
}
