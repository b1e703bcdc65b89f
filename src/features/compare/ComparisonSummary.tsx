import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoardMap } from '../../components/board-map/BoardMap';
import {
  createResultDots,
  createShifts,
  getDefaultSide,
} from '../../components/board-map/map-dots';
import { SideSelector } from '../../components/board-map/SideSelector';
import { CountTiles } from '../../components/CountTiles';
import { ResultStrip } from '../../components/ResultStrip';
import { SidePane } from '../../components/SidePane';
import { Text } from '../../components/Text';
import { compareByChange } from '../../domain/comparison';
import type { ComparedPoint, Comparison, ComparisonCategory } from '../../domain/comparison';
import { formatDate } from '../../domain/date-format';
import { formatPointName } from '../../domain/measured-points';
import { summarizeSession } from '../../domain/session-summary';
import { formatCount } from '../../domain/text';
import type { SessionContent } from '../../domain/types';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';

export interface ComparisonSummaryProps {
  comparison: Comparison;
  current: SessionContent;
  baseline: SessionContent;
}

export const COMPARISON_PANE_WIDTH = 360;
const MAX_NAMED_REGRESSION_COUNT = 3;

/** The heading above the rows in a one-column layout. */
export function ComparisonHeading(props: ComparisonSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.heading, { paddingHorizontal: useLayout().size === 'compact' ? 16 : 20 }]}>
      <Verdict comparison={props.comparison} />
      <Text variant="detail" color="textSecondary">
        <Text variant="detail" font="semiBold" color="textSecondary">
          {props.current.session.title}
        </Text>
        {' against '}
        <Text variant="detail" font="semiBold" color="textSecondary">
          {props.baseline.session.title}
        </Text>
      </Text>
    </View>
  );
}

/** The summary beside the rows in a two-pane layout. */
export function ComparisonPane({
  comparison,
  current,
  baseline,
}: ComparisonSummaryProps): ReactElement {
  const styles = useStyles();
  const dots = useMemo(
    () => createResultDots(comparison.points.map((compared) => compared.current)),
    [comparison],
  );
  const [side, setSide] = useState(() => getDefaultSide(dots));
  const shifts = useMemo(() => createShifts(comparison.points), [comparison]);
  const regressions = listCategory(comparison, 'regression').sort(compareByChange);
  const unnamedCount = regressions.length - MAX_NAMED_REGRESSION_COUNT;
  return (
    <SidePane edge="left" width={COMPARISON_PANE_WIDTH}>
      <View style={styles.group}>
        <Verdict comparison={comparison} />
        {regressions.length > 0 && (
          <Text color="textSecondary">
            <Text variant="value" font="monoMedium" color="fail">
              {regressions
                .slice(0, MAX_NAMED_REGRESSION_COUNT)
                .map((compared) => formatPointName(compared.current.point))
                .join(', ')}
            </Text>
            {unnamedCount > 0 && ` and ${unnamedCount} more`} passed in the baseline and now{' '}
            {regressions.length === 1 ? 'fails' : 'fail'}.
          </Text>
        )}
      </View>
      <View style={styles.group}>
        <BoardMap
          outline={current.session.boardSnapshot}
          dots={dots}
          side={side}
          shifts={shifts}
          style={styles.map}
        />
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="caption" color="textTertiary" style={styles.haloNote}>
            A larger halo means a larger shift.
          </Text>
          <SideSelector points={current.session.pointSnapshot} side={side} onChange={setSide} />
        </View>
      </View>
      <CountTiles
        tiles={[
          { label: 'Now fail', count: regressions.length, color: 'fail' },
          { label: 'Now pass', count: listCategory(comparison, 'fixed').length, color: 'pass' },
          { label: 'Still pass', count: listCategory(comparison, 'stillPassing').length },
        ]}
      />
      <SessionStrip label="Current" content={current} />
      <SessionStrip label="Baseline" content={baseline} />
    </SidePane>
  );
}

/** "No regressions" alone would mislead while points fail or are unmeasured, so those are stated. */
function Verdict({ comparison }: Pick<ComparisonSummaryProps, 'comparison'>): ReactElement {
  const { points } = comparison;
  const regressionCount = listCategory(comparison, 'regression').length;
  const otherFailureCount =
    points.filter(({ current }) => current.result === 'fail').length - regressionCount;
  const uncomparedCount = listCategory(comparison, 'notCompared').length;
  const caveats = [
    otherFailureCount > 0 && formatCount(otherFailureCount, 'other failure'),
    uncomparedCount > 0 && `${uncomparedCount} of ${points.length} not compared`,
  ].filter(Boolean);
  const emptyTitle =
    uncomparedCount === points.length ? 'Nothing to compare yet' : 'No regressions';
  return (
    <View>
      <Text role="heading" variant="display">
        {regressionCount > 0 ? formatCount(regressionCount, 'regression') : emptyTitle}
      </Text>
      {caveats.length > 0 && (
        <Text variant="detail" color={otherFailureCount > 0 ? 'fail' : 'textTertiary'}>
          {caveats.join(' · ')}
        </Text>
      )}
    </View>
  );
}

function SessionStrip({
  label,
  content,
}: {
  label: string;
  content: SessionContent;
}): ReactElement {
  const styles = useStyles();
  const { title, serialNumber, startedAt } = content.session;
  return (
    <View style={styles.session}>
      <View style={styles.line}>
        <Text variant="label" color="textTertiary" style={styles.fill}>
          {label}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatDate(startedAt)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text font="semiBold" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <Text variant="signalSmall" color="textTertiary" numberOfLines={1} style={styles.serial}>
          {serialNumber}
        </Text>
      </View>
      <ResultStrip summary={summarizeSession(content)} />
    </View>
  );
}

function listCategory({ points }: Comparison, category: ComparisonCategory): ComparedPoint[] {
  return points.filter((compared) => compared.category === category);
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: 4, paddingTop: 16, paddingBottom: 4 },
  group: { gap: 8 },
  map: { height: 190 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrapping: { flexWrap: 'wrap' },
  haloNote: { flexGrow: 1, flexBasis: 120 },
  fill: { flex: 1 },
  serial: { maxWidth: '40%' },
  session: { gap: 4, paddingBottom: 14, borderBottomWidth: 1, borderColor: colors.divider },
}));
