import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StatusMark } from '../domain/status-labels';
import type { ColorName } from '../theme/colors';
import { useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { StatusIcon } from './StatusIcon';
import { Text } from './Text';

export interface CountTile {
  label: string;
  count: number;
  mark?: StatusMark;
  /** Colour of a count above zero. */
  color?: ColorName;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }): ReactElement {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayout();
  const columnCount = hasLargeText || (isNarrow && tiles.length > 3) ? 2 : tiles.length;
  // Four tiles in a row are sized by their labels, because the longest needs over a quarter.
  const flexBasis = columnCount > 3 ? 'auto' : (`${Math.floor(100 / columnCount)}%` as const);
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, count, mark, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[styles.tile, { flexBasis }, index % columnCount > 0 && styles.separatedTile]}
        >
          <Text variant="count" color={count === 0 ? 'textTertiary' : color}>
            {count}
          </Text>
          <View style={styles.caption}>
            {mark && <StatusIcon status={mark} size={14} />}
            <Text variant="detail" color="textSecondary">
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tile: { flexGrow: 1, gap: 2, paddingVertical: 12 },
  separatedTile: { paddingLeft: 12, borderLeftWidth: 1, borderColor: colors.divider },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
}));
