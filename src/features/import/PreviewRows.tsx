import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PointNameCells } from '../../components/PointNameCells';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatLimits } from '../../domain/reading-format';
import type { StatusMark } from '../../domain/status-labels';
import type { PlannedRow } from '../../formats/import/plan-import';
import type { RefusedRow } from '../../formats/import/point-table';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';

interface CandidateRowProps {
  planned: PlannedRow;
  isSelected: boolean;
  onSelect: (rows: PlannedRow[], isSelected: boolean) => void;
}

const ACTIONS: Record<PlannedRow['action'], { mark: StatusMark; note: string }> = {
  add: { mark: 'pass', note: '' },
  update: { mark: 'pass', note: 'Updates the point on the board' },
  skip: { mark: 'skipped', note: 'Skipped: already on the board' },
  unchanged: { mark: 'skipped', note: 'Same as on the board' },
  conflict: {
    mark: 'fail',
    note: 'Left out: its values don’t fit the limits that the point keeps',
  },
};

const MIN_REF_DES_WIDTH = 36;

export const CandidateRow = memo(function CandidateRow({
  planned,
  isSelected,
  onSelect,
}: CandidateRowProps): ReactElement {
  const styles = useStyles();
  const { row, action, definition } = planned;
  const { mark, note: actionNote } = ACTIONS[action];
  const isOutside = mark === 'pass' && row.xMm !== null && definition.x === null;
  const notes = isSelected
    ? [actionNote, isOutside && 'Outside the outline: arrives unplaced']
    : [];
  const note = notes.filter(Boolean).join(' · ');
  const limits = formatLimits(definition);
  return (
    <Touchable
      role="checkbox"
      label={[definition.refDes, definition.signalName, limits, note].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        onSelect([planned], !isSelected);
      }}
      style={styles.row}
    >
      <StatusIcon status={isSelected ? mark : 'missing'} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <PointNameCells point={definition} minRefDesWidth={MIN_REF_DES_WIDTH} />
          <Text
            variant="signalSmall"
            color={definition.tolType === 'none' ? 'textTertiary' : 'textSecondary'}
            style={styles.limits}
          >
            {limits}
          </Text>
        </View>
        {note !== '' && (
          <Text variant="detail" color={mark === 'fail' ? 'fail' : 'textTertiary'}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

export function LeftOutRow({ row }: { row: RefusedRow }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, styles.leftOutRow]}>
      <StatusIcon status="fail" />
      <View style={styles.texts}>
        {row.refDes + row.signalName !== '' && (
          <View style={styles.line}>
            <PointNameCells point={row} minRefDesWidth={MIN_REF_DES_WIDTH} />
          </View>
        )}
        <Text variant="detail" color="fail">
          Row {row.rowNumber}: {row.reason}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  leftOutRow: { backgroundColor: colors.failContainer },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  limits: { maxWidth: '55%', textAlign: 'right' },
}));
