import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/use-theme';

export const BASELINE_MARK_SIZE = 7;

/** The hollow diamond that always means "baseline". */
export function BaselineMark({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[useStyles().mark, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: BASELINE_MARK_SIZE,
    height: BASELINE_MARK_SIZE,
    borderWidth: 1,
    borderColor: colors.textTertiary,
    transform: [{ rotate: '45deg' }],
  },
}));
