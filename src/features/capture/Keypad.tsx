import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  CircleMinusIcon,
  DeleteIcon,
  MessageSquareTextIcon,
} from '../../components/icons';
import { PREFIX_NAMES } from '../../components/readings/reading-label';
import { getPrefixExponent, parseUnit } from '../../domain/units';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import type { CaptureEditor } from './capture-editor';
import { OVER_RANGE_TEXT, getActiveExponent, listPrefixKeys } from './keypad-text';
import type { TextKey } from './keypad-text';
import { KeypadKey } from './KeypadKey';
import { useCaptureLayout } from './use-capture-layout';

interface KeypadProps {
  editor: CaptureEditor;
  onNext: () => void;
  onNote: () => void;
  /** Called before any key that edits or moves. */
  onKeyPress: () => void;
}

const KEY_GAP = 6;
const KEY_HEIGHT = 48;
const ROW_COUNT = 4;
const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];

export function Keypad({ editor, onNext, onNote, onKeyPress }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { isWide, isDense } = useCaptureLayout();
  const keyHeight = isDense ? MIN_TARGET_SIZE : KEY_HEIGHT;

  function bindAction(action: () => void): () => void {
    return () => {
      onKeyPress();
      action();
    };
  }

  function bindKey(key: TextKey): () => void {
    return bindAction(() => {
      editor.pressKey(key);
    });
  }

  function renderCharacterKey(text: string, label = text): ReactElement {
    const onPress = bindKey({ kind: 'characters', text });
    return <KeypadKey key={text} variant="digit" label={label} text={text} onPress={onPress} />;
  }

  return (
    <View style={[styles.keypad, isWide && styles.wideKeypad]}>
      <View style={[styles.columns, { height: ROW_COUNT * (keyHeight + KEY_GAP) - KEY_GAP }]}>
        <PrefixKeys editor={editor} bindKey={bindKey} />
        <View style={[styles.column, styles.digits]}>
          {DIGIT_ROWS.map((digits) => (
            <View key={digits[0]} style={styles.row}>
              {digits.map((digit) => renderCharacterKey(digit))}
            </View>
          ))}
          <View style={styles.row}>
            <KeypadKey variant="digit" label="Minus" text="−" onPress={bindKey({ kind: 'sign' })} />
            {renderCharacterKey('0')}
            {renderCharacterKey(editor.separator, 'Decimal point')}
          </View>
        </View>
        <View style={[styles.column, styles.functions]}>
          <KeypadKey
            variant="function"
            label="Backspace"
            icon={DeleteIcon}
            onPress={bindKey({ kind: 'backspace' })}
            onLongPress={bindKey({ kind: 'replaceAll', text: '' })}
          />
          <KeypadKey
            variant="symbol"
            label="OL, over range"
            text={OVER_RANGE_TEXT}
            onPress={bindKey({ kind: 'replaceAll', text: OVER_RANGE_TEXT })}
          />
          <KeypadKey
            variant="function"
            label="Skip"
            text="Skip"
            icon={CircleMinusIcon}
            onPress={bindAction(() => {
              editor.toggleSkip();
            })}
          />
          <KeypadKey
            variant="function"
            label="Note"
            text="Note"
            icon={MessageSquareTextIcon}
            onPress={onNote}
          />
        </View>
        <View style={[styles.column, styles.navigation]}>
          <View style={{ height: keyHeight }}>
            <KeypadKey
              variant="function"
              label="Previous"
              text="Previous"
              icon={ArrowUpIcon}
              onPress={bindAction(() => {
                editor.selectPrevious();
              })}
            />
          </View>
          <KeypadKey
            variant="primary"
            label="Next"
            text="Next"
            icon={ArrowDownIcon}
            onPress={bindAction(onNext)}
          />
        </View>
      </View>
    </View>
  );
}

interface PrefixKeysProps {
  editor: CaptureEditor;
  bindKey: (key: TextKey) => () => void;
}

function PrefixKeys({ editor, bindKey }: PrefixKeysProps): ReactElement {
  const styles = useStyles();
  const unit = useStore(editor.store, ({ edit }) => edit?.measured.point.unit ?? '');
  const activeExponent = useStore(editor.store, ({ edit }) =>
    getActiveExponent(edit?.text ?? '', unit),
  );
  return (
    <View style={[styles.column, styles.prefixes]}>
      {listPrefixKeys(unit).map((prefix) => {
        const exponent = getPrefixExponent(prefix) ?? 0;
        return (
          <KeypadKey
            key={prefix}
            variant="symbol"
            label={PREFIX_NAMES.get(exponent) ?? prefix}
            text={prefix}
            isActive={exponent === activeExponent}
            isDisabled={parseUnit(unit) === null}
            onPress={bindKey({ kind: 'prefix', prefix })}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: {
    padding: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  wideKeypad: { paddingHorizontal: 16, paddingVertical: 12 },
  columns: { flexDirection: 'row', gap: KEY_GAP },
  column: { gap: KEY_GAP },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  // Yoga adds `minWidth` to a flex share, so the minimum widths are flex bases.
  prefixes: { flexBasis: MIN_TARGET_SIZE, flexGrow: MIN_TARGET_SIZE },
  digits: { flexBasis: 168, flexGrow: 168, flexShrink: 1 },
  functions: { flexBasis: 48, flexGrow: 48 },
  navigation: { flexBasis: 66, flexGrow: 66 },
}));
