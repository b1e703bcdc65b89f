import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, useLayout } from '../theme/use-layout';
import { createThemedStyles } from '../theme/use-theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ChevronLeftIcon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  /** A node lets a subtitle that changes often render without its screen. */
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Name of the previous screen, shown beside the chevron on a tablet. */
  backTitle?: string;
  /** Replaces the chevron with a text button, such as "Cancel". */
  dismissLabel?: string;
  /** Takes the place of the back button on the first screen. */
  leadingAction?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, leadingAction, actions } = props;
  const styles = useStyles();
  const { size, isLow } = useLayout();
  const isCompact = size === 'compact';
  const [backWidth, setBackWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={[styles.header, !isCompact && !isLow && styles.wideHeader]}>
      <View
        onLayout={(event) => {
          setBackWidth(event.nativeEvent.layout.width);
        }}
      >
        {leadingAction ?? <BackControl {...props} />}
      </View>
      <View style={[styles.spacer, { flexBasis: Math.max(0, actionsWidth - backWidth) }]} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.centered}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.centered}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.spacer, { flexBasis: Math.max(0, backWidth - actionsWidth) }]} />
      <View
        style={[styles.actions, !isCompact && styles.wideActions]}
        onLayout={(event) => {
          setActionsWidth(event.nativeEvent.layout.width);
        }}
      >
        {actions}
      </View>
    </View>
  );
}

function BackControl({ onBack, backTitle, dismissLabel }: ScreenHeaderProps): ReactElement | null {
  const styles = useStyles();
  const isCompact = useLayout().size === 'compact';
  if (!onBack) return null;
  if (dismissLabel !== undefined) {
    return <Button variant="text" label={dismissLabel} onPress={onBack} />;
  }
  return (
    <Touchable label="Back" onPress={onBack} style={styles.back}>
      <Icon icon={ChevronLeftIcon} size={26} color="accent" />
      {!isCompact && backTitle !== undefined && (
        <Text color="accent" numberOfLines={1} style={styles.backTitle}>
          {backTitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  wideHeader: { minHeight: 56, paddingHorizontal: 14 },
  // The spacers centre the title between unequal sides, and shrink before the title does.
  spacer: { flexGrow: 1, flexShrink: 1e6 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  wideActions: { gap: 8 },
  titles: { flexShrink: 1, paddingHorizontal: 4 },
  centered: { textAlign: 'center' },
  back: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backTitle: { maxWidth: 160 },
}));
