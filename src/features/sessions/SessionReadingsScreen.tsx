import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import { QueryScreen } from '../shell/QueryScreen';
import { useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useSessionView } from '../shell/use-session-view';
import { SessionReadings } from './SessionReadings';

export function SessionReadingsScreen({ route }: RouteProps<'SessionReadings'>): ReactElement {
  const goBack = useGoBack();
  return (
    <QueryScreen title="Readings" query={useSessionView(route.params.sessionId)}>
      {(view) => (
        <Screen
          title="Readings"
          subtitle={view.content.session.title}
          backTitle="Session"
          onBack={goBack}
        >
          {view.content.integrity === 'failed' && <IntegrityBanner />}
          <SessionReadings view={view} />
        </Screen>
      )}
    </QueryScreen>
  );
}
