import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { ResultCountList } from '../../components/ResultCountList';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDate } from '../../domain/date-format';
import { formatCount } from '../../domain/text';
import type { BoardOverview } from '../../storage/board-overviews';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { useCommandContext } from '../shell/app-context';
import { useBoardPreview } from '../shell/use-board-preview';
import { useAppNavigation } from '../shell/routes';

interface BoardRowProps {
  overview: BoardOverview;
}

export const BoardRow = memo(function BoardRow({ overview }: BoardRowProps): ReactElement {
  const styles = useStyles();
  const { services } = useCommandContext();
  const navigation = useAppNavigation();
  const { size, gutter, hasLargeText } = useLayout();
  const isCompact = size === 'compact' || hasLargeText;
  const hasThumbnail = size !== 'compact' || !hasLargeText;
  const { board, pointCount, sessionCount, latestSession } = overview;
  const counts = `${formatCount(pointCount, 'point')} · ${formatCount(sessionCount, 'session')}`;
  const updatedDate = formatRelativeDate(overview.updatedAt, services.getCurrentTime());
  return (
    <Touchable
      label={[board.name, board.revisionLabel, counts, `updated ${updatedDate}`]
        .filter(Boolean)
        .join(', ')}
      onPress={() => {
        navigation.navigate('SessionList', { boardId: board.id });
      }}
      style={[styles.row, { paddingLeft: gutter }]}
    >
      {/* The key stops a recycled row from showing the previous board's dots. */}
      {hasThumbnail && (
        <LatestThumbnail key={board.id} overview={overview} width={isCompact ? 96 : 132} />
      )}
      <View style={styles.texts}>
        <View style={styles.names}>
          <Text variant={isCompact ? 'body' : 'heading'} font="semiBold" numberOfLines={2}>
            {board.name}
          </Text>
          <Text variant="signal" color="textTertiary" numberOfLines={1}>
            {board.revisionLabel}
          </Text>
        </View>
        {isCompact ? (
          <>
            <Text variant="detail" color="textSecondary">
              {counts}
            </Text>
            <Text variant="detail" color="textTertiary">
              Updated {updatedDate}
            </Text>
          </>
        ) : (
          <View style={styles.latest}>
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {latestSession ? `Latest: ${latestSession.title}` : 'No sessions yet'}
            </Text>
            {latestSession && (
              <ResultCountList counts={latestSession.summary.counts} variant="numeric" />
            )}
          </View>
        )}
      </View>
      {!isCompact && (
        <>
          <Text variant="value" font="mono" style={styles.countColumn}>
            {pointCount}
          </Text>
          <Text variant="value" font="mono" style={styles.countColumn}>
            {sessionCount}
          </Text>
          <Text variant="detail" color="textSecondary" style={styles.dateColumn}>
            {updatedDate === 'today' ? 'Today' : updatedDate}
          </Text>
        </>
      )}
      <Icon icon={ChevronRightIcon} color="textTertiary" />
    </Touchable>
  );
});

export function BoardTableHeader({ boardCount }: { boardCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text variant="label" color="textTertiary" style={styles.texts}>
        {formatCount(boardCount, 'board')}
      </Text>
      <Text variant="label" color="textTertiary" style={styles.countColumn}>
        Points
      </Text>
      <Text variant="label" color="textTertiary" style={styles.countColumn}>
        Sessions
      </Text>
      <Text variant="label" color="textTertiary" style={styles.dateColumn}>
        Updated
      </Text>
    </View>
  );
}

/** Loads its own dots, so the list appears first and only rendered rows read their points. */
function LatestThumbnail({ overview, width }: BoardRowProps & { width: number }): ReactElement {
  const { board } = overview;
  const preview = useBoardPreview(board.id, overview.latestSession?.id);
  return (
    <BoardThumbnail
      outline={preview?.session?.boardSnapshot ?? board}
      dots={preview?.dots ?? []}
      width={width}
      height={width * 0.62}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 16,
    paddingRight: 14,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  // The right padding stands for the rows' chevron.
  header: { paddingVertical: 9, paddingLeft: 24, paddingRight: 48 },
  texts: { flex: 1, gap: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  latest: { gap: 8, marginTop: 2 },
  countColumn: { minWidth: 64, textAlign: 'right' },
  dateColumn: { minWidth: 88, textAlign: 'right' },
}));
