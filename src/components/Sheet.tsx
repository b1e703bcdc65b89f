import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_WIDTH } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Text } from './Text';
import { useHardwareBack } from './use-hardware-back';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

export const SHEET_TIMING = { duration: 240 };

/** A modal bottom sheet as tall as its content. Render it after `Screen` while it is open. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs(SHEET_TIMING);
  useHardwareBack(onClose);
  return (
    <View
      accessibilityViewIsModal
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // An accessible container would hide the controls inside it from VoiceOver.
        accessible={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + 16}
        animationConfigs={animationConfigs}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        style={{ marginHorizontal: Math.max(0, (width - PANEL_WIDTH) / 2) }}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="detail" color="textTertiary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton label="Close" icon={XIcon} color="textSecondary" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  background: { borderRadius: 16, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.track },
  content: { gap: 12, paddingHorizontal: 16 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  titles: { flex: 1 },
}));
