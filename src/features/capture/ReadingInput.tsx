import type { ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { InfoIcon, Undo2Icon } from '../../components/icons';
import { ToleranceGauge } from '../../components/readings/ToleranceGauge';
import { StatusIcon } from '../../components/StatusIcon';
import { Touchable } from '../../components/Touchable';
import { getStatus } from '../../domain/measured-points';
import type { MeasuredPoint, Status } from '../../domain/measured-points';
import { formatMargin } from '../../domain/reading-format';
import { STATUS_LABELS } from '../../domain/status-labels';
import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import type { CaptureEditor } from './capture-editor';
import { PanelText } from './PanelText';
import { canUndo } from './point-edit';
import { ReadingFootnote } from './ReadingFootnote';
import type { CaptureData } from './use-capture-data';
import { useCaptureLayout } from './use-capture-layout';
import { ValueInput } from './ValueInput';

interface ReadingInputProps {
  editor: CaptureEditor;
  data: CaptureData;
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
  onUndo: () => void;
}

/** A longer text takes the gauge's width too. */
const MAX_TEXT_LENGTH_BESIDE_GAUGE = 12;
const UNDO_WIDTH = 76;

const VERDICT_COLORS: Record<Status, ColorName> = {
  pass: 'pass',
  fail: 'fail',
  recorded: 'textSecondary',
  skipped: 'textTertiary',
  missing: 'textTertiary',
};

/** The panel above the keypad: the selected point, its value and its live verdict. */
export function ReadingInput(props: ReadingInputProps): ReactElement | null {
  const { editor, data, inputRef, onSubmit, onUndo } = props;
  const styles = useStyles();
  const { isWide, isDense } = useCaptureLayout();
  const edit = useStore(editor.store, (state) => state.edit);
  const notice = useStore(editor.store, (state) => state.notice);
  if (!edit) return null;

  const { point, reading, result } = edit.measured;
  // The verdict of the reading that is kept must not appear beside invalid text.
  const isValid = edit.error === null;
  const isUndoOffered = canUndo(edit);
  return (
    <View style={[styles.panel, isWide && styles.widePanel]}>
      <View style={styles.heading}>
        <PanelText variant="body" font="mono" color="textSecondary" style={styles.name}>
          <PanelText variant="heading" font="monoSemiBold" color="text">
            {point.refDes}
          </PanelText>{' '}
          {point.signalName}
        </PanelText>
        {isValid && <Verdict measured={edit.measured} />}
      </View>
      <View style={styles.valueRow}>
        <ValueInput
          ref={inputRef}
          editor={editor}
          edit={edit}
          variant={isWide && !isDense ? 'readingInput' : 'readingInputCompact'}
          onSubmit={onSubmit}
        />
        {edit.text.length <= MAX_TEXT_LENGTH_BESIDE_GAUGE && (
          <View style={styles.gauge}>
            <ToleranceGauge
              key={point.id}
              size="large"
              limits={point}
              measurement={isValid ? reading : undefined}
              result={result}
              baselineValue={data.comparedById.get(point.id)?.baselineValue}
            />
          </View>
        )}
      </View>
      <View style={styles.footnote}>
        <ReadingFootnote edit={edit} notice={notice} data={data} />
        {isUndoOffered && (
          <Touchable label="Undo" onPress={onUndo} style={styles.undo}>
            <Icon icon={Undo2Icon} color="accent" size={16} />
            <PanelText font="semiBold" color="accent">
              Undo
            </PanelText>
          </Touchable>
        )}
      </View>
      {point.instruction !== '' && (
        <ScrollView
          key={point.id}
          keyboardShouldPersistTaps="always"
          style={[styles.instruction, isDense && styles.denseInstruction]}
          contentContainerStyle={styles.instructionContent}
        >
          <Icon icon={InfoIcon} color="textTertiary" size={16} />
          <PanelText color="textSecondary" numberOfLines={undefined} style={styles.name}>
            {point.instruction}
          </PanelText>
        </ScrollView>
      )}
    </View>
  );
}

function Verdict({ measured }: { measured: MeasuredPoint }): ReactElement | null {
  const styles = useStyles();
  const status = getStatus(measured);
  if (status === 'missing') return null;
  return (
    <View accessible aria-live="polite" style={styles.verdict}>
      <PanelText style={styles.margin}>{formatMargin(measured.point, measured.reading)}</PanelText>
      <StatusIcon status={status} size={20} />
      <PanelText
        variant="body"
        font="semiBold"
        color={VERDICT_COLORS[status]}
        style={styles.verdictLabel}
      >
        {STATUS_LABELS[status]}
      </PanelText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  widePanel: { paddingHorizontal: 20, paddingVertical: 12 },
  heading: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  verdict: { maxWidth: '66%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  verdictLabel: { flexShrink: 0 },
  margin: { flexShrink: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  gauge: { width: '50%' },
  footnote: { minHeight: 20, flexDirection: 'row', alignItems: 'center' },
  // The margins give it a full-size target without making its line taller.
  undo: {
    width: UNDO_WIDTH,
    height: MIN_TARGET_SIZE,
    marginTop: -18,
    marginBottom: -6,
    paddingTop: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  instruction: { maxHeight: 63, marginTop: 6 },
  denseInstruction: { maxHeight: 36, marginTop: 2 },
  instructionContent: { flexDirection: 'row', gap: 6 },
}));
