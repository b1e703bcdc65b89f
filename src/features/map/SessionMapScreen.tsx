import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ArrowLeftRightIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import type { SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { useExportSheet } from '../export/use-export-sheet';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useSessionView } from '../shell/use-session-view';
import { SessionMap } from './SessionMap';

interface MapScreenContentProps {
  view: SessionView;
  pointId: string | null;
}

export function SessionMapScreen({ route }: RouteProps<'SessionMap'>): ReactElement {
  const { sessionId, pointId = null } = route.params;
  return (
    <QueryScreen title="Map" query={useSessionView(sessionId)}>
      {(view) => <MapScreenContent view={view} pointId={pointId} />}
    </QueryScreen>
  );
}

function MapScreenContent({ view, pointId }: MapScreenContentProps): ReactElement {
  const { session, integrity } = view.content;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isCompact = useLayout().size === 'compact';
  const exportSheet = useExportSheet(view.content);

  function openCompare(): void {
    // Compare links back to the map. `pop` returns to an open one instead of stacking another.
    navigation.navigate('Compare', { sessionId: session.id }, { pop: true });
  }

  return (
    <>
      <Screen
        title="Map"
        subtitle={session.title}
        backTitle="Session"
        onBack={goBack}
        actions={
          <>
            {isCompact ? (
              <IconButton label="Compare" icon={ArrowLeftRightIcon} onPress={openCompare} />
            ) : (
              <Button label="Compare" variant="text" onPress={openCompare} />
            )}
            <IconButton {...exportSheet.buttonProps} />
          </>
        }
      >
        {integrity === 'failed' && <IntegrityBanner />}
        <SessionMap key={`${session.id}/${pointId ?? ''}`} view={view} initialPointId={pointId} />
      </Screen>
      {exportSheet.sheet}
    </>
  );
}
