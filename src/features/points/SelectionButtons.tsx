import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import {
  FlipHorizontal2Icon,
  RulerIcon,
  SlidersHorizontalIcon,
  TrashIcon,
  WandSparklesIcon,
} from '../../components/icons';
import { PinnedTextScale, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BulkEdit } from '../../domain/point-bulk-edit';
import { MIN_TARGET_SIZE } from '../../theme/use-layout';
import { BULK_EDIT_TITLES } from './point-messages';

interface SelectionButtonsProps {
  isDisabled: boolean;
  onEdit: (kind: BulkEdit['kind']) => void;
  onRemove: () => void;
}

const EDITS: { kind: BulkEdit['kind']; caption: string; icon: LucideIcon }[] = [
  { kind: 'limits', caption: 'Limits', icon: SlidersHorizontalIcon },
  { kind: 'netName', caption: 'From net', icon: WandSparklesIcon },
  { kind: 'unit', caption: 'Unit', icon: RulerIcon },
  { kind: 'side', caption: 'Side', icon: FlipHorizontal2Icon },
];

export function SelectionButtons({
  isDisabled,
  onEdit,
  onRemove,
}: SelectionButtonsProps): ReactElement {
  const buttons = [
    ...EDITS.map(({ kind, caption, icon }) => ({
      label: BULK_EDIT_TITLES[kind],
      caption,
      icon,
      color: 'accent' as const,
      onPress: () => {
        onEdit(kind);
      },
    })),
    {
      label: 'Delete selected points',
      caption: 'Delete',
      icon: TrashIcon,
      color: 'fail' as const,
      onPress: onRemove,
    },
  ];
  return (
    <PinnedTextScale>
      <View style={styles.buttons}>
        {buttons.map(({ label, caption, icon, color, onPress }) => (
          <Touchable
            key={label}
            label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
          >
            <Icon icon={icon} color={isDisabled ? 'textTertiary' : color} size={21} />
            <Text
              variant="caption"
              font="medium"
              color={isDisabled ? 'textTertiary' : color}
              style={styles.caption}
            >
              {caption}
            </Text>
          </Touchable>
        ))}
      </View>
    </PinnedTextScale>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: 540, alignSelf: 'center', flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', gap: 4 },
  caption: { textAlign: 'center' },
});
