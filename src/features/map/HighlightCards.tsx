import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusIcon } from '../../components/StatusIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPointName, getStatus } from '../../domain/measured-points';
import { STATUS_LABELS } from '../../domain/status-labels';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import type { MapOverlay } from './map-overlay';

interface HighlightCardsProps {
  overlay: MapOverlay;
  isWide: boolean;
  selectedId: string | null;
  onSelect: (pointId: string) => void;
}

export function HighlightCards(props: HighlightCardsProps): ReactElement | null {
  const { overlay, isWide, selectedId, onSelect } = props;
  const styles = useStyles();
  const regularColumnCount = isWide ? 4 : 2;
  const { hasLargeText } = useLayout();
  const columnCount = hasLargeText ? regularColumnCount / 2 : regularColumnCount;
  if (overlay.highlights.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textTertiary">
        {overlay.highlightsTitle}
      </Text>
      <View style={styles.grid}>
        {overlay.highlights.map(({ measured, valueText, rankText }) => {
          const { point } = measured;
          const status = getStatus(measured);
          const isSelected = point.id === selectedId;
          const labelParts = [formatPointName(point), STATUS_LABELS[status], valueText, rankText];
          return (
            <View key={point.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                label={`Show ${labelParts.filter(Boolean).join(', ')}`}
                aria-selected={isSelected}
                onPress={() => {
                  onSelect(point.id);
                }}
                style={[styles.card, isSelected && styles.selected]}
              >
                <StatusIcon status={status} />
                <View style={styles.texts}>
                  <Text variant="signal" color="textSecondary" numberOfLines={1}>
                    <Text variant="signal" font="monoSemiBold">
                      {point.refDes}
                    </Text>{' '}
                    {point.signalName}
                  </Text>
                  <View style={styles.values}>
                    <Text variant="signalSmall" color="textSecondary">
                      {valueText}
                    </Text>
                    <Text variant="signalSmall" font="monoMedium" color="accent">
                      {rankText}
                    </Text>
                  </View>
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  card: {
    flexGrow: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  texts: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
}));
