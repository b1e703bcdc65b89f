import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardMap } from '../../components/board-map/BoardMap';
import { getDefaultSide } from '../../components/board-map/map-dots';
import { SideSelector } from '../../components/board-map/SideSelector';
import { Button } from '../../components/Button';
import { CopyPlusIcon, CrosshairIcon, LockIcon } from '../../components/icons';
import { ListRow, ListRowGroup } from '../../components/ListRow';
import { SidePane } from '../../components/SidePane';
import { Text } from '../../components/Text';
import { formatOutline } from '../../domain/board-format';
import { formatRelativeDate } from '../../domain/date-format';
import type { Side } from '../../domain/types';
import { useHasPro } from '../pro/use-pro';
import { useCommandContext } from '../shell/app-context';
import { useAppNavigation } from '../shell/routes';
import { BaselineCard } from './BaselineCard';
import type { BoardSessions } from './board-sessions';
import { useSessionActions } from './use-session-actions';

/** The board overview beside the session tabs in a two-pane layout. */
export function BoardPane({ board, pointCount, baseline, preview }: BoardSessions): ReactElement {
  const { services } = useCommandContext();
  const navigation = useAppNavigation();
  const { cloneToDraft } = useSessionActions();
  const hasPro = useHasPro();
  const [chosenSide, setChosenSide] = useState<Side | null>(null);
  const side = chosenSide ?? getDefaultSide(preview.dots);
  const updatedDate = formatRelativeDate(board.updatedAt, services.getCurrentTime());
  return (
    <SidePane edge="left" width={440}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="display" numberOfLines={2}>
            {board.revisionLabel || board.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatOutline(board)} · updated {updatedDate}
          </Text>
        </View>
        <SideSelector
          points={preview.dots.map((dot) => dot.point)}
          side={side}
          onChange={setChosenSide}
        />
      </View>
      <View style={styles.group}>
        <BoardMap
          outline={preview.session?.boardSnapshot ?? board}
          dots={preview.dots}
          side={side}
          style={styles.map}
        />
        {preview.session && (
          <Text variant="caption" color="textTertiary">
            Latest completed: {preview.session.title}
          </Text>
        )}
      </View>
      {board.notes !== '' && (
        <Text variant="detail" color="textSecondary" numberOfLines={6}>
          {board.notes}
        </Text>
      )}
      <ListRowGroup>
        <ListRow
          icon={CrosshairIcon}
          label="Test points"
          detail={String(pointCount)}
          variant="link"
          onPress={() => {
            navigation.navigate('PointEditor', { boardId: board.id });
          }}
        />
      </ListRowGroup>
      <View style={styles.group}>
        <Text variant="label" color="textTertiary">
          Current baseline
        </Text>
        {baseline ? (
          <BaselineCard {...baseline} />
        ) : (
          <Text variant="detail" color="textSecondary">
            None yet. Complete a good run and adopt it, and later sessions are compared with it.
          </Text>
        )}
        {baseline?.isVerified && (
          <Button
            variant="secondary"
            label="Clone baseline to new draft"
            icon={hasPro ? CopyPlusIcon : LockIcon}
            onPress={() => {
              cloneToDraft(baseline.session);
            }}
          />
        )}
      </View>
    </SidePane>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  titles: { flexGrow: 1, flexBasis: 200, gap: 2 },
  group: { gap: 10 },
  map: { height: 236 },
});
