import type { ReactElement } from 'react';
import {
  ArrowLeftRightIcon,
  CrosshairIcon,
  MapIcon,
  PencilIcon,
  RefreshCwIcon,
  ShareIcon,
  TrashIcon,
} from '../../components/icons';
import { ListRow, ListRowGroup } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { CaptureActions } from './use-capture-actions';
import type { CaptureData } from './use-capture-data';

interface CaptureMenuProps {
  data: CaptureData;
  actions: CaptureActions;
  onClose: () => void;
}

export function CaptureMenu({ data, actions, onClose }: CaptureMenuProps): ReactElement {
  const { title, boardSnapshot } = data.content.session;

  function createMenuHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title={title} subtitle={boardSnapshot.name} onClose={onClose}>
      <ListRowGroup>
        <ListRow
          variant="link"
          icon={PencilIcon}
          label="Details"
          onPress={createMenuHandler(actions.openDetails)}
        />
        <ListRow
          variant="link"
          icon={ArrowLeftRightIcon}
          label="Compare"
          onPress={createMenuHandler(actions.openCompare)}
        />
        <ListRow
          variant="link"
          icon={MapIcon}
          label="Map"
          onPress={createMenuHandler(actions.openMap)}
        />
        <ListRow
          variant="link"
          icon={CrosshairIcon}
          label="Edit the board’s points"
          onPress={createMenuHandler(actions.openPointEditor)}
        />
        {data.isSnapshotOutdated && (
          <ListRow
            icon={RefreshCwIcon}
            label="Update points"
            onPress={createMenuHandler(actions.updatePoints)}
          />
        )}
        <ListRow icon={ShareIcon} label="Export" onPress={createMenuHandler(actions.openExport)} />
        <ListRow
          variant="destructive"
          icon={TrashIcon}
          label="Delete draft"
          onPress={createMenuHandler(actions.deleteDraft)}
        />
      </ListRowGroup>
    </Sheet>
  );
}
