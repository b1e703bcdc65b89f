import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { BoardMap } from '../../components/board-map/BoardMap';
import type { MapDot } from '../../components/board-map/map-dots';
import { SideSelector } from '../../components/board-map/SideSelector';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useHardwareBack } from '../../components/use-hardware-back';
import { formatOutline, formatSide } from '../../domain/board-format';
import type { Side } from '../../domain/types';
import { useLayout } from '../../theme/use-layout';
import { createThemedStyles } from '../../theme/use-theme';
import { ChoiceField } from './ChoiceField';
import type { ImportState } from './use-import-state';

interface MapStepProps {
  importState: ImportState;
  dots: MapDot[];
  onDone: () => void;
}

const UNIT_SEGMENTS = [
  { value: 'mm', label: 'mm' },
  { value: 'cm', label: 'cm' },
  { value: 'mil', label: 'mil' },
  { value: 'in', label: 'inch' },
] as const;
const SIDE_SEGMENTS = [
  { value: 'top', label: formatSide('top') },
  { value: 'bottom', label: formatSide('bottom') },
] as const;
const FLIP_SEGMENTS = [
  { value: 'asWritten', label: 'As in the file' },
  { value: 'flipped', label: 'Flipped' },
] as const;

export function MapStep({ importState, dots, onDone }: MapStepProps): ReactElement {
  const styles = useStyles();
  const { isLow } = useLayout();
  const { options, request, setOptions } = importState;
  const points = dots.map(({ point }) => point);
  const isTopEmpty = points.length > 0 && points.every((point) => point.side === 'bottom');
  const [chosenSide, setChosenSide] = useState<Side | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const side = chosenSide ?? (isTopEmpty ? 'bottom' : 'top');
  useHardwareBack(onDone);
  return (
    <Screen
      title="Map"
      subtitle={formatOutline(importState.outline)}
      frame="modal"
      onBack={onDone}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <View style={[styles.fill, isLow && styles.row]}>
        <View style={styles.mapArea}>
          <BoardMap
            outline={importState.outline}
            dots={dots}
            side={side}
            selectedId={selectedId}
            onSelect={setSelectedId}
            hasRulers
            style={styles.fill}
          />
          <SideSelector points={points} side={side} onChange={setChosenSide} />
        </View>
        <ScrollView
          style={isLow ? styles.fill : styles.settings}
          contentContainerStyle={styles.settingsContent}
        >
          <ChoiceField
            label="Length unit"
            hint={
              options.lengthUnit === null
                ? 'The file names no unit. Check the size of the outline.'
                : 'A coordinate written with its own unit keeps it.'
            }
            segments={UNIT_SEGMENTS}
            value={options.lengthUnit ?? 'mm'}
            onChange={(lengthUnit) => {
              setOptions({ ...options, lengthUnit });
            }}
          />
          {options.columns.side === undefined && (
            <ChoiceField
              label="The parts in this file are on the"
              segments={SIDE_SEGMENTS}
              value={options.defaultSide ?? 'top'}
              onChange={(defaultSide) => {
                setOptions({ ...options, defaultSide });
                setChosenSide(null);
              }}
            />
          )}
          {request.parts.some((part) => part.side === 'bottom') && (
            <ChoiceField
              label="X of the bottom side"
              hint="Flip it if the bottom is mirrored or off the board."
              segments={FLIP_SEGMENTS}
              value={request.flipsBottomX ? 'flipped' : 'asWritten'}
              onChange={(value) => {
                importState.setChoices({ flipsBottomX: value === 'flipped' });
                setChosenSide('bottom');
              }}
            />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mapArea: {
    flex: 1,
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  settings: { flexGrow: 0, maxHeight: '45%' },
  settingsContent: { gap: 16, padding: 16 },
}));
