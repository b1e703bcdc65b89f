import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, ShieldCheckIcon, ShieldXIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/date-format';
import { getTotalCount } from '../../domain/measured-points';
import type { SessionListItem } from '../../domain/session-summary';
import { MAP_COLORS } from '../../theme/colors';
import { useOpenSession } from './use-open-session';

interface BaselineCardProps {
  session: SessionListItem;
  isVerified: boolean;
}

export function BaselineCard({ session, isVerified }: BaselineCardProps): ReactElement {
  const openSession = useOpenSession();
  const { title, adoptedAt, checksum, summary } = session;
  const status =
    isVerified && adoptedAt !== null
      ? `Adopted ${formatDate(adoptedAt)} · ${summary.counts.pass} of ${getTotalCount(summary.counts)} pass`
      : 'Record integrity failed';
  const Shield = isVerified ? ShieldCheckIcon : ShieldXIcon;
  return (
    <Touchable
      label={`Current baseline, ${title}, ${status}`}
      onPress={() => {
        openSession(session);
      }}
      style={[styles.card, !isVerified && styles.failedCard]}
    >
      <Shield
        color={isVerified ? MAP_COLORS.point : MAP_COLORS.fail}
        size={20}
        strokeWidth={1.75}
      />
      <View style={styles.texts}>
        <Text font="semiBold" numberOfLines={2} style={styles.primary}>
          {title}
        </Text>
        <Text variant="detail" style={isVerified ? styles.secondary : styles.failed}>
          {status}
        </Text>
        {isVerified && checksum !== null && (
          <Text variant="signal" style={styles.primary}>
            {checksum.slice(0, 8)} {checksum.slice(8, 16)} … {checksum.slice(-8)}
          </Text>
        )}
      </View>
      <ChevronRightIcon color={MAP_COLORS.label} size={18} strokeWidth={1.75} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.background,
  },
  failedCard: { borderColor: MAP_COLORS.fail },
  texts: { flex: 1, gap: 4 },
  primary: { color: MAP_COLORS.label },
  secondary: { color: MAP_COLORS.labelSecondary },
  failed: { color: MAP_COLORS.fail },
});
