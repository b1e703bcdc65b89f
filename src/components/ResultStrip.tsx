import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SessionSummary } from '../domain/session-summary';
import { createThemedStyles } from '../theme/use-theme';
import { ResultBar } from './ResultBar';

/** One cell per point in measuring order, or a `ResultBar` when the summary has too many points. */
export function ResultStrip({ summary }: { summary: SessionSummary }): ReactElement {
  const styles = useStyles();
  if (summary.stripResults.length === 0) return <ResultBar counts={summary.counts} />;
  return (
    <View aria-hidden style={styles.strip}>
      {summary.stripResults.map((result, index) => (
        <View key={index} style={[styles.cell, styles[result]]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: 20, flexDirection: 'row', alignItems: 'center', gap: 2 },
  cell: { flex: 1, maxWidth: 12, height: 8, borderRadius: 2 },
  pass: { backgroundColor: colors.pass },
  fail: { height: 20, backgroundColor: colors.fail },
  recorded: { backgroundColor: colors.textTertiary },
  missing: { borderWidth: 1, borderColor: colors.border },
}));
