import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createBoard, updateBoard } from '../../commands/boards';
import { BoardMap } from '../../components/board-map/BoardMap';
import { createPointDots, getDefaultSide } from '../../components/board-map/map-dots';
import type { MapDot } from '../../components/board-map/map-dots';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MAX_OUTLINE_MM, MIN_OUTLINE_MM } from '../../domain/field-limits';
import { parseQuantity } from '../../domain/quantity';
import type { DecimalSeparator } from '../../domain/quantity';
import type { Board, Outline } from '../../domain/types';
import type { Database } from '../../storage/database';
import { countSessions, readActivePoints, readBoard } from '../../storage/queries';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { useRunWithPro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';
import { QueryScreen } from '../shell/QueryScreen';
import { useAppNavigation, useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { useQuery } from '../shell/use-query';
import { DeleteBoardRow } from './DeleteBoardRow';
import { OutlinePresets } from './OutlinePresets';

interface BoardEditorData {
  /** Null for a new board. */
  board: Board | null;
  dots: MapDot[];
  sessionCount: number;
}

const DEFAULT_OUTLINE: Outline = { outlineWidth: 100, outlineHeight: 60 };

export function BoardEditorScreen({ route }: RouteProps<'BoardEditor'>): ReactElement {
  const { boardId } = route.params;
  const query = useQuery(
    useCallback((database) => readBoardEditorData(database, boardId), [boardId]),
  );
  const title = boardId === undefined ? 'New board' : 'Edit board';
  return (
    <QueryScreen title={title} frame="modal" dismissLabel="Cancel" query={query}>
      {(data) => <BoardForm title={title} {...data} />}
    </QueryScreen>
  );
}

async function readBoardEditorData(
  database: Database,
  boardId: string | undefined,
): Promise<BoardEditorData | null> {
  if (boardId === undefined) return { board: null, dots: [], sessionCount: 0 };
  const board = await readBoard(database, boardId);
  if (!board) return null;
  return {
    board,
    dots: createPointDots(await readActivePoints(database, boardId)),
    sessionCount: await countSessions(database, boardId),
  };
}

/** Returns 0, which is below the minimum and so gets the range message, for any non-number. */
function parseLength(text: string, decimalSeparator: DecimalSeparator): number {
  const parsed = parseQuantity(text, 'mm', decimalSeparator);
  return parsed.kind === 'value' ? parsed.value : 0;
}

function BoardForm(props: BoardEditorData & { title: string }): ReactElement {
  const { title, board, dots, sessionCount } = props;
  const styles = useStyles();
  const context = useCommandContext();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const runWithPro = useRunWithPro();
  const { runAction } = useAction();
  const { isLow } = useLayout();
  const savedOutline = board ?? DEFAULT_OUTLINE;
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    defaultValues: {
      name: board?.name ?? '',
      revisionLabel: board?.revisionLabel ?? '',
      notes: board?.notes ?? '',
      outlineWidth: String(savedOutline.outlineWidth),
      outlineHeight: String(savedOutline.outlineHeight),
    },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const [outlineWidth = 0, outlineHeight = 0] = useWatch({
    control,
    name: ['outlineWidth', 'outlineHeight'],
  }).map((text) => parseLength(text, context.services.decimalSeparator));
  const outline = { outlineWidth, outlineHeight };
  const isDrawable = [outlineWidth, outlineHeight].every(
    (length) => length >= MIN_OUTLINE_MM && length <= MAX_OUTLINE_MM,
  );
  const isResized =
    outlineWidth !== savedOutline.outlineWidth || outlineHeight !== savedOutline.outlineHeight;

  const submitForm = handleSubmit(async (values) => {
    const fields = { ...values, ...outline };
    const result = await runWithPro(() =>
      board ? updateBoard(context, board.id, fields) : createBoard(context, fields),
    );
    if (result.kind === 'invalid') {
      for (const { field, message } of result.errors) setError(field, { message });
    }
    if (result.kind !== 'ok') return;
    allowLeaving();
    goBack();
  });

  function saveBoard(): void {
    runAction('The board couldn’t be saved', submitForm);
  }

  function applyPreset(preset: Outline): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('outlineWidth', String(preset.outlineWidth), options);
    setValue('outlineHeight', String(preset.outlineHeight), options);
  }

  return (
    <Screen
      title={title}
      frame="modal"
      dismissLabel="Cancel"
      onBack={goBack}
      actions={<Button variant="text" label="Save" onPress={saveBoard} />}
    >
      <FormScrollView>
        {!isLow && (
          <View style={styles.preview}>
            <BoardMap
              outline={isDrawable ? outline : savedOutline}
              dots={dots}
              side={getDefaultSide(dots)}
              hasRulers
              style={styles.map}
            />
          </View>
        )}
        <View style={styles.fields}>
          <FormField control={control} name="name" label="Name" autoCapitalize="words" />
          <View style={styles.row}>
            <FormField
              control={control}
              name="revisionLabel"
              label="Revision label"
              kind="code"
              style={styles.revision}
            />
            <FormField
              control={control}
              name="outlineWidth"
              label="Width, mm"
              kind="number"
              style={styles.length}
            />
            <FormField
              control={control}
              name="outlineHeight"
              label="Height, mm"
              kind="number"
              style={styles.length}
            />
          </View>
          {isResized && dots.length > 0 && (
            <Text variant="detail" color="textTertiary">
              The test points stretch with the outline. Existing sessions keep the old one.
              {typeof board?.cadOriginX === 'number' &&
                ' A later CAD import will no longer line up with them.'}
            </Text>
          )}
          <OutlinePresets outline={outline} onSelect={applyPreset} />
          <FormField control={control} name="notes" label="Notes" kind="multiline" />
          {board && (
            <DeleteBoardRow
              board={board}
              pointCount={dots.length}
              sessionCount={sessionCount}
              onDeleted={() => {
                allowLeaving();
                navigation.popToTop();
              }}
            />
          )}
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    padding: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  map: { height: 180 },
  fields: { gap: 16, padding: 16 },
  row: { flexDirection: 'row', gap: 12 },
  revision: { flex: 1.4 },
  length: { flex: 1 },
}));
