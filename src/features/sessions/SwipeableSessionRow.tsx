import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { ArchiveIcon, ArchiveRestoreIcon, TrashIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SessionListItem } from '../../domain/session-summary';
import type { SessionState } from '../../domain/types';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/use-theme';
import { CompactSessionRow, describeSession, WideSessionRow } from './SessionRow';
import { useOpenSession } from './use-open-session';
import type { SessionActions } from './use-session-actions';

interface SwipeableSessionRowProps {
  session: SessionListItem;
  layout: 'compact' | 'wide';
  actions: SessionActions;
}

interface RowAction {
  name: 'toggleArchived' | 'confirmDeletion';
  label: string;
  icon: LucideIcon;
  fill: ColorName;
}

const DELETE: RowAction = {
  name: 'confirmDeletion',
  label: 'Delete',
  icon: TrashIcon,
  fill: 'fail',
};
const ARCHIVE: RowAction = {
  name: 'toggleArchived',
  label: 'Archive',
  icon: ArchiveIcon,
  fill: 'textSecondary',
};

const ROW_ACTIONS: Record<SessionState, RowAction[]> = {
  draft: [DELETE],
  completed: [ARCHIVE, DELETE],
  adopted: [ARCHIVE, DELETE],
  archived: [{ ...ARCHIVE, label: 'Unarchive', icon: ArchiveRestoreIcon }, DELETE],
};

export function SwipeableSessionRow({
  session,
  layout,
  actions,
}: SwipeableSessionRowProps): ReactElement {
  const colors = useColors();
  const openSession = useOpenSession();
  const Row = layout === 'compact' ? CompactSessionRow : WideSessionRow;
  // A swipe also ends in the row's onPress, which must not open the session.
  const isSwiped = useRef(false);
  const rowActions = ROW_ACTIONS[session.state];

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      // Screen readers use the row's accessibility actions instead.
      <View aria-hidden style={styles.actions}>
        {rowActions.map(({ name, label, icon, fill }) => (
          <Touchable
            key={name}
            label={label}
            onPress={() => {
              swipeable.close();
              actions[name](session);
            }}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon icon={icon} color="surface" size={20} />
            <Text variant="caption" font="semiBold" color="surface">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <Touchable
        label={describeSession(session)}
        onPress={() => {
          if (!isSwiped.current) openSession(session);
        }}
        accessibilityActions={rowActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = rowActions.find(({ name }) => name === nativeEvent.actionName);
          if (action) actions[action.name](session);
        }}
      >
        <Row session={session} />
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { minWidth: 76, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 8 },
});
