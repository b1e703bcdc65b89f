import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createPointDots } from '../../components/board-map/map-dots';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MAX_ACTIVE_POINT_COUNT } from '../../domain/field-limits';
import { formatCount } from '../../domain/text';
import type { PointFile } from '../../formats/import/parse-point-file';
import { useAppNavigation } from '../shell/routes';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { IMPORT_SCREEN_PROPS } from './import-screen-props';
import { MapStep } from './MapStep';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { useImportDraft } from './use-import-draft';
import type { ImportDraft, ImportTarget } from './use-import-draft';
import { useRunImport } from './use-run-import';

interface ImportPreviewProps {
  target: ImportTarget;
  file: PointFile & { fileName: string };
  isPicking: boolean;
  onPickFile: () => void;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { target, file, isPicking, onPickFile } = props;
  const navigation = useAppNavigation();
  const draft = useImportDraft(target, file);
  const [step, setStep] = useState<'preview' | 'columns' | 'map'>(
    file.options.columns.refDes === undefined || draft.unmatchedLimitColumns.length > 0
      ? 'columns'
      : 'preview',
  );
  const { allowLeaving } = useDiscardGuard(draft.hasChanges);
  const { runImport, isImporting } = useRunImport(target.board.id, () => {
    allowLeaving();
    navigation.goBack();
  });
  const dots = createPointDots(
    draft.writtenRows
      .slice(0, MAX_ACTIVE_POINT_COUNT)
      .map(({ row, definition }) => ({ ...definition, id: String(row.rowNumber) })),
  );

  function showPreview(): void {
    setStep('preview');
  }

  if (step === 'columns')
    return <ColumnsStep table={file.table} draft={draft} onDone={showPreview} />;
  if (step === 'map') return <MapStep draft={draft} dots={dots} onDone={showPreview} />;

  const writtenCount = draft.writtenRows.length;
  const addedCount = draft.writtenRows.filter(({ action }) => action === 'add').length;
  const excessCount = target.activePoints.length + addedCount - MAX_ACTIVE_POINT_COUNT;
  const obstacle = describeObstacle(draft, excessCount);
  return (
    <Screen
      {...IMPORT_SCREEN_PROPS}
      onBack={() => {
        navigation.goBack();
      }}
      footer={
        <>
          {obstacle !== null && (
            <Text
              role="alert"
              variant="detail"
              color={excessCount > 0 ? 'fail' : 'textTertiary'}
              style={styles.obstacle}
            >
              {obstacle}
            </Text>
          )}
          <Button
            label={writtenCount === 0 ? 'Import' : `Import ${formatCount(writtenCount, 'point')}`}
            isDisabled={obstacle !== null || isPicking}
            isBusy={isImporting}
            onPress={() => {
              runImport(draft.request);
            }}
          />
        </>
      }
    >
      <PreviewList draft={draft}>
        <FileCard file={file} isPicking={isPicking} onPickFile={onPickFile} />
        <PreviewSummary board={target.board} draft={draft} dots={dots} onOpenStep={setStep} />
      </PreviewList>
    </Screen>
  );
}

/** Returns why the Import button is unavailable, or null. */
function describeObstacle(draft: ImportDraft, excessCount: number): string | null {
  if (excessCount > 0) {
    return `A board holds ${MAX_ACTIVE_POINT_COUNT} points. Select ${excessCount} fewer.`;
  }
  if (draft.writtenRows.length > 0) return null;
  if (draft.testPoints.length + draft.otherParts.length === 0) {
    return 'No row can be imported. Check the columns.';
  }
  return draft.selectedRows.size === 0
    ? 'Select the points to import.'
    : 'The selected points are already on the board.';
}

const styles = StyleSheet.create({ obstacle: { textAlign: 'center' } });
