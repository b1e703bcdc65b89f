import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { ResultCountList } from '../../components/ResultCountList';
import { ResultStrip } from '../../components/ResultStrip';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/date-format';
import type { SessionListItem, SessionSummary } from '../../domain/session-summary';
import { describeCounts } from '../../domain/status-labels';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../theme/use-theme';
import { BaselineTag, STATE_LABELS } from './SessionTags';

interface SessionRowProps {
  session: SessionListItem;
}

export function describeSession(session: SessionListItem): string {
  const { title, isBaseline, serialNumber, summary } = session;
  return [title, isBaseline && 'baseline', formatStatus(session), serialNumber]
    .concat(describeCounts(summary.counts))
    .filter(Boolean)
    .join(', ');
}

export function CompactSessionRow({ session }: SessionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.compactRow]}>
      <View style={styles.line}>
        <SessionTitle session={session} />
        <Text variant="signalSmall" color="textTertiary" numberOfLines={1} style={styles.serial}>
          {session.serialNumber}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary">
        {formatStatus(session)}
      </Text>
      <View style={[styles.line, styles.compactResults]}>
        <View style={styles.compactStrip}>
          <ResultStrip summary={session.summary} />
        </View>
        <ResultCountList counts={session.summary.counts} variant="numeric" />
      </View>
    </View>
  );
}

export function WideSessionRow({ session }: SessionRowProps): ReactElement {
  const styles = useStyles();
  const { summary, serialNumber, operator } = session;
  const hasFailures = summary.counts.fail > 0;
  return (
    <View style={[styles.row, styles.line, styles.wideRow]}>
      <View style={styles.wideTexts}>
        <View style={styles.line}>
          <SessionTitle session={session} />
        </View>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {[formatStatus(session), serialNumber, operator].filter(Boolean).join(' · ')}
        </Text>
        <Text
          variant={hasFailures ? 'signalSmall' : 'caption'}
          color={hasFailures ? 'fail' : 'textTertiary'}
          numberOfLines={1}
        >
          {describeOutcome(summary)}
        </Text>
      </View>
      <View style={styles.stripColumn}>
        <ResultStrip summary={summary} />
      </View>
      <View style={styles.countsColumn}>
        <ResultCountList counts={summary.counts} variant="numeric" />
      </View>
      <Icon icon={ChevronRightIcon} color="textTertiary" />
    </View>
  );
}

export function SessionTableHeader(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.line, styles.header]}>
      <Text variant="label" color="textTertiary" style={styles.wideTexts}>
        Session
      </Text>
      <Text variant="label" color="textTertiary" style={styles.stripColumn}>
        Points
      </Text>
      <Text variant="label" color="textTertiary" style={styles.countsColumn}>
        Results
      </Text>
    </View>
  );
}

function SessionTitle({ session }: SessionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <Text font="semiBold" numberOfLines={2} style={styles.titleText}>
        {session.title}
      </Text>
      {session.isBaseline && <BaselineTag />}
    </View>
  );
}

function formatStatus({ state, startedAt }: SessionListItem): string {
  return `${STATE_LABELS[state]} · ${formatDate(startedAt)}`;
}

function describeOutcome({ counts, failedPointNames }: SessionSummary): string {
  const unlistedCount = counts.fail - failedPointNames.length;
  if (unlistedCount > 0) return `${counts.fail} failed: ${failedPointNames.join(', ')}, …`;
  if (counts.fail > 0) return failedPointNames.join(', ');
  if (counts.missing > 0) return `${formatCount(counts.missing, 'point')} not measured`;
  return counts.pass > 0 ? 'All within limits' : 'All recorded';
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  line: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleText: { flexShrink: 1 },
  compactRow: { gap: 2, paddingHorizontal: 16, paddingVertical: 14 },
  serial: { maxWidth: '35%' },
  compactResults: { marginTop: 6 },
  compactStrip: { flex: 1, minWidth: 110 },
  wideRow: { paddingVertical: 20, paddingLeft: 24, paddingRight: 16 },
  wideTexts: { flex: 1, gap: 4 },
  stripColumn: { width: 190 },
  countsColumn: { width: 156 },
  // The right padding stands for the rows' chevron.
  header: { minHeight: 32, paddingLeft: 24, paddingRight: 50 },
}));
