import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ArrowLeftRightIcon, ShareIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../theme/use-layout';
import { ExportSheet } from '../export/ExportSheet';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import { QueryScreen } from '../shell/QueryScreen';
import type { RouteProps } from '../shell/routes';
import { useSessionView } from '../shell/use-session-view';
import { SessionMap } from './SessionMap';

export function SessionMapScreen({ route, navigation }: RouteProps<'SessionMap'>): ReactElement {
  const { sessionId, pointId = null } = route.params;
  const query = useSessionView(sessionId);
  const isCompact = useLayout().size === 'compact';
  const [isExportOpen, setIsExportOpen] = useState(false);

  function openCompare(): void {
    // Compare links back to the map. `pop` returns to an open one instead of stacking another.
    navigation.navigate('Compare', { sessionId }, { pop: true });
  }

  return (
    <QueryScreen title="Map" query={query}>
      {(view) => (
        <>
          <Screen
            title="Map"
            subtitle={view.content.session.title}
            backTitle="Session"
            onBack={() => {
              navigation.goBack();
            }}
            actions={
              <>
                {isCompact ? (
                  <IconButton label="Compare" icon={ArrowLeftRightIcon} onPress={openCompare} />
                ) : (
                  <Button label="Compare" variant="text" onPress={openCompare} />
                )}
                <IconButton
                  label="Export"
                  icon={ShareIcon}
                  isDisabled={view.content.integrity === 'failed'}
                  onPress={() => {
                    setIsExportOpen(true);
                  }}
                />
              </>
            }
          >
            {view.content.integrity === 'failed' && <IntegrityBanner />}
            <SessionMap
              key={`${view.content.session.id}/${pointId ?? ''}`}
              view={view}
              initialPointId={pointId}
            />
          </Screen>
          {isExportOpen && (
            <ExportSheet
              content={view.content}
              onClose={() => {
                setIsExportOpen(false);
              }}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
