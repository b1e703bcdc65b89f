import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { CheckIcon, CopyIcon, ShieldCheckIcon, ShieldXIcon, XIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateTime } from '../../domain/date-format';
import { MAP_COLORS } from '../../theme/colors';
import { MIN_TARGET_SIZE, useLayout } from '../../theme/use-layout';

interface ChecksumPanelProps {
  checksum: string;
  adoptedAt: string | null;
  isVerified: boolean;
  /** The groups fade in only when the user has just adopted the session. */
  isNewlySealed: boolean;
  onCopy: (text: string) => void;
}

const GROUP_DELAY_MS = 40;

const VERIFIED = {
  title: 'Sealed record',
  titleColor: MAP_COLORS.point,
  TitleIcon: ShieldCheckIcon,
  verdict: 'Verified just now',
  verdictColor: MAP_COLORS.pass,
  VerdictIcon: CheckIcon,
  borderColor: MAP_COLORS.outline,
};

const FAILED = {
  title: 'Seal broken',
  titleColor: MAP_COLORS.fail,
  TitleIcon: ShieldXIcon,
  verdict: 'Does not match',
  verdictColor: MAP_COLORS.fail,
  VerdictIcon: XIcon,
  borderColor: MAP_COLORS.fail,
};

export function ChecksumPanel(props: ChecksumPanelProps): ReactElement {
  const { checksum, adoptedAt, isVerified, isNewlySealed, onCopy } = props;
  const [isCopied, setIsCopied] = useState(false);
  const { isNarrow, hasLargeText } = useLayout();
  const hasTwoColumns = isNarrow || hasLargeText;
  const appearance = isVerified ? VERIFIED : FAILED;
  const CopyStateIcon = isCopied ? CheckIcon : CopyIcon;
  return (
    <View style={[styles.panel, { borderColor: appearance.borderColor }]}>
      <View style={styles.header}>
        <appearance.TitleIcon color={appearance.titleColor} size={18} strokeWidth={1.75} />
        <Text variant="label" style={[styles.title, { color: appearance.titleColor }]}>
          {appearance.title}
        </Text>
        <Touchable
          label={isCopied ? 'Checksum copied' : 'Copy checksum'}
          onPress={() => {
            onCopy(checksum);
            setIsCopied(true);
          }}
          style={styles.copy}
        >
          <Text variant="signalSmall" style={styles.secondary}>
            {isCopied ? 'Copied' : 'SHA-256'}
          </Text>
          <CopyStateIcon color={MAP_COLORS.label} size={17} strokeWidth={1.75} />
        </Touchable>
      </View>
      <LayoutAnimationConfig skipEntering={!isNewlySealed}>
        <View accessible aria-label={`Checksum ${checksum}`} style={styles.groups}>
          {checksum.match(/.{1,8}/g)?.map((group, index) => (
            <Animated.View
              key={index}
              entering={FadeIn.delay(index * GROUP_DELAY_MS)}
              style={[styles.group, hasTwoColumns && styles.wideGroup]}
            >
              <Text selectable variant="checksum" style={styles.groupText}>
                {group}
              </Text>
            </Animated.View>
          ))}
        </View>
      </LayoutAnimationConfig>
      <View style={styles.footer}>
        <Text variant="caption" style={styles.secondary}>
          {adoptedAt === null ? '' : `Adopted ${formatDateTime(adoptedAt)}`}
        </Text>
        <View style={styles.verdict}>
          <appearance.VerdictIcon color={appearance.verdictColor} size={14} />
          <Text variant="caption" font="medium" style={{ color: appearance.verdictColor }}>
            {appearance.verdict}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 12, borderWidth: 1, backgroundColor: MAP_COLORS.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16 },
  title: { flex: 1, paddingVertical: 8 },
  copy: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
  },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: MAP_COLORS.gridMajor,
  },
  group: { minWidth: '25%', alignItems: 'center' },
  wideGroup: { minWidth: '50%' },
  groupText: { color: MAP_COLORS.label, fontSize: 14 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  secondary: { color: MAP_COLORS.labelSecondary },
});
