import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormField } from '../../components/FormField';
import { CopyPlusIcon } from '../../components/icons';
import { FieldCell, FieldRow } from './FieldRow';
import { LimitsFields } from './LimitsFields';
import { LimitsSummary } from './LimitsSummary';
import { Note } from './Note';
import type { OpenForm } from './point-form';
import type { EditorState } from './use-editor-state';

interface PointFieldsProps {
  form: EditorState['form'];
  openForm: OpenForm;
  /** A map to show before the position fields, where the layout has none above the form. */
  map?: ReactNode;
}

export function PointFields({ form, openForm, map }: PointFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const canReplace =
    openForm.intent === 'duplicate' && openForm.initial.refDes === openForm.source.refDes;
  return (
    <FormProvider {...form}>
      {canReplace && (
        <Note
          icon={CopyPlusIcon}
          text={`Keep the designator to replace ${openForm.source.refDes} and archive the original, or change it to add a point.`}
        />
      )}
      <LimitsFields>
        <FieldCell width={110}>
          <FormField
            control={control}
            name="refDes"
            label="Designator"
            kind="code"
            autoCapitalize="characters"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => {
              setFocus('signalName');
            }}
          />
        </FieldCell>
        <FieldCell width={190}>
          <FormField
            control={control}
            name="signalName"
            label="Signal name"
            kind="code"
            autoCapitalize="characters"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => {
              setFocus('nominal');
            }}
          />
        </FieldCell>
      </LimitsFields>
      <LimitsSummary initial={openForm.initial} />
      {map}
      <FieldRow>
        <FieldCell width={90}>
          <FormField control={control} name="x" deps={['y']} label="X, mm" kind="number" />
        </FieldCell>
        <FieldCell width={90}>
          <FormField control={control} name="y" deps={['x']} label="Y, mm" kind="number" />
        </FieldCell>
        <FieldCell width={320}>
          <FormField
            control={control}
            name="instruction"
            label="Instruction"
            placeholder="How to measure: unpowered, to GND"
            multiline
            textAlignVertical="center"
          />
        </FieldCell>
      </FieldRow>
    </FormProvider>
  );
}
