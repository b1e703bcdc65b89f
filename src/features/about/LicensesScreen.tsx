import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/use-theme';
import { QueryScreen } from '../shell/QueryScreen';
import { useGoBack } from '../shell/routes';
import { useQuery } from '../shell/use-query';
import { loadLicenses } from './load-licenses';
import type { LicenseEntry } from './load-licenses';

const TITLE = 'Open-source licences';

export function LicensesScreen(): ReactElement {
  const goBack = useGoBack();
  const styles = useStyles();
  const query = useQuery(loadLicenses);
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);
  return (
    <>
      <QueryScreen title={TITLE} frame="panel" query={query}>
        {(entries) => (
          <Screen title={TITLE} frame="panel" onBack={goBack}>
            <FlashList
              data={entries}
              keyExtractor={(entry) => entry.name}
              renderItem={({ item }) => <LicenseRow entry={item} onPress={setOpenEntry} />}
              ListHeaderComponent={
                <Text variant="detail" color="textSecondary" style={styles.introduction}>
                  Bench Record is built with these libraries and fonts. Tap one to read its licence.
                </Text>
              }
            />
          </Screen>
        )}
      </QueryScreen>
      {openEntry && (
        <Sheet
          title={openEntry.name}
          subtitle={openEntry.license}
          onClose={() => {
            setOpenEntry(null);
          }}
        >
          {openEntry.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="detail" color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}

interface LicenseRowProps {
  entry: LicenseEntry;
  onPress: (entry: LicenseEntry) => void;
}

function LicenseRow({ entry, onPress }: LicenseRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={`${entry.name}, ${entry.license}`}
      onPress={() => {
        onPress(entry);
      }}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text font="medium">{entry.name}</Text>
        <Text variant="signalSmall" color="textTertiary">
          {entry.license}
        </Text>
      </View>
      <Icon icon={ChevronRightIcon} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: {
    padding: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  texts: { flex: 1, gap: 2 },
}));
