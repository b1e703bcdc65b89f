import type { ReactElement } from 'react';
import { deleteBoard, listProtectedSessions } from '../../commands/boards';
import type { ProtectedSession } from '../../commands/boards';
import { DialogSection } from '../../components/Dialog';
import { TrashIcon } from '../../components/icons';
import { ListRow, ListRowGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import type { Board } from '../../domain/types';
import { useCommandContext } from '../shell/app-context';
import { CANCEL_BUTTON, useShowDialog } from '../shell/DialogHost';
import { describeReferences } from '../shell/session-messages';
import { useAction } from '../shell/use-action';

interface DeleteBoardRowProps {
  board: Board;
  pointCount: number;
  sessionCount: number;
  onDeleted: () => void;
}

function describeContents(pointCount: number, sessionCount: number): string {
  const points = formatCount(pointCount, 'test point');
  if (sessionCount > 0) return `Its ${points} and ${formatCount(sessionCount, 'session')}`;
  return pointCount > 0 ? `The board and its ${points}` : 'The board';
}

export function DeleteBoardRow(props: DeleteBoardRowProps): ReactElement {
  const { board, pointCount, sessionCount, onDeleted } = props;
  const context = useCommandContext();
  const showDialog = useShowDialog();
  const { runAction } = useAction();

  async function confirmDeletion(): Promise<void> {
    const protectedSessions = await listProtectedSessions(context, board.id);
    if (protectedSessions.length > 0) return explainRefusal(protectedSessions);
    const choice = await showDialog({
      title: `Delete “${board.name}”?`,
      message: `${describeContents(pointCount, sessionCount)} will be erased from this device. This can’t be undone.`,
      buttons: [{ label: 'Delete board', choice: 'delete', variant: 'destructive' }, CANCEL_BUTTON],
    });
    if (choice !== 'delete') return;
    const result = await deleteBoard(context, board.id);
    if (result.kind === 'protected') return explainRefusal(result.sessions);
    onDeleted();
  }

  async function explainRefusal(sessions: ProtectedSession[]): Promise<void> {
    await showDialog({
      title: 'This board can’t be deleted',
      message:
        'It holds adopted records that later sessions were cloned from. Delete those later sessions first.',
      content: (
        <DialogSection>
          {sessions.map(({ title, referenceCount }, index) => (
            <Text key={index} variant="detail" color="textSecondary" style={{ paddingVertical: 4 }}>
              <Text font="semiBold">{title}</Text>
              {`\n${describeReferences(referenceCount)}`}
            </Text>
          ))}
        </DialogSection>
      ),
    });
  }

  return (
    <ListRowGroup>
      <ListRow
        icon={TrashIcon}
        label="Delete board"
        variant="destructive"
        onPress={() => {
          runAction('The board couldn’t be deleted', confirmDeletion);
        }}
      />
    </ListRowGroup>
  );
}
