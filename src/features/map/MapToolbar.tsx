import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SideSelector } from '../../components/board-map/SideSelector';
import { BaselineMark } from '../../components/readings/BaselineMark';
import { SegmentedControl } from '../../components/SegmentedControl';
import { PinnedTextScale, Text } from '../../components/Text';
import type { Side } from '../../domain/types';
import type { SessionView } from '../../storage/session-view';
import { describeUnavailableBaseline } from '../shell/session-messages';

export type MapMode = 'results' | 'difference';

interface MapToolbarProps {
  view: SessionView;
  isWide: boolean;
  mode: MapMode;
  onModeChange: (mode: MapMode) => void;
  side: Side;
  onSideChange: (side: Side) => void;
}

export function MapToolbar(props: MapToolbarProps): ReactElement {
  const { view, isWide, mode, onModeChange, side, onSideChange } = props;
  const { baseline, content } = view;
  return (
    <PinnedTextScale>
      <View style={styles.toolbar}>
        <View style={styles.controls}>
          <SegmentedControl
            segments={[
              { value: 'results', label: 'Results' },
              { value: 'difference', label: isWide ? 'Difference from baseline' : 'Difference' },
            ]}
            width="content"
            value={mode}
            onChange={onModeChange}
          />
          {isWide && baseline.kind === 'available' && (
            <View style={styles.baselineSlot}>
              <BaselineName title={baseline.content.session.title} />
            </View>
          )}
          <SideSelector
            points={content.session.pointSnapshot}
            side={side}
            onChange={onSideChange}
          />
        </View>
        {mode === 'difference' && baseline.kind !== 'available' && (
          <Text role="alert" aria-live="polite" variant="detail" color="textSecondary">
            No differences to show. {describeUnavailableBaseline(baseline)}
          </Text>
        )}
      </View>
    </PinnedTextScale>
  );
}

export function BaselineName({ title }: { title: string }): ReactElement {
  return (
    <View accessible aria-label={`Baseline: ${title}`} style={styles.baseline}>
      <BaselineMark />
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.baselineTitle}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 8 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  baselineSlot: { flex: 1, paddingHorizontal: 10 },
  baseline: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 2 },
  baselineTitle: { flex: 1 },
});
