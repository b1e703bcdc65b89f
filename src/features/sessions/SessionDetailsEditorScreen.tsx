import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { updateSessionDetails } from '../../commands/sessions';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import { createResultDots } from '../../components/board-map/map-dots';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/date-format';
import { listMeasuredPoints } from '../../domain/measured-points';
import { formatCount } from '../../domain/text';
import type { SessionContent, SessionDetails } from '../../domain/types';
import { readSessionContent } from '../../storage/session-content';
import { createThemedStyles } from '../../theme/use-theme';
import { useCommandContext } from '../shell/app-context';
import { QueryScreen } from '../shell/QueryScreen';
import { useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { useQuery } from '../shell/use-query';

const SCREEN_PROPS = { title: 'Details', frame: 'modal', dismissLabel: 'Cancel' } as const;

export function SessionDetailsEditorScreen({
  route,
}: RouteProps<'SessionDetailsEditor'>): ReactElement {
  const { sessionId } = route.params;
  const query = useQuery(
    useCallback((database) => readSessionContent(database, sessionId), [sessionId]),
  );
  return (
    <QueryScreen {...SCREEN_PROPS} query={query}>
      {(content) => <SessionDetailsForm content={content} />}
    </QueryScreen>
  );
}

function SessionDetailsForm({ content }: { content: SessionContent }): ReactElement {
  const styles = useStyles();
  const context = useCommandContext();
  const goBack = useGoBack();
  const { runAction } = useAction();
  const { session } = content;
  const { title, serialNumber, operator, instrument, notes } = session;
  const { control, handleSubmit, setError, formState } = useForm<SessionDetails>({
    defaultValues: { title, serialNumber, operator, instrument, notes },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (details) => {
    const result = await updateSessionDetails(context, session.id, details);
    if (result.kind === 'invalid') {
      for (const { field, message } of result.errors) setError(field, { message });
      return;
    }
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      {...SCREEN_PROPS}
      onBack={goBack}
      actions={
        <Button
          variant="text"
          label="Done"
          onPress={() => {
            runAction('The details couldn’t be saved', submitForm);
          }}
        />
      }
    >
      <FormScrollView>
        <View style={styles.board}>
          <BoardThumbnail
            outline={session.boardSnapshot}
            dots={createResultDots(listMeasuredPoints(content))}
            width={96}
            height={60}
          />
          <View style={styles.fill}>
            <Text font="semiBold" numberOfLines={2}>
              {session.boardSnapshot.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {formatCount(session.pointSnapshot.length, 'point')} · started{' '}
              {formatDate(session.startedAt)}
            </Text>
          </View>
        </View>
        <View style={styles.fields}>
          <FormField control={control} name="title" label="Title" selectTextOnFocus />
          <Text variant="label" color="textTertiary" style={styles.optional}>
            Optional
          </Text>
          <View style={styles.row}>
            <FormField
              control={control}
              name="serialNumber"
              label="Serial number"
              kind="code"
              style={styles.serialNumber}
            />
            <FormField control={control} name="operator" label="Operator" style={styles.fill} />
          </View>
          <FormField control={control} name="instrument" label="Instrument" />
          <FormField
            control={control}
            name="notes"
            label="Notes"
            kind="multiline"
            placeholder="Setup, supply, temperature"
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  board: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  fields: { gap: 16, padding: 16 },
  optional: { marginTop: 8, marginBottom: -6 },
  row: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
  serialNumber: { flex: 1.5 },
}));
