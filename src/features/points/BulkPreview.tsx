import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ArrowRightIcon, LockIcon } from '../../components/icons';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SIDE_LABELS } from '../../domain/board-format';
import { appendUnit, formatDecimal } from '../../domain/decimal-format';
import { formatPointName } from '../../domain/measured-points';
import type { BulkOutcome, SkipReason } from '../../domain/point-bulk-edit';
import { formatLimits } from '../../domain/reading-format';
import type { TestPoint } from '../../domain/types';
import { createThemedStyles } from '../../theme/use-theme';

interface BulkPreviewProps {
  outcomes: readonly BulkOutcome[];
  lockedIds: ReadonlySet<string>;
}

const SECTIONS = [
  { kind: 'relabeled', title: 'Same numbers, different unit', color: 'fail' },
  { kind: 'changed', title: 'Will change', color: 'text' },
  { kind: 'skipped', title: 'Won’t change', color: 'text' },
] as const;

const SKIP_MESSAGES: Record<SkipReason, string> = {
  alreadySet: 'Already set',
  hasLimits: 'Has limits',
  noVoltageInName: 'No clear voltage',
  notVoltageUnit: 'Not measured in volts',
  notConvertible: 'Doesn’t convert',
};

/** Every key press renders the preview again, so a long section starts shortened. */
const INITIAL_ROW_COUNT = 20;

export function BulkPreview({ outcomes, lockedIds }: BulkPreviewProps): ReactElement {
  const [expandedKind, setExpandedKind] = useState<BulkOutcome['kind']>();
  return (
    <>
      {SECTIONS.map(({ kind, title, color }) => {
        const rows = outcomes.filter((outcome) => outcome.kind === kind);
        if (rows.length === 0) return null;
        const shownRows = kind === expandedKind ? rows : rows.slice(0, INITIAL_ROW_COUNT);
        return (
          <View key={kind}>
            <SectionHeader title={title} count={rows.length} color={color} />
            {shownRows.map((outcome) => (
              <OutcomeRow
                key={outcome.point.id}
                outcome={outcome}
                isLocked={lockedIds.has(outcome.point.id)}
              />
            ))}
            {shownRows.length < rows.length && (
              <Button
                variant="text"
                label={`Show all ${rows.length}`}
                onPress={() => {
                  setExpandedKind(kind);
                }}
              />
            )}
          </View>
        );
      })}
    </>
  );
}

interface OutcomeRowProps {
  outcome: BulkOutcome;
  isLocked: boolean;
}

function OutcomeRow({ outcome, isLocked }: OutcomeRowProps): ReactElement {
  const styles = useStyles();
  const { point } = outcome;
  const name = (
    <View style={styles.name}>
      <Text variant="signal" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
        <Text variant="value">{point.refDes}</Text> {point.signalName}
      </Text>
      {isLocked && <Icon icon={LockIcon} color="textTertiary" size={14} />}
    </View>
  );
  if (outcome.kind === 'skipped') {
    return (
      <View accessible style={styles.row}>
        {name}
        <Text variant="detail" color="textTertiary">
          {SKIP_MESSAGES[outcome.reason]}
        </Text>
      </View>
    );
  }
  const [before, after] = describeChange(point, outcome.edited);
  return (
    <View
      accessible
      aria-label={`${formatPointName(point)}, from ${before} to ${after}`}
      style={styles.row}
    >
      {name}
      <View style={styles.change}>
        <Text variant="signal" color="textTertiary" style={styles.shrinking}>
          {before}
        </Text>
        <Icon icon={ArrowRightIcon} color="textTertiary" size={14} />
        <Text variant="signal" font="monoSemiBold" style={styles.shrinking}>
          {after}
        </Text>
      </View>
    </View>
  );
}

function describeChange(point: TestPoint, edited: TestPoint): [string, string] {
  if (point.side !== edited.side) return [SIDE_LABELS[point.side], SIDE_LABELS[edited.side]];
  const [before, after] = [formatLimits(point), formatLimits(edited)];
  // `formatLimits` omits the nominal of a range, and the nominal and unit of a record-only point.
  return before === after ? [formatNominal(point), formatNominal(edited)] : [before, after];
}

function formatNominal({ nominal, unit }: TestPoint): string {
  if (nominal !== null) return appendUnit(formatDecimal(nominal), unit);
  return unit === '' ? 'No unit' : unit;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  change: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
}));
