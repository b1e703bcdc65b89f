import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { CoverableView } from '../../components/CoverableView';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { CheckIcon, CircleEllipsisIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatTime } from '../../domain/date-format';
import { useLayout } from '../../theme/use-layout';
import type { CheckedSession } from '../../storage/session-content';
import { ExportSheet } from '../export/ExportSheet';
import { useCommandContext } from '../shell/app-context';
import type { SaveStatus } from './autosave';
import type { CaptureEditor } from './capture-editor';
import { CaptureMenu } from './CaptureMenu';
import { CapturePanes } from './CapturePanes';
import { NoteDialog } from './NoteDialog';
import { useCaptureActions } from './use-capture-actions';
import type { CaptureData } from './use-capture-data';

interface CaptureWorkspaceProps {
  editor: CaptureEditor;
  data: CaptureData;
  reload: () => Promise<void>;
  confirmLeaving: () => Promise<boolean>;
}

type Overlay = { kind: 'menu' | 'note' } | { kind: 'export'; content: CheckedSession };

const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'saved',
  saving: 'saving…',
  failed: 'not saved',
};

/** An editable draft. It subscribes to nothing that a key press changes. */
export function CaptureWorkspace({ data, ...options }: CaptureWorkspaceProps): ReactElement {
  const { editor } = options;
  const { session } = data.content;
  const { services } = useCommandContext();
  const isCompact = useLayout().size === 'compact';
  const isFocused = useIsFocused();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const actions = useCaptureActions({
    ...options,
    session,
    showExportSheet: (content) => {
      setOverlay({ kind: 'export', content });
    },
  });

  useFocusEffect(
    useCallback(() => {
      services.setKeepAwake(true);
      return () => {
        services.setKeepAwake(false);
      };
    }, [services]),
  );

  function closeOverlay(): void {
    setOverlay(null);
  }

  const menuButton = (
    <IconButton
      label="More actions"
      icon={CircleEllipsisIcon}
      onPress={() => {
        Keyboard.dismiss();
        setOverlay({ kind: 'menu' });
      }}
    />
  );
  const headerActions = isCompact ? (
    <>
      {menuButton}
      <Button variant="text" label="Complete" onPress={actions.markComplete} />
    </>
  ) : (
    <>
      <Button variant="text" label="Details" onPress={actions.openDetails} />
      <Button variant="text" label="Compare" onPress={actions.openCompare} />
      {menuButton}
      <Button
        variant="secondary"
        icon={CheckIcon}
        label="Mark complete"
        onPress={actions.markComplete}
      />
    </>
  );

  return (
    <>
      <CoverableView isCovered={overlay !== null}>
        <Screen
          title={session.title}
          subtitle={<Subtitle editor={editor} serialNumber={session.serialNumber} />}
          backTitle={session.boardSnapshot.name}
          onBack={actions.goBack}
          actions={headerActions}
        >
          <CapturePanes
            editor={editor}
            data={data}
            actions={actions}
            isInteractive={isFocused && overlay === null && !actions.isRunning}
            onNote={() => {
              setOverlay({ kind: 'note' });
            }}
          />
        </Screen>
      </CoverableView>
      {overlay?.kind === 'menu' && (
        <CaptureMenu data={data} actions={actions} onClose={closeOverlay} />
      )}
      {overlay?.kind === 'note' && <NoteDialog editor={editor} onClose={closeOverlay} />}
      {overlay?.kind === 'export' && (
        <ExportSheet content={overlay.content} onClose={closeOverlay} />
      )}
    </>
  );
}

interface SubtitleProps {
  editor: CaptureEditor;
  serialNumber: string;
}

/** A longer serial number would push the save status out of the header. */
const MAX_SUBTITLE_SERIAL_LENGTH = 16;

function Subtitle({ editor, serialNumber }: SubtitleProps): ReactElement {
  const isCompact = useLayout().size === 'compact';
  const saveStatus = useStore(editor.store, (state) => state.saveStatus);
  const savedAt = useStore(editor.store, (state) => state.savedAt);
  const time = !isCompact && saveStatus === 'saved' && savedAt ? ` ${formatTime(savedAt)}` : '';
  const hasSerial = !isCompact && serialNumber.length <= MAX_SUBTITLE_SERIAL_LENGTH;
  const parts = ['Draft', hasSerial && serialNumber, SAVE_STATUS_LABELS[saveStatus] + time];
  return (
    <Text variant="caption" color={saveStatus === 'failed' ? 'fail' : 'textTertiary'}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
