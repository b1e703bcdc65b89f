import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckedBackup, DifferingSession } from '../../commands/restore';
import { CountTiles } from '../../components/CountTiles';
import type { CountTile } from '../../components/CountTiles';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { inflectNoun } from '../../domain/text';
import { describeMerge, describeReplacement } from './backup-text';
import { SessionNames } from './SessionNames';
import type { RestoreMode } from './use-restore';

interface RestoreOptionsProps {
  backup: CheckedBackup;
  deviceBoardCount: number;
  mode: RestoreMode;
  onSelectMode: (mode: RestoreMode) => void;
  isDisabled: boolean;
}

export function RestoreOptions({
  backup: { contents, merge },
  deviceBoardCount,
  mode,
  onSelectMode,
  isDisabled,
}: RestoreOptionsProps): ReactElement {
  const { boardCount, pointCount, sessionCount } = merge.conflicts;
  return (
    <>
      <CountTiles
        tiles={[
          createTile(contents.boards.length, 'Board'),
          createTile(contents.sessions.length, 'Session'),
          createTile(boardCount + pointCount + sessionCount, 'Conflict'),
        ]}
      />
      <View role="radiogroup" aria-label="How to restore" style={styles.options}>
        <OptionRow
          title="Merge"
          description={describeMerge(merge)}
          isSelected={mode === 'merge'}
          isDisabled={isDisabled}
          onSelect={() => {
            onSelectMode('merge');
          }}
        />
        <OptionRow
          title="Replace all"
          description={describeReplacement(deviceBoardCount, contents.boards.length)}
          isSelected={mode === 'replace'}
          isDisabled={isDisabled}
          onSelect={() => {
            onSelectMode('replace');
          }}
        />
      </View>
      {merge.differingSessions.length > 0 && <Differences sessions={merge.differingSessions} />}
    </>
  );
}

function createTile(count: number, noun: string): CountTile {
  return { label: inflectNoun(count, noun), count };
}

function Differences({ sessions }: { sessions: DifferingSession[] }): ReactElement {
  return (
    <View style={styles.differences}>
      <Text role="heading" variant="label" color="textTertiary">
        Different on this device
      </Text>
      <SessionNames
        sessions={sessions.map(({ id, title, isDamaged }) => ({
          id,
          title,
          note: isDamaged ? 'Damaged on this device' : undefined,
        }))}
      />
      <Text variant="detail" color="textTertiary">
        Merge keeps this device’s copy. To take the file’s copy of a session, delete the session
        here first, or choose Replace all.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  differences: { gap: 6, paddingTop: 4 },
});
