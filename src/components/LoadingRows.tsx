import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme';

/** A faster load shows nothing, so that the placeholder does not flash. */
const DISPLAY_DELAY_MS = 200;
const ROW_KEYS = [0, 1, 2, 3, 4];

export function LoadingRows(): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsVisible(true);
    }, DISPLAY_DELAY_MS);
    return () => {
      clearTimeout(timer);
    };
  }, []);
  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {ROW_KEYS.map((key) => (
        <View key={key} style={styles.row}>
          <View style={[styles.block, styles.title]} />
          <View style={styles.block} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 8, padding: 16, borderBottomWidth: 1, borderColor: colors.divider },
  block: { width: '65%', height: 12, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  title: { width: '40%', height: 16 },
}));
