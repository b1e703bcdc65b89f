import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { Icon } from '../Icon';
import { Minimize2Icon } from '../icons';
import { Touchable } from '../Touchable';

/** Sits in the bottom-right corner of a zoomed map. */
export function FitButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label="Show the whole board" onPress={onPress} style={styles.target}>
      <View style={styles.face}>
        <Icon icon={Minimize2Icon} size={17} color="text" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    right: 10,
    bottom: 8,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 4,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceElevated,
  },
}));
