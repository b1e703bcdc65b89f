import type { ReactElement } from 'react';
import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  ArrowLeftRightIcon,
  CopyPlusIcon,
  DatabaseBackupIcon,
  ListIcon,
  PencilIcon,
  RotateCcwIcon,
  TrashIcon,
} from '../../components/icons';
import { ListRow, ListRowGroup } from '../../components/ListRow';
import { isFinished, isAwaitingAdoption } from '../../domain/session-states';
import { formatCount } from '../../domain/text';
import type { SessionView } from '../../storage/session-view';
import { useLayout } from '../../theme/use-layout';
import { ProTag } from '../pro/ProTag';
import { useAppNavigation, useGoBack } from '../shell/routes';
import { describeReferences } from '../shell/session-messages';
import { useSessionActions } from './use-session-actions';

interface SessionActionListProps {
  view: SessionView;
  referenceCount: number;
}

export function SessionActionList({ view, referenceCount }: SessionActionListProps): ReactElement {
  const { session, integrity } = view.content;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const actions = useSessionActions();
  const hasReadingsPane = useLayout().size === 'expanded';
  const params = { sessionId: session.id };
  const isArchived = session.state === 'archived';
  const regressionCount =
    view.comparison?.points.filter(({ category }) => category === 'regression').length ?? 0;
  return (
    <ListRowGroup>
      {!hasReadingsPane && (
        <ListRow
          icon={ListIcon}
          label="Readings"
          detail={String(view.measuredPoints.length)}
          variant="link"
          onPress={() => {
            navigation.navigate('SessionReadings', params);
          }}
        />
      )}
      {view.baseline.kind !== 'self' && view.baseline.kind !== 'none' && (
        <ListRow
          icon={ArrowLeftRightIcon}
          label="Compare with baseline"
          detail={view.comparison ? formatCount(regressionCount, 'regression') : 'Unavailable'}
          detailColor={regressionCount > 0 ? 'fail' : 'textTertiary'}
          variant="link"
          onPress={() => {
            navigation.navigate('Compare', params);
          }}
        />
      )}
      {integrity === 'verified' && (
        <ListRow
          icon={CopyPlusIcon}
          label="Clone to new draft"
          accessory={<ProTag />}
          variant="link"
          onPress={() => {
            actions.cloneToDraft(session);
          }}
        />
      )}
      {integrity === 'failed' && (
        <ListRow
          icon={DatabaseBackupIcon}
          label="Backup & Restore"
          variant="link"
          onPress={() => {
            navigation.navigate('Backup');
          }}
        />
      )}
      {integrity === 'unsealed' && (
        <ListRow
          icon={PencilIcon}
          label="Edit details"
          variant="link"
          onPress={() => {
            navigation.navigate('SessionDetailsEditor', params);
          }}
        />
      )}
      {integrity === 'unsealed' && isAwaitingAdoption(session) && (
        <ListRow
          icon={RotateCcwIcon}
          label="Reopen"
          onPress={() => {
            actions.reopenDraft(session);
          }}
        />
      )}
      {(isArchived || isFinished(session)) && (
        <ListRow
          icon={isArchived ? ArchiveRestoreIcon : ArchiveIcon}
          label={isArchived ? 'Unarchive' : 'Archive'}
          onPress={() => {
            actions.toggleArchived(session);
          }}
        />
      )}
      <ListRow
        icon={TrashIcon}
        label="Delete"
        variant={referenceCount > 0 ? 'unavailable' : 'destructive'}
        detail={referenceCount > 0 ? describeReferences(referenceCount) : undefined}
        onPress={() => {
          actions.confirmDeletion(session, goBack);
        }}
      />
    </ListRowGroup>
  );
}
