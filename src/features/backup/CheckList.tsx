import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckedBackup, RefusedBackup } from '../../commands/restore';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { isSealed } from '../../domain/checksum';
import type { BackupProblem } from '../../formats/backup/backup-file';
import type { ColorName } from '../../theme/colors';

const CHECKS = [
  'Format and version',
  'File checksum',
  'Fields and references',
  'Sealed records',
] as const;

type Check = (typeof CHECKS)[number];
type CheckStatus = 'pass' | 'fail' | 'missing';

const FAILURES: Record<BackupProblem['reason'], { check: Check; note: string }> = {
  tooLarge: { check: 'Format and version', note: 'Too large' },
  empty: { check: 'Format and version', note: 'Empty file' },
  notUtf8: { check: 'Format and version', note: 'Unreadable' },
  notJson: { check: 'Format and version', note: 'Unreadable' },
  sessionExport: { check: 'Format and version', note: 'Session export' },
  appFormat: { check: 'Format and version', note: 'Not a backup' },
  newerVersion: { check: 'Format and version', note: 'Newer version' },
  fileChecksum: { check: 'File checksum', note: 'Does not match' },
  schema: { check: 'Fields and references', note: 'Invalid field' },
  reference: { check: 'Fields and references', note: 'Broken reference' },
  sessionChecksum: { check: 'Sealed records', note: 'Does not match' },
};

const LABEL_COLORS: Record<CheckStatus, ColorName> = {
  pass: 'text',
  fail: 'fail',
  missing: 'textTertiary',
};

const SPOKEN_STATUSES: Record<CheckStatus, string> = {
  pass: 'passed',
  fail: 'failed',
  missing: '',
};

export function CheckList({ backup }: { backup: CheckedBackup | RefusedBackup }): ReactElement {
  return (
    <View style={styles.list}>
      {CHECKS.map((check) => {
        const { status, note } = getOutcome(backup, check);
        return (
          <View
            key={check}
            accessible
            aria-label={[check, SPOKEN_STATUSES[status], note].filter(Boolean).join(', ')}
            style={styles.row}
          >
            <StatusIcon status={status} size={16} />
            <View style={styles.texts}>
              <Text
                variant="detail"
                color={LABEL_COLORS[status]}
                font={status === 'fail' ? 'semiBold' : 'regular'}
              >
                {check}
              </Text>
              <Text variant="detail" color="textTertiary">
                {note}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function getOutcome(
  backup: CheckedBackup | RefusedBackup,
  check: Check,
): { status: CheckStatus; note: string } {
  if (backup.kind === 'valid') {
    if (check !== 'Sealed records') return { status: 'pass', note: '' };
    const sealedCount = backup.contents.sessions.filter(({ session }) => isSealed(session)).length;
    return {
      status: 'pass',
      note: sealedCount === 0 ? 'None' : `${sealedCount} of ${sealedCount}`,
    };
  }
  const failure = FAILURES[backup.problem.reason];
  if (check === failure.check) return { status: 'fail', note: failure.note };
  const hasRun = CHECKS.indexOf(check) < CHECKS.indexOf(failure.check);
  return hasRun ? { status: 'pass', note: '' } : { status: 'missing', note: 'Not checked' };
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
