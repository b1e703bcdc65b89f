import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/use-theme';
import { StatusIcon } from './StatusIcon';
import type { StatusMark } from './StatusIcon';
import { Text } from './Text';

interface CountTile {
  label: string;
  count: number;
  mark?: StatusMark;
  /** Colour of a count above zero. */
  color?: ColorName;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, count, mark, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[styles.tile, index > 0 && styles.separatedTile]}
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
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tile: { flex: 1, gap: 2, paddingVertical: 12 },
  separatedTile: { paddingLeft: 12, borderLeftWidth: 1, borderColor: colors.divider },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
}));
