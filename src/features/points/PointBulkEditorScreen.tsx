import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { editPoints } from '../../commands/points-bulk';
import type { LockedPolicy } from '../../commands/points-commit';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { applyBulkEdit } from '../../domain/point-bulk-edit';
import type { BulkEdit } from '../../domain/point-bulk-edit';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../theme/use-theme';
import { useCommandContext } from '../shell/app-context';
import { useShowDialog } from '../shell/DialogHost';
import { QueryScreen } from '../shell/QueryScreen';
import { useGoBack } from '../shell/routes';
import type { RouteProps, Routes } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useConfirmReplacement } from '../shell/use-confirm-replacement';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { useQuery } from '../shell/use-query';
import { createBulkValues, parseBulkValues } from './bulk-form';
import type { BulkFormValues } from './bulk-form';
import { BulkFields } from './BulkFields';
import { BulkPreview } from './BulkPreview';
import { readEditorData } from './editor-data';
import type { EditorData } from './editor-data';
import { createResolverResult } from './limits-form';
import { BULK_EDIT_TITLES, describeRefusal } from './point-messages';

interface BulkEditorProps {
  data: EditorData;
  params: Routes['PointBulkEditor'];
}

const FAILURE_TITLE = 'The points weren’t changed';

export function PointBulkEditorScreen({ route }: RouteProps<'PointBulkEditor'>): ReactElement {
  const { boardId, kind } = route.params;
  const query = useQuery(useCallback((database) => readEditorData(database, boardId), [boardId]));
  return (
    <QueryScreen title={BULK_EDIT_TITLES[kind]} frame="modal" dismissLabel="Cancel" query={query}>
      {(data) => <BulkEditor data={data} params={route.params} />}
    </QueryScreen>
  );
}

function BulkEditor({ data, params }: BulkEditorProps): ReactElement {
  const { kind, pointIds } = params;
  const styles = useStyles();
  const context = useCommandContext();
  const { decimalSeparator } = context.services;
  const goBack = useGoBack();
  const showDialog = useShowDialog();
  const confirmReplacement = useConfirmReplacement('Replace');
  const { runAction, isRunning } = useAction();
  // Fixed at the first render, so that the preview does not change while the screen closes.
  const [points] = useState(() => data.activePoints.filter(({ id }) => pointIds.includes(id)));

  const form = useForm<BulkFormValues, unknown, BulkEdit>({
    defaultValues: createBulkValues(kind, points[0]),
    resolver: (formValues) => {
      const parsed = parseBulkValues(kind, formValues, decimalSeparator);
      return createResolverResult(parsed.edit, parsed.errors);
    },
  });
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const values = useWatch({ control: form.control, compute: (all: BulkFormValues) => all });
  const { edit, errors } = parseBulkValues(kind, values, decimalSeparator);
  const outcomes = errors.length === 0 ? points.map((point) => applyBulkEdit(point, edit)) : null;
  const changeCount = outcomes?.filter((outcome) => outcome.kind !== 'skipped').length;

  async function applyEdit(validEdit: BulkEdit, lockedPolicy: LockedPolicy): Promise<void> {
    const result = await editPoints(context, params, validEdit, lockedPolicy);
    if (result.kind === 'ok') {
      allowLeaving();
      goBack();
    } else if (result.kind === 'confirmationRequired') {
      if (await confirmReplacement(result.lockedCount)) await applyEdit(validEdit, 'replace');
    } else {
      const message = describeRefusal(result);
      void showDialog({ title: FAILURE_TITLE, message });
    }
  }

  const submit = form.handleSubmit((validEdit) => {
    runAction(FAILURE_TITLE, () => applyEdit(validEdit, 'confirm'));
  });

  return (
    <Screen
      frame="modal"
      title={BULK_EDIT_TITLES[kind]}
      subtitle={`${formatCount(points.length, 'point')} selected`}
      dismissLabel="Cancel"
      onBack={goBack}
      footer={
        <Button
          label={getSubmitLabel(changeCount ?? points.length)}
          isDisabled={changeCount === 0}
          isBusy={isRunning}
          onPress={() => void submit()}
        />
      }
    >
      <FormScrollView>
        <View style={styles.fields}>
          <FormProvider {...form}>
            <BulkFields kind={kind} />
          </FormProvider>
        </View>
        {outcomes && <BulkPreview outcomes={outcomes} lockedIds={data.lockedIds} />}
      </FormScrollView>
    </Screen>
  );
}

function getSubmitLabel(changeCount: number): string {
  return changeCount === 0 ? 'Nothing to change' : `Change ${formatCount(changeCount, 'point')}`;
}

const useStyles = createThemedStyles((colors) => ({
  fields: { gap: 12, padding: 16, borderBottomWidth: 1, borderColor: colors.divider },
}));
