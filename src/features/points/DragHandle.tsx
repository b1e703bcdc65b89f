import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/Icon';
import { GripVerticalIcon } from '../../components/icons';
import { useRowStyles } from './row-metrics';

/** Hidden from screen readers, which reorder with the row's accessibility actions. */
export function DragHandle(): ReactElement {
  const styles = useRowStyles();
  const startDrag = useReorderableDrag();
  // This gesture never activates. It marks the row, and the list's pan gesture moves it.
  const gesture = useMemo(
    () => Gesture.Manual().runOnJS(true).onTouchesDown(startDrag),
    [startDrag],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={styles.leading}>
        <Icon icon={GripVerticalIcon} color="textTertiary" size={16} />
      </View>
    </GestureDetector>
  );
}
