import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HeaderAction } from '../../components/HeaderAction';
import { IconButton } from '../../components/IconButton';
import { MapIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { SidePane } from '../../components/SidePane';
import { readSessionDetail } from '../../storage/session-view';
import type { SessionDetailData, SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { useExportSheet } from '../export/use-export-sheet';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useQuery } from '../shell/use-query';
import { SessionActionList } from './SessionActionList';
import { SessionOverview } from './SessionOverview';
import { SessionReadings, useReadingRenderer } from './SessionReadings';

/** The one-column layout lists this many failures; Readings has them all. */
const MAX_LISTED_FAILURE_COUNT = 5;

export function SessionDetailScreen({ route }: RouteProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const query = useQuery(
    useCallback((database) => readSessionDetail(database, sessionId), [sessionId]),
  );
  return (
    <QueryScreen title="Session" query={query}>
      {(data) => <SessionDetail {...data} />}
    </QueryScreen>
  );
}

function SessionDetail({ view, referenceCount }: SessionDetailData): ReactElement {
  const { session, integrity } = view.content;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { size, gutter } = useLayout();
  const exportSheet = useExportSheet(view.content);
  const actionList = <SessionActionList view={view} referenceCount={referenceCount} />;
  return (
    <>
      <Screen
        title="Session"
        backTitle={session.boardSnapshot.name}
        onBack={goBack}
        actions={
          <>
            <IconButton
              label="Map"
              icon={MapIcon}
              onPress={() => {
                navigation.navigate('SessionMap', { sessionId: session.id });
              }}
            />
            <HeaderAction
              {...exportSheet.buttonProps}
              variant={integrity === 'verified' ? 'primary' : 'secondary'}
            />
          </>
        }
      >
        {integrity === 'failed' && <IntegrityBanner />}
        {size === 'expanded' ? (
          <View style={styles.panes}>
            <SidePane edge="left" width={420}>
              <SessionOverview view={view} />
              {actionList}
            </SidePane>
            <SessionReadings view={view} />
          </View>
        ) : (
          <ScrollView contentContainerStyle={[styles.column, { paddingHorizontal: gutter }]}>
            <SessionOverview view={view} failures={<FailureRows view={view} />} />
            {actionList}
          </ScrollView>
        )}
      </Screen>
      {exportSheet.sheet}
    </>
  );
}

function FailureRows({ view }: { view: SessionView }): ReactElement {
  const { size, gutter } = useLayout();
  const renderReading = useReadingRenderer(view, size === 'compact' ? 'compact' : 'wide');
  const failures = view.measuredPoints.filter(({ result }) => result === 'fail');
  return (
    <View style={{ marginHorizontal: -gutter }}>
      {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map((measured) => (
        <View key={measured.point.id}>{renderReading(measured)}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  column: { gap: 16, paddingVertical: 16 },
});
