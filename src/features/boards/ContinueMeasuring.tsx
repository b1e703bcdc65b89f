import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoardMap } from '../../components/board-map/BoardMap';
import { getDefaultSide } from '../../components/board-map/map-dots';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon, PlayIcon } from '../../components/icons';
import { ResultBar } from '../../components/ResultBar';
import { ResultCountList } from '../../components/ResultCountList';
import { SidePane } from '../../components/SidePane';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDate, formatTime } from '../../domain/date-format';
import { getTotalCount } from '../../domain/measured-points';
import { describeCounts } from '../../domain/status-labels';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { useOpenSession } from '../sessions/use-open-session';
import { useCommandContext } from '../shell/app-context';
import { useBoardPreview } from '../shell/use-board-preview';
import type { Draft } from './board-list';

/** The latest draft, above the boards in a one-column layout. */
export function ContinueBand({ draft: { session, board } }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const openSession = useOpenSession();
  const { counts } = session.summary;
  const totalCount = getTotalCount(counts);
  const { gutter, hasLargeText } = useLayout();
  return (
    <View style={[styles.band, { paddingHorizontal: gutter }]}>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <View style={!hasLargeText && styles.texts}>
          <Text variant="label" color="textTertiary">
            Continue measuring
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {session.title}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {board.name} · {totalCount - counts.missing} of {totalCount} measured
          </Text>
        </View>
        <Button
          label="Resume"
          onPress={() => {
            openSession(session);
          }}
        />
      </View>
      <ResultBar counts={counts} />
    </View>
  );
}

interface ContinuePaneProps {
  draft: Draft;
  otherDrafts: Draft[];
}

/** The latest drafts, beside the boards in a two-pane layout. */
export function ContinuePane({ draft, otherDrafts }: ContinuePaneProps): ReactElement {
  const styles = useStyles();
  const { services } = useCommandContext();
  const openSession = useOpenSession();
  const { session, board } = draft;
  const { id: sessionId, boardId, serialNumber, summary } = session;
  const preview = useBoardPreview(boardId, sessionId);
  const dots = preview?.dots ?? [];
  const nextPoint = dots.find(({ status }) => status === 'missing')?.point;
  const editedDate = formatRelativeDate(summary.editedAt, services.getCurrentTime());
  const editedText = `edited ${editedDate}, ${formatTime(summary.editedAt)}`;
  return (
    <SidePane edge="right" width={420}>
      <View style={styles.heading}>
        <Text variant="label" color="textTertiary">
          Continue measuring
        </Text>
        <Text variant="display" numberOfLines={2}>
          {session.title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {[board.name, serialNumber, editedText].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <BoardMap
        outline={preview?.session?.boardSnapshot ?? board}
        dots={dots}
        side={nextPoint?.side ?? getDefaultSide(dots)}
        selectedId={nextPoint?.id}
        style={styles.map}
      />
      <ResultBar counts={summary.counts} />
      <ResultCountList counts={summary.counts} />
      <Button
        label={nextPoint ? `Resume at ${nextPoint.refDes}` : 'Resume'}
        icon={PlayIcon}
        onPress={() => {
          openSession(session);
        }}
      />
      {otherDrafts.length > 0 && (
        <View>
          <Text variant="label" color="textTertiary" style={styles.draftsLabel}>
            Other drafts
          </Text>
          {otherDrafts.map((other) => (
            <DraftRow key={other.session.id} draft={other} />
          ))}
        </View>
      )}
    </SidePane>
  );
}

function DraftRow({ draft: { session, board } }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const openSession = useOpenSession();
  return (
    <Touchable
      label={`Resume ${session.title}, ${board.name}, ${describeCounts(session.summary.counts)}`}
      onPress={() => {
        openSession(session);
      }}
      style={[styles.row, styles.draftRow]}
    >
      <View style={styles.texts}>
        <Text font="medium" numberOfLines={1}>
          {session.title}
        </Text>
        <Text variant="detail" color="textTertiary" numberOfLines={1}>
          {board.name}
        </Text>
      </View>
      <ResultCountList counts={session.summary.counts} variant="numeric" />
      <Icon icon={ChevronRightIcon} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: {
    gap: 12,
    paddingVertical: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stack: { gap: 12 },
  texts: { flex: 1, gap: 2 },
  heading: { gap: 4 },
  map: { height: 224 },
  draftsLabel: { paddingTop: 16, paddingBottom: 8 },
  draftRow: { paddingVertical: 12, borderTopWidth: 1, borderColor: colors.divider },
}));
