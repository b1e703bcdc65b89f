import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PinnedTextScale, Text } from '../../components/Text';
import { listPlaceablePoints } from './editor-data';
import type { EditorData } from './editor-data';
import type { EditorState } from './use-editor-state';

interface PlacementButtonsProps {
  data: EditorData;
  editor: EditorState;
}

/** Steps through the unplaced points. Each position is saved as soon as it is set. */
export function PlacementButtons({ data, editor }: PlacementButtonsProps): ReactElement {
  const { point, setMode, closePanel } = editor;
  const unplacedPoints = listPlaceablePoints(data);
  const others = unplacedPoints.filter((other) => other !== point);
  const currentIndex = data.activePoints.findIndex((other) => other === point);
  const nextPoint =
    data.activePoints.slice(currentIndex + 1).find((other) => others.includes(other)) ?? others[0];
  return (
    <PinnedTextScale>
      <View style={styles.buttons}>
        <Text variant="detail" color="textSecondary" style={styles.progress}>
          {unplacedPoints.length === 0 ? 'All placed' : `${unplacedPoints.length} to place`}
        </Text>
        <Button variant={nextPoint ? 'secondary' : 'primary'} label="Done" onPress={closePanel} />
        {nextPoint && (
          <Button
            label={point?.x === null ? 'Skip' : 'Next point'}
            onPress={() => {
              setMode({ kind: 'place', pointId: nextPoint.id });
            }}
            style={styles.next}
          />
        )}
      </View>
    </PinnedTextScale>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  progress: { flexGrow: 1 },
  next: { minWidth: 112 },
});
