import type { ReactElement } from 'react';
import { LockIcon } from '../../components/icons';
import { Tag } from '../../components/Tag';
import { useHasPro } from './use-pro';

/** Marks an action that needs Pro, for a user who lacks it. */
export function ProTag(): ReactElement | null {
  return useHasPro() ? null : <Tag label="Pro" icon={LockIcon} tone="accent" />;
}
