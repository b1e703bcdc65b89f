import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ResultBar } from '../../components/ResultBar';
import { ResultCountList } from '../../components/ResultCountList';
import { Text } from '../../components/Text';
import { getTotalCount } from '../../domain/measured-points';
import type { CaptureEditor } from './capture-editor';
import { useCaptureLayout } from './use-capture-layout';

/** A low window shows only the bar: the filters under it repeat the counts. */
export function CaptureProgress({ editor }: { editor: CaptureEditor }): ReactElement {
  const { isWide, isDense } = useCaptureLayout();
  const counts = useStore(editor.store, (state) => state.counts);
  const totalCount = getTotalCount(counts);
  const measuredCount = totalCount - counts.missing;
  const description = `${measuredCount} of ${totalCount} measured`;
  return (
    <View style={[styles.progress, isWide && styles.wide, isDense && styles.dense]}>
      {!isDense && (
        <View style={styles.counts}>
          <ResultCountList counts={counts} />
          <Text
            aria-label={description}
            variant={isWide ? 'detail' : 'signal'}
            color="textSecondary"
          >
            {isWide ? description : `${measuredCount}/${totalCount}`}
          </Text>
        </View>
      )}
      <ResultBar counts={counts} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 2 },
  wide: { paddingHorizontal: 20, paddingTop: 14 },
  dense: { paddingTop: 6, paddingBottom: 0 },
  counts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
});
