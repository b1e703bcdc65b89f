import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { DiamondIcon, MapIcon, ShieldXIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import type { SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { useExportSheet } from '../export/use-export-sheet';
import { IntegrityBanner } from '../shell/IntegrityBanner';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { describeUnavailableBaseline } from '../shell/session-messages';
import { useSessionView } from '../shell/use-session-view';
import { ComparisonList } from './ComparisonList';
import { COMPARISON_PANE_WIDTH, ComparisonHeading, ComparisonPane } from './ComparisonSummary';
import type { ComparisonSummaryProps } from './ComparisonSummary';

/** The table's columns need this width at the default text size; below it, rows take two lines. */
const MIN_TABLE_WIDTH = 790;

export function CompareScreen({ route }: RouteProps<'Compare'>): ReactElement {
  return (
    <QueryScreen title="Compare" query={useSessionView(route.params.sessionId)}>
      {(view) => <Compare {...view} />}
    </QueryScreen>
  );
}

function Compare({ content, baseline, comparison }: SessionView): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const exportSheet = useExportSheet(content);
  const { session, integrity } = content;

  return (
    <>
      <Screen
        title="Compare"
        subtitle={session.boardSnapshot.name}
        backTitle="Session"
        onBack={goBack}
        actions={
          <>
            <IconButton
              label="Map"
              icon={MapIcon}
              onPress={() => {
                navigation.push('SessionMap', { sessionId: session.id });
              }}
            />
            <IconButton {...exportSheet.buttonProps} />
          </>
        }
      >
        {integrity === 'failed' && <IntegrityBanner />}
        {baseline.kind !== 'available' && (
          <EmptyState
            icon={baseline.kind === 'failed' ? ShieldXIcon : DiamondIcon}
            title="No baseline to compare with"
            message={describeUnavailableBaseline(baseline)}
          >
            <Button label="Back to the session" variant="secondary" onPress={goBack} />
          </EmptyState>
        )}
        {baseline.kind === 'available' && comparison && (
          <ComparisonLayout comparison={comparison} current={content} baseline={baseline.content} />
        )}
      </Screen>
      {exportSheet.sheet}
    </>
  );
}

function ComparisonLayout(props: ComparisonSummaryProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasPane = useLayout().size === 'expanded';
  const listWidth = hasPane ? width - COMPARISON_PANE_WIDTH : width;
  return (
    <View style={styles.panes}>
      {hasPane && <ComparisonPane {...props} />}
      <ComparisonList
        comparison={props.comparison}
        sessionId={props.current.session.id}
        baselineId={props.baseline.session.id}
        layout={listWidth >= MIN_TABLE_WIDTH * fontScale ? 'wide' : 'compact'}
        summary={hasPane ? undefined : <ComparisonHeading {...props} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
