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
import { useGoBack } from '../shell/routes';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { IMPORT_SCREEN_PROPS } from './import-screen-props';
import { MapStep } from './MapStep';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { useImportState } from './use-import-state';
import type { ImportState, ImportTarget } from './use-import-state';
import { useRunImport } from './use-run-import';

interface ImportPreviewProps {
  target: ImportTarget;
  file: PointFile & { fileName: string };
  isPicking: boolean;
  onPickFile: () => void;
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { target, file, isPicking, onPickFile } = props;
  const goBack = useGoBack();
  const importState = useImportState(target, file);
  const [step, setStep] = useState<'preview' | 'columns' | 'map'>(
    file.options.columns.refDes === undefined || importState.unmatchedLimitColumns.length > 0
      ? 'columns'
      : 'preview',
  );
  const { allowLeaving } = useDiscardGuard(importState.hasChanges);
  const { runImport, isImporting } = useRunImport(target.board.id, () => {
    allowLeaving();
    goBack();
  });
  const dots = createPointDots(
    importState.writtenRows
      .slice(0, MAX_ACTIVE_POINT_COUNT)
      .map(({ row, definition }) => ({ ...definition, id: String(row.rowNumber) })),
  );

  function showPreview(): void {
    setStep('preview');
  }

  if (step === 'columns')
    return <ColumnsStep table={file.table} importState={importState} onDone={showPreview} />;
  if (step === 'map') return <MapStep importState={importState} dots={dots} onDone={showPreview} />;

  const writtenCount = importState.writtenRows.length;
  const addedCount = importState.writtenRows.filter(({ action }) => action === 'add').length;
  const excessCount = target.activePoints.length + addedCount - MAX_ACTIVE_POINT_COUNT;
  const disabledReason = getDisabledReason(importState, excessCount);
  return (
    <Screen
      {...IMPORT_SCREEN_PROPS}
      onBack={goBack}
      footer={
        <>
          {disabledReason !== null && (
            <Text
              role="alert"
              variant="detail"
              color={excessCount > 0 ? 'fail' : 'textTertiary'}
              style={styles.disabledReason}
            >
              {disabledReason}
            </Text>
          )}
          <Button
            label={writtenCount === 0 ? 'Import' : `Import ${formatCount(writtenCount, 'point')}`}
            isDisabled={disabledReason !== null || isPicking}
            isBusy={isImporting}
            onPress={() => {
              runImport(importState.request);
            }}
          />
        </>
      }
    >
      <PreviewList importState={importState}>
        <FileCard file={file} isPicking={isPicking} onPickFile={onPickFile} />
        <PreviewSummary
          board={target.board}
          importState={importState}
          dots={dots}
          onOpenStep={setStep}
        />
      </PreviewList>
    </Screen>
  );
}

/** Returns why the Import button is unavailable, or null. */
function getDisabledReason(importState: ImportState, excessCount: number): string | null {
  if (excessCount > 0) {
    return `A board holds ${MAX_ACTIVE_POINT_COUNT} points. Select ${excessCount} fewer.`;
  }
  if (importState.writtenRows.length > 0) return null;
  if (importState.testPoints.length + importState.otherParts.length === 0) {
    return 'No row can be imported. Check the columns.';
  }
  return importState.selectedRows.size === 0
    ? 'Select the points to import.'
    : 'The selected points are already on the board.';
}

const styles = StyleSheet.create({ disabledReason: { textAlign: 'center' } });
