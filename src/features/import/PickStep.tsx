import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { PickedPointFile } from '../../commands/import-file';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CrosshairIcon, FolderOpenIcon, LayersIcon, TableIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { useGoBack } from '../shell/routes';
import { IMPORT_SCREEN_PROPS } from './import-screen-props';
import { REFUSAL_MESSAGES } from './refusal-messages';

interface PickStepProps {
  /** The last file picked, if it was refused. */
  refusal: Extract<PickedPointFile, { kind: 'refused' }> | null;
  isPicking: boolean;
  onPickFile: () => void;
}

const SOURCES = [
  {
    icon: LayersIcon,
    title: 'IPC-D-356 netlist',
    description: 'Positions and net names. The best export from a CAD tool.',
  },
  {
    icon: CrosshairIcon,
    title: 'Placement file',
    description: 'Positions from KiCad, Altium, EasyEDA, JLC or Eagle.',
  },
  {
    icon: TableIcon,
    title: 'Spreadsheet saved as CSV',
    description: 'Signals and limits, with the columns in any order.',
  },
];

const EXAMPLE_ROWS = [
  ['Ref', 'Signal', 'Unit', 'Limits'],
  ['TP1', '+3V3', 'V', '3.3 ±5%'],
  ['TP2', 'VBAT', 'V', '3 to 4.2'],
  ['TP3', 'I_SLEEP', 'µA', '<30'],
];

export function PickStep({ refusal, isPicking, onPickFile }: PickStepProps): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <Screen
      {...IMPORT_SCREEN_PROPS}
      onBack={goBack}
      footer={
        <Button
          label={refusal ? 'Choose another file' : 'Choose a file'}
          icon={FolderOpenIcon}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      {/* The key scrolls back to the banner after each refusal. */}
      <ScrollView key={refusal?.fileName}>
        {refusal && (
          <Banner
            title={REFUSAL_MESSAGES[refusal.reason].title}
            message={`${refusal.fileName} was not imported. ${REFUSAL_MESSAGES[refusal.reason].advice}`}
          />
        )}
        <View style={styles.content}>
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              Start from a file
            </Text>
            <Text color="textSecondary">You see every point before the board changes.</Text>
          </View>
          {SOURCES.map(({ icon, title, description }) => (
            <View key={title} accessible style={styles.source}>
              <IconTile icon={icon} />
              <View style={styles.sourceTexts}>
                <Text font="semiBold">{title}</Text>
                <Text variant="detail" color="textSecondary">
                  {description}
                </Text>
              </View>
            </View>
          ))}
          <View accessible style={styles.example}>
            {EXAMPLE_ROWS.map((cells, rowIndex) => (
              <View
                key={cells[0]}
                style={rowIndex === 0 ? styles.exampleHeader : styles.exampleRow}
              >
                {cells.map((cell) => (
                  <Text
                    key={cell}
                    variant="signalSmall"
                    color={rowIndex === 0 ? 'textTertiary' : 'text'}
                    style={styles.exampleCell}
                  >
                    {cell}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 20, paddingHorizontal: 16, paddingVertical: 24 },
  texts: { gap: 4 },
  source: { flexDirection: 'row', gap: 12 },
  sourceTexts: { flex: 1, gap: 2 },
  example: { overflow: 'hidden', borderRadius: 8, borderWidth: 1, borderColor: colors.divider },
  exampleHeader: { flexDirection: 'row', paddingLeft: 12, backgroundColor: colors.background },
  exampleRow: {
    flexDirection: 'row',
    paddingLeft: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  exampleCell: { flex: 1, paddingVertical: 8 },
}));
