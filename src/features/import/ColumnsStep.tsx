import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ChevronDownIcon } from '../../components/icons';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHardwareBack } from '../../components/use-hardware-back';
import { assignColumn } from '../../formats/import/columns';
import { detectLengthUnit } from '../../formats/import/lengths';
import { getCell, quoteCell } from '../../formats/import/point-table';
import type { ColumnField, PointTable } from '../../formats/import/point-table';
import { BARE_TOLERANCE_ADVICE } from '../../formats/import/read-limits';
import { createThemedStyles } from '../../theme/use-theme';
import { ChoiceField } from './ChoiceField';
import type { ImportState } from './use-import-state';

interface ColumnsStepProps {
  table: PointTable;
  importState: ImportState;
  onDone: () => void;
}

interface FieldEntry {
  field: ColumnField;
  label: string;
}

const FIELDS: FieldEntry[] = [
  { field: 'refDes', label: 'Designator' },
  { field: 'signalName', label: 'Signal' },
  { field: 'unit', label: 'Unit' },
  { field: 'nominal', label: 'Nominal' },
  { field: 'tolerance', label: 'Tolerance or limits' },
  { field: 'toleranceType', label: 'Tolerance type' },
  { field: 'min', label: 'Minimum' },
  { field: 'max', label: 'Maximum' },
  { field: 'x', label: 'X' },
  { field: 'y', label: 'Y' },
  { field: 'side', label: 'Side' },
  { field: 'instruction', label: 'Instruction' },
];
const BARE_TOLERANCE_SEGMENTS = [
  { value: 'unset', label: 'Left out' },
  { value: 'pct', label: '± percent' },
  { value: 'abs', label: '± value' },
] as const;
const EXAMPLE_ROW_COUNT = 20;
const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 24;

export function ColumnsStep({ table, importState, onDone }: ColumnsStepProps): ReactElement {
  const styles = useStyles();
  const { options, setOptions } = importState;
  const { columns } = options;
  const [openEntry, setOpenEntry] = useState<FieldEntry | null>(null);
  const hasBareTolerances =
    options.bareToleranceType !== null ||
    importState.refusedRows.some(({ reason }) => reason.endsWith(BARE_TOLERANCE_ADVICE));

  function closeSheet(): void {
    setOpenEntry(null);
  }

  function chooseColumn(field: ColumnField, columnIndex: number | undefined): void {
    const assigned = assignColumn(columns, field, columnIndex);
    const lengthUnit = field === 'x' ? detectLengthUnit(table, assigned) : options.lengthUnit;
    setOptions({ ...options, columns: assigned, lengthUnit });
    closeSheet();
  }

  useHardwareBack(openEntry ? closeSheet : onDone);
  return (
    <>
      <Screen
        title="Columns"
        frame="modal"
        onBack={onDone}
        footer={<Button label="Done" isDisabled={columns.refDes === undefined} onPress={onDone} />}
      >
        <ScrollView>
          {columns.refDes === undefined && (
            <Banner
              tone="info"
              title="Which column has the designators?"
              message="Every point needs one, such as TP1. The other fields are optional."
            />
          )}
          {importState.unmatchedLimitColumns.length > 0 && (
            <Banner
              title="Some limits may be missing"
              message={`Not imported: ${importState.unmatchedLimitColumns.map(quoteCell).join(', ')}. Match the columns that you need below.`}
            />
          )}
          {hasBareTolerances && (
            <View style={styles.setting}>
              <ChoiceField
                label="A tolerance that is only a number, such as 5, is"
                segments={BARE_TOLERANCE_SEGMENTS}
                value={options.bareToleranceType ?? 'unset'}
                onChange={(value) => {
                  setOptions({ ...options, bareToleranceType: value === 'unset' ? null : value });
                }}
              />
            </View>
          )}
          {FIELDS.map((entry) => (
            <ColumnChoiceRow
              key={entry.field}
              label={entry.label}
              table={table}
              columnIndex={columns[entry.field]}
              onPress={() => {
                setOpenEntry(entry);
              }}
            />
          ))}
        </ScrollView>
      </Screen>
      {openEntry && (
        <Sheet title={openEntry.label} subtitle="Choose a column of the file" onClose={closeSheet}>
          {[undefined, ...table.columnNames.keys()].map((columnIndex) => (
            <OptionRow
              key={columnIndex ?? 'none'}
              title={getColumnTitle(table, columnIndex)}
              description={
                columnIndex === undefined
                  ? 'Don’t import this field.'
                  : formatExamples(table, columnIndex)
              }
              isSelected={columns[openEntry.field] === columnIndex}
              onSelect={() => {
                chooseColumn(openEntry.field, columnIndex);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

interface ColumnChoiceRowProps {
  label: string;
  table: PointTable;
  columnIndex: number | undefined;
  onPress: () => void;
}

function ColumnChoiceRow({
  label,
  table,
  columnIndex,
  onPress,
}: ColumnChoiceRowProps): ReactElement {
  const styles = useStyles();
  const title = getColumnTitle(table, columnIndex);
  return (
    <Touchable label={`${label}, ${title}`} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text font="medium">{label}</Text>
        {columnIndex !== undefined && (
          <Text variant="signalSmall" color="textTertiary" numberOfLines={1}>
            {formatExamples(table, columnIndex)}
          </Text>
        )}
      </View>
      <Text
        color={columnIndex === undefined ? 'textTertiary' : 'accent'}
        numberOfLines={1}
        style={styles.columnTitle}
      >
        {title}
      </Text>
      <Icon icon={ChevronDownIcon} color="textTertiary" />
    </Touchable>
  );
}

function getColumnTitle({ columnNames }: PointTable, columnIndex: number | undefined): string {
  if (columnIndex === undefined) return 'None';
  const name = columnNames[columnIndex] ?? '';
  return name === '' ? `Column ${columnIndex + 1}` : name;
}

function formatExamples({ rows }: PointTable, columnIndex: number): string {
  const cells = rows
    .slice(0, EXAMPLE_ROW_COUNT)
    .map((row) => getCell(row, columnIndex).slice(0, MAX_EXAMPLE_LENGTH))
    .filter(Boolean);
  return [...new Set(cells)].slice(0, EXAMPLE_COUNT).join(' · ') || 'Empty';
}

const useStyles = createThemedStyles((colors) => ({
  setting: {
    padding: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1 },
  columnTitle: { maxWidth: '45%' },
}));
