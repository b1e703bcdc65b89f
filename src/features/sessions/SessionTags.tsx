import type { ReactElement } from 'react';
import { DiamondIcon, LockIcon } from '../../components/icons';
import { Tag } from '../../components/Tag';
import { isSealed } from '../../domain/checksum';
import type { SessionHeader, SessionState } from '../../domain/types';

export const STATE_LABELS: Record<SessionState, string> = {
  draft: 'Draft',
  completed: 'Completed',
  adopted: 'Adopted',
  archived: 'Archived',
};

export function StateTag({ session }: { session: SessionHeader }): ReactElement {
  return (
    <Tag label={STATE_LABELS[session.state]} icon={isSealed(session) ? LockIcon : undefined} />
  );
}

export function BaselineTag(): ReactElement {
  return <Tag label="Baseline" icon={DiamondIcon} tone="accent" />;
}
