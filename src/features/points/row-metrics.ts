import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../components/Text';
import { TEXT_STYLES } from '../../theme/typography';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import type { RowLayout } from './PointCells';

export interface RowMetrics {
  layout: RowLayout;
  /** All rows have one height, so the list can scroll to any of 500 without measuring them. */
  height: number;
}

const MIN_WIDTHS = { table: 480, line: 300 };
const ROW_PADDING = 12;

export function useRowMetrics(listWidth: number): RowMetrics {
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  return useMemo(() => {
    const layout = selectRowLayout(listWidth / Math.max(1, fontScale));
    const lineHeight = (TEXT_STYLES.value.lineHeight ?? 0) * fontScale;
    const textHeight = Math.ceil(lineHeight * (layout === 'stacked' ? 2 : 1));
    // The extra point is the divider.
    return { layout, height: Math.max(MIN_TARGET_SIZE, textHeight + ROW_PADDING) + 1 };
  }, [listWidth, fontScale]);
}

function selectRowLayout(scaledWidth: number): RowLayout {
  if (scaledWidth >= MIN_WIDTHS.table) return 'table';
  return scaledWidth >= MIN_WIDTHS.line ? 'line' : 'stacked';
}

export const useRowStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.accentContainer },
  marker: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.accent },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leading: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  trailing: { minWidth: 40, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 16 },
}));
