import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChevronDownIcon, ChevronUpIcon, XIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { formatSide } from '../../domain/board-format';
import type { MeasuredPoint } from '../../domain/measured-points';

interface PointHeaderProps {
  measuredPoints: readonly MeasuredPoint[];
  measured: MeasuredPoint;
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

/** Previous and Next follow the measuring order, across both sides and unplaced points. */
export function PointHeader(props: PointHeaderProps): ReactElement {
  const { measuredPoints, measured, onSelect, onClose } = props;
  const { point } = measured;
  const index = measuredPoints.indexOf(measured);
  const steps = [
    { label: 'Previous point', icon: ChevronUpIcon, target: measuredPoints[index - 1] },
    { label: 'Next point', icon: ChevronDownIcon, target: measuredPoints[index + 1] },
  ];
  return (
    <View style={styles.header}>
      <View style={styles.names}>
        <Text role="heading" variant="title" font="monoSemiBold" style={styles.name}>
          {point.refDes}
        </Text>
        {point.signalName !== '' && (
          <Text
            variant="value"
            font="mono"
            color="textSecondary"
            numberOfLines={3}
            style={styles.name}
          >
            {point.signalName}
          </Text>
        )}
        <Text variant="detail" color="textTertiary">
          {point.x === null ? 'Not on the map' : formatSide(point.side)}
        </Text>
      </View>
      {steps.map(({ label, icon, target }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          isDisabled={!target}
          onPress={() => {
            if (target) onSelect(target.point.id);
          }}
        />
      ))}
      <IconButton label="Close point" icon={XIcon} color="textSecondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stay at the top, so that a name that wraps does not move them under the finger.
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingTop: 9,
  },
  name: { maxWidth: '100%' },
});
