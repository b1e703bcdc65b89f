import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SHEET_TIMING } from '../../components/Sheet';
import { useHardwareBack } from '../../components/use-hardware-back';
import { createThemedStyles } from '../../theme/use-theme';
import { PointDetails } from './PointDetails';
import type { PointDetailsProps } from './PointDetails';

interface PointSheetProps extends PointDetailsProps {
  /** The height at which the bottom sheet leaves the map in view. */
  restingHeight: number;
}

/** Shows the name, the reading and the verdict. */
const MIN_RESTING_HEIGHT = 160;

/** Has no scrim, so the map stays usable. Docked, it covers its parent; otherwise it slides up. */
export function PointSheet({ restingHeight, ...details }: PointSheetProps): ReactElement {
  const { isDocked, onClose } = details;
  const styles = useStyles();
  const animationConfigs = useBottomSheetTimingConfigs(SHEET_TIMING);
  const snapPoints = useMemo(
    () => [Math.max(restingHeight, MIN_RESTING_HEIGHT), '100%'],
    [restingHeight],
  );
  useHardwareBack(onClose);
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {isDocked ? (
        <ScrollView style={styles.docked}>
          <PointDetails {...details} />
        </ScrollView>
      ) : (
        <BottomSheet
          // An accessible container would hide the controls inside it from VoiceOver.
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={false}
          snapPoints={snapPoints}
          onClose={onClose}
          animationConfigs={animationConfigs}
          backgroundStyle={styles.background}
          handleStyle={styles.handle}
          handleIndicatorStyle={styles.handleIndicator}
        >
          <BottomSheetScrollView>
            <PointDetails {...details} />
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { pointerEvents: 'box-none' },
  docked: { backgroundColor: colors.surface },
  background: {
    marginHorizontal: -1,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  handle: { paddingTop: 8, paddingBottom: 0 },
  handleIndicator: { width: 36, backgroundColor: colors.track },
}));
