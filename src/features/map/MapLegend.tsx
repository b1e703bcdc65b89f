import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HALO_LEVELS } from '../../components/board-map/map-markers';
import { ResultCountList } from '../../components/ResultCountList';
import { Text } from '../../components/Text';
import type { ResultCounts } from '../../domain/measured-points';
import { createThemedStyles } from '../../theme/use-theme';

interface MapLegendProps {
  counts: ResultCounts;
  hasHalos: boolean;
}

const DOT_SIZE = 11;

export function MapLegend({ counts, hasHalos }: MapLegendProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.group}>
        <Text variant="label" color="textTertiary">
          Result
        </Text>
        <View style={styles.items}>
          <ResultCountList counts={counts} />
        </View>
      </View>
      {hasHalos && (
        <View accessible style={styles.group}>
          <Text variant="label" color="textTertiary">
            Halo: shift, in multiples of the tolerance
          </Text>
          <View style={styles.items}>
            {HALO_LEVELS.map(({ maxShift, scale }, index) => (
              <View key={scale} style={styles.item}>
                <View style={[styles.halo, { width: DOT_SIZE * scale, height: DOT_SIZE * scale }]}>
                  <View style={styles.dot} />
                </View>
                <Text variant="signalSmall" color="textSecondary">
                  {Number.isFinite(maxShift)
                    ? `≤${maxShift}×`
                    : `>${HALO_LEVELS[index - 1]?.maxShift ?? 0}×`}
                </Text>
              </View>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 24,
    rowGap: 8,
  },
  group: { flexShrink: 1, gap: 2 },
  items: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 14,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2 * DOT_SIZE,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.textTertiary,
  },
}));
