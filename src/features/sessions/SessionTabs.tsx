import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { ArchiveIcon, CheckIcon, PencilIcon, ShieldCheckIcon } from '../../components/icons';
import type { SessionListItem } from '../../domain/session-summary';
import type { SessionState } from '../../domain/types';
import { useLayout } from '../../theme/use-layout';
import { SessionTableHeader } from './SessionRow';
import { STATE_LABELS } from './SessionTags';
import { SwipeableSessionRow } from './SwipeableSessionRow';
import { useSessionActions } from './use-session-actions';

const STATES: SessionState[] = ['draft', 'completed', 'adopted', 'archived'];

const EMPTY_STATES: Record<SessionState, { icon: LucideIcon; title: string; message: string }> = {
  draft: {
    icon: PencilIcon,
    title: 'No drafts',
    message: 'Start a session to enter readings. It stays here until you mark it complete.',
  },
  completed: {
    icon: CheckIcon,
    title: 'Nothing completed',
    message: 'Mark a draft complete when you have finished measuring.',
  },
  adopted: {
    icon: ShieldCheckIcon,
    title: 'Nothing adopted',
    message: 'Open a completed session and adopt it to seal it as the baseline.',
  },
  archived: {
    icon: ArchiveIcon,
    title: 'Nothing archived',
    message: 'Swipe left on a session to archive it. You can unarchive it later.',
  },
};

/** Until the user picks a tab, the first one that holds a session is shown. */
export function SessionTabs({ sessions }: { sessions: SessionListItem[] }): ReactElement {
  const { size, isLow, hasLargeText } = useLayout();
  const layout = size === 'compact' || isLow || hasLargeText ? 'compact' : 'wide';
  const actions = useSessionActions();
  const [pickedState, setPickedState] = useState<SessionState | null>(null);
  const segments = STATES.map((state) => ({
    value: state,
    label: STATE_LABELS[state],
    count: sessions.filter((session) => session.state === state).length,
  }));
  const shownState = pickedState ?? segments.find(({ count }) => count > 0)?.value ?? 'draft';
  const shownSessions = sessions.filter(({ state }) => state === shownState);
  return (
    <View style={styles.tabs}>
      <FilterTabs segments={segments} value={shownState} onChange={setPickedState} />
      {shownSessions.length === 0 ? (
        <EmptyState {...EMPTY_STATES[shownState]} />
      ) : (
        <FlashList
          key={shownState}
          data={shownSessions}
          keyExtractor={({ id }) => id}
          // A new session is inserted at the top, and should be visible there.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={layout === 'wide' ? SessionTableHeader : null}
          // The key stops a recycled row from inheriting another row's open swipe actions.
          renderItem={({ item }) => (
            <SwipeableSessionRow key={item.id} session={item} layout={layout} actions={actions} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
