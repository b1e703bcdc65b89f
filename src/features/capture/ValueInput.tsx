import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatPointName } from '../../domain/measured-points';
import { MONO_ADVANCE_RATIO, TEXT_STYLES } from '../../theme/typography';
import { useColors } from '../../theme/use-theme';
import type { CaptureEditor } from './capture-editor';
import { HardwareKeyboard } from './hardware-keyboard';
import { getDisplayedUnit } from './keypad-text';
import type { PointEdit } from './point-edit';

interface ValueInputProps {
  editor: CaptureEditor;
  edit: PointEdit;
  variant: 'readingInput' | 'readingInputCompact';
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

const UNIT_SIZE_RATIO = 0.45;
/** A longer unit is truncated, so that it does not shrink the value. */
const MAX_FITTED_UNIT_LENGTH = 5;
const MIN_FONT_SIZE = 14;
const CARET_WIDTH = 8;

/** The one text input of Capture. It never opens the soft keyboard. */
export function ValueInput({
  editor,
  edit,
  variant,
  onSubmit,
  ref,
}: ValueInputProps): ReactElement {
  const { text, error, measured } = edit;
  const colors = useColors();
  const [keyboard] = useState(() => new HardwareKeyboard());
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const unit = getDisplayedUnit(text, measured.point.unit);
  const { fontFamily, fontSize: maxFontSize = 0, lineHeight } = TEXT_STYLES[variant];
  const columnCount = Math.max(1, text.length);
  const unitColumnCount = Math.min(unit.length, MAX_FITTED_UNIT_LENGTH) * UNIT_SIZE_RATIO;
  const fittedSize =
    (availableWidth - CARET_WIDTH) / (MONO_ADVANCE_RATIO * (columnCount + unitColumnCount));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, Math.floor(fittedSize)));
  const unitSize = Math.max(MIN_FONT_SIZE, fontSize * UNIT_SIZE_RATIO);
  return (
    <View
      style={styles.area}
      onLayout={(event) => {
        setAvailableWidth(event.nativeEvent.layout.width);
      }}
    >
      <TextInput
        ref={ref}
        aria-label={`Reading for ${formatPointName(measured.point)}`}
        accessibilityHint={error ?? undefined}
        value={text}
        // The keypad edits the end of the text, so the caret stays there.
        selection={{ start: text.length, end: text.length }}
        onChangeText={(nativeText) => {
          const shownText = editor.state.edit?.text ?? '';
          editor.pressKey(keyboard.interpretChange(shownText, nativeText, Date.now()));
        }}
        onSubmitEditing={() => {
          if (keyboard.acceptSubmit(Date.now())) onSubmit();
        }}
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web has no submitBehavior.
        blurOnSubmit={false}
        returnKeyType="next"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        allowFontScaling={false}
        cursorColor={colors.accent}
        selectionColor={colors.accent}
        style={[
          styles.input,
          {
            width: columnCount * fontSize * MONO_ADVANCE_RATIO + CARET_WIDTH,
            height: lineHeight,
            fontFamily,
            fontSize,
            color: error === null && measured.result === 'fail' ? colors.fail : colors.text,
          },
        ]}
      />
      <Text
        font="mono"
        color="textTertiary"
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.unit,
          // Lowers the centred unit to the value's baseline.
          { fontSize: unitSize, lineHeight: unitSize * 1.3, top: (fontSize - unitSize) * 0.36 },
        ]}
      >
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: { maxWidth: '100%', padding: 0, includeFontPadding: false },
  unit: { flexShrink: 1 },
});
