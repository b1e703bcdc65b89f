import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LockIcon, ShieldXIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { acceptsReadings } from '../../storage/session-content';
import type { CheckedSession } from '../../storage/session-content';
import { useCommandContext } from '../shell/app-context';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { CaptureWorkspace } from './CaptureWorkspace';
import { createSessionEditor } from './create-session-editor';
import { useCaptureData } from './use-capture-data';
import { useSaveOnLeave } from './use-save-on-leave';

export function CaptureScreen({ route }: RouteProps<'Capture'>): ReactElement {
  // Navigation can give a mounted screen another session, which needs its own editor.
  return <SessionCapture key={route.params.sessionId} {...route.params} />;
}

function SessionCapture({
  sessionId,
  pointId,
}: RouteProps<'Capture'>['route']['params']): ReactElement {
  const context = useCommandContext();
  const navigation = useAppNavigation();
  const [editor] = useState(() => createSessionEditor(context, sessionId));
  const { query, reload } = useCaptureData(editor, sessionId);
  const confirmLeaving = useSaveOnLeave(editor);

  const isLoaded = query.status === 'ready';
  useEffect(() => {
    if (!isLoaded || pointId === undefined) return;
    editor.select(pointId);
    // Cleared, so that the map can ask for the same point again.
    navigation.setParams({ pointId: undefined });
  }, [editor, navigation, isLoaded, pointId]);

  return (
    <QueryScreen title="Capture" query={query}>
      {(data) =>
        acceptsReadings(data.content) ? (
          <CaptureWorkspace
            editor={editor}
            data={data}
            reload={reload}
            confirmLeaving={confirmLeaving}
          />
        ) : (
          <ReadOnlyNotice content={data.content} />
        )
      }
    </QueryScreen>
  );
}

const READ_ONLY_REASONS = {
  damaged: {
    icon: ShieldXIcon,
    title: 'Record integrity failed',
    message:
      'The stored record has been changed or damaged, so it can’t be edited. An earlier backup may hold an intact copy.',
  },
  finished: {
    icon: LockIcon,
    title: 'This session is no longer a draft',
    message:
      'Only a draft takes readings. A completed session can be reopened until it is adopted.',
  },
};

function ReadOnlyNotice({ content }: { content: CheckedSession }): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { id: sessionId, title } = content.session;
  return (
    <Screen title={title} onBack={goBack}>
      <EmptyState {...READ_ONLY_REASONS[content.integrity === 'failed' ? 'damaged' : 'finished']}>
        <Button
          label="View session"
          onPress={() => {
            navigation.replace('SessionDetail', { sessionId });
          }}
        />
      </EmptyState>
    </Screen>
  );
}
