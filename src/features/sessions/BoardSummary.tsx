import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoardThumbnail } from '../../components/board-map/BoardThumbnail';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { PinnedTextScale, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatOutline } from '../../domain/board-format';
import { formatCount } from '../../domain/text';
import { MIN_TARGET_SIZE, useLayout } from '../../theme/use-layout';
import type { Layout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { useAppNavigation } from '../shell/routes';
import type { BoardSessions } from './board-sessions';
import { BaselineTag } from './SessionTags';
import { useOpenSession } from './use-open-session';

const COLUMN_WIDTH = 256;

/** The band above the session tabs in a one-column layout, or beside them in a low window. */
export function BoardSummary({
  board,
  pointCount,
  baseline,
  preview,
}: BoardSessions): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openSession = useOpenSession();
  const layout = useLayout();
  const { size, gutter, isLow, hasLargeText } = layout;
  const thumbnailWidth = getThumbnailWidth(layout);
  const bandSpacing = { paddingHorizontal: gutter, gap: gutter };
  return (
    <PinnedTextScale>
      <View style={isLow ? styles.column : [styles.band, bandSpacing]}>
        {!hasLargeText && (
          <BoardThumbnail
            outline={preview.session?.boardSnapshot ?? board}
            dots={preview.dots}
            width={thumbnailWidth}
            height={thumbnailWidth * 0.62}
          />
        )}
        <View style={styles.fill}>
          <Touchable
            label={`Test points, ${pointCount}`}
            onPress={() => {
              navigation.navigate('PointEditor', { boardId: board.id });
            }}
            style={styles.link}
          >
            <View style={styles.fill}>
              <Text font="semiBold">{formatCount(pointCount, 'test point')}</Text>
              <Text variant="signalSmall" color="textTertiary" numberOfLines={2}>
                {[board.revisionLabel, formatOutline(board)].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <Icon icon={ChevronRightIcon} color="textTertiary" />
          </Touchable>
          {baseline && (
            <Touchable
              label={`Current baseline, ${baseline.session.title}${baseline.isVerified ? '' : ', integrity failed'}`}
              onPress={() => {
                openSession(baseline.session);
              }}
              style={styles.link}
            >
              <BaselineTag />
              <Text
                variant="detail"
                color={baseline.isVerified ? 'textSecondary' : 'fail'}
                numberOfLines={2}
                style={styles.fill}
              >
                {baseline.isVerified ? baseline.session.title : 'Integrity failed'}
              </Text>
            </Touchable>
          )}
          {size === 'medium' && !isLow && board.notes !== '' && (
            <Text variant="detail" color="textSecondary" numberOfLines={3}>
              {board.notes}
            </Text>
          )}
        </View>
      </View>
    </PinnedTextScale>
  );
}

function getThumbnailWidth({ size, isLow, isNarrow }: Layout): number {
  if (isLow) return COLUMN_WIDTH - 32;
  if (size !== 'compact') return 260;
  return isNarrow ? 84 : 116;
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    width: COLUMN_WIDTH,
    gap: 8,
    padding: 16,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  link: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
