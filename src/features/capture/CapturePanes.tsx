import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../components/IconButton';
import { MapIcon } from '../../components/icons';
import { ReadingTableHeader } from '../../components/readings/ReadingTableHeader';
import { PinnedTextScale } from '../../components/Text';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import type { CaptureEditor } from './capture-editor';
import { CaptureBanner } from './CaptureBanner';
import { CaptureFilterBar } from './CaptureFilterBar';
import { CaptureList } from './CaptureList';
import { CaptureProgress } from './CaptureProgress';
import { Keypad } from './Keypad';
import { LiveMap } from './LiveMap';
import { ReadingInput } from './ReadingInput';
import type { CaptureActions } from './use-capture-actions';
import type { CaptureData } from './use-capture-data';
import { useCaptureLayout } from './use-capture-layout';

interface CapturePanesProps {
  editor: CaptureEditor;
  data: CaptureData;
  actions: CaptureActions;
  /** False while a dialog, a sheet or another screen covers the panes. */
  isInteractive: boolean;
  onNote: () => void;
}

/** An iPad reports its shortcut bar, which is lower than this, as a keyboard. */
const MIN_SOFT_KEYBOARD_HEIGHT = 100;

/** Every layout has the same tree, so that rotation keeps the input and its focus. */
export function CapturePanes(props: CapturePanesProps): ReactElement {
  const { editor, data, actions, isInteractive, onNote } = props;
  const styles = useStyles();
  const { hasTwoPanes, hasMap, isWide, isDense } = useCaptureLayout();
  const { hasLargeText } = useLayout();
  const hasSoftKeyboard = useKeyboardState(
    ({ isVisible, height }) => isVisible && height >= MIN_SOFT_KEYBOARD_HEIGHT,
  );
  // The menu offers Update points too.
  const canShowUpdateBanner = !hasSoftKeyboard && !(isDense && hasLargeText);
  const inputRef = useRef<TextInput>(null);

  const focusInput = useCallback(() => {
    if (inputRef.current?.isFocused()) return;
    // Android keeps the search field's soft keyboard open when the focus only moves.
    Keyboard.dismiss();
    inputRef.current?.focus();
  }, []);
  useEffect(() => {
    if (isInteractive) focusInput();
    else inputRef.current?.blur();
  }, [isInteractive, focusInput]);

  const selectPoint = useCallback(
    (pointId: string) => {
      editor.select(pointId);
      focusInput();
    },
    [editor, focusInput],
  );

  const map = hasMap && (
    <LiveMap
      editor={editor}
      session={data.content.session}
      onSelect={selectPoint}
      onExpand={actions.openMap}
    />
  );
  return (
    <View style={[styles.fill, hasTwoPanes && styles.twoPanes]}>
      {map && !hasTwoPanes && (
        <View style={[styles.mapAboveList, hasSoftKeyboard && styles.hidden]}>{map}</View>
      )}
      <View style={styles.fill}>
        <PinnedTextScale>
          <CaptureBanner
            editor={editor}
            isUpdateOffered={data.isSnapshotOutdated && canShowUpdateBanner}
            onUpdatePoints={actions.updatePoints}
          />
          {!hasSoftKeyboard && <CaptureProgress editor={editor} />}
          <CaptureFilterBar editor={editor} isCompact={!isWide} onDone={focusInput}>
            {!hasMap && <IconButton label="Map" icon={MapIcon} onPress={actions.openMap} />}
          </CaptureFilterBar>
        </PinnedTextScale>
        {isWide ? <ReadingTableHeader /> : <View style={styles.divider} />}
        <CaptureList
          editor={editor}
          comparedById={data.comparedById}
          layout={isWide ? 'wide' : 'compact'}
          onSelect={selectPoint}
        />
      </View>
      <View style={hasTwoPanes && [styles.sidePane, isWide && styles.wideSidePane]}>
        {hasTwoPanes && map}
        <ReadingInput
          editor={editor}
          data={data}
          inputRef={inputRef}
          onSubmit={actions.goToNextPoint}
          onUndo={() => {
            editor.undo();
            focusInput();
          }}
        />
        {!hasSoftKeyboard && (
          <Keypad
            editor={editor}
            onNext={actions.goToNextPoint}
            onNote={onNote}
            onKeyPress={focusInput}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  twoPanes: { flexDirection: 'row' },
  divider: { height: 1, backgroundColor: colors.divider },
  mapAboveList: { height: '29%', borderBottomWidth: 1, borderColor: colors.divider },
  sidePane: {
    width: '48%',
    minWidth: 340,
    maxWidth: 540,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  wideSidePane: { width: '44%' },
}));
