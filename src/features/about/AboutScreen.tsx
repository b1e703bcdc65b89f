import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import appIcon from '../../../assets/icon/about.png';
import { version } from '../../../package.json';
import { DatabaseBackupIcon, LayersIcon, ScaleIcon } from '../../components/icons';
import { ListRow, ListRowGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { useHasPro } from '../pro/use-pro';
import { useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  const goBack = useGoBack();
  const styles = useStyles();
  const hasPro = useHasPro();
  return (
    <Screen title="About" frame="panel" onBack={goBack}>
      <ScrollView>
        <View style={styles.identity}>
          <Image source={appIcon} aria-hidden style={styles.icon} />
          <View style={styles.names}>
            <Text variant="title">Bench Record</Text>
            <Text variant="detail" color="textSecondary">
              Version{' '}
              <Text variant="signal" color="textSecondary">
                {version}
              </Text>
            </Text>
          </View>
        </View>
        <View style={styles.content}>
          <Statement title="What this app is for">
            Bench Record keeps a record of your own observations. It does not control instruments,
            judge electrical safety, certify boards or give engineering advice.
          </Statement>
          <Statement title="Privacy">
            There is no account, no sign-in and no server. Your data stays on this device unless you
            export or share it. There is no analytics, no advertising identifier and no tracking.
            Purchases go through your device’s app store.
          </Statement>
          <ListRowGroup>
            <ListRow
              variant="link"
              icon={LayersIcon}
              label="Pro"
              detail={hasPro ? 'Active' : 'Free plan'}
              onPress={() => {
                navigation.navigate('Pro');
              }}
            />
            <ListRow
              variant="link"
              icon={DatabaseBackupIcon}
              label="Backup & Restore"
              onPress={() => {
                navigation.navigate('Backup');
              }}
            />
            <ListRow
              variant="link"
              icon={ScaleIcon}
              label="Open-source licences"
              onPress={() => {
                navigation.navigate('Licenses');
              }}
            />
          </ListRowGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}

function Statement({ title, children }: { title: string; children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.statement}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary" style={styles.paragraph}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 24,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  icon: { width: 64, height: 64 },
  names: { flex: 1 },
  content: { gap: 24, paddingHorizontal: 16, paddingVertical: 24 },
  statement: { gap: 6 },
  paragraph: { lineHeight: 22 },
}));
