import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/use-theme';
import { listPreviewItems } from './preview-items';
import type { PreviewItem } from './preview-items';
import { CandidateRow, LeftOutRow } from './PreviewRows';
import type { ImportState } from './use-import-state';

interface PreviewListProps {
  importState: ImportState;
  /** Scrolls with the rows. Hidden during a search, so that the results clear the keyboard. */
  children: ReactNode;
}

/** A shorter list needs neither search nor Select all. */
const MIN_SEARCHABLE_COUNT = 8;

export function PreviewList({ importState, children }: PreviewListProps): ReactElement {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [showsAllRefused, setShowsAllRefused] = useState(false);
  const items = listPreviewItems(importState, searchText, showsAllRefused);
  const shownRows = items.flatMap((item) => (item.type === 'candidate' ? item.planned : []));
  const areAllSelected = shownRows.every((planned) => importState.selectedRows.has(planned));
  const isSearchable =
    importState.testPoints.length + importState.otherParts.length >= MIN_SEARCHABLE_COUNT;

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    switch (item.type) {
      case 'section':
        return <SectionHeader title={item.title} count={item.count} color={item.color} />;
      case 'note':
        return (
          <Text variant="detail" color="textTertiary" style={styles.note}>
            {item.text}
          </Text>
        );
      case 'refused':
        return <LeftOutRow row={item.row} />;
      case 'moreRefused':
        return (
          <View style={styles.more}>
            <Button
              variant="text"
              label={`Show ${item.count} more`}
              onPress={() => {
                setShowsAllRefused(true);
              }}
            />
          </View>
        );
      case 'candidate':
        return (
          <CandidateRow
            planned={item.planned}
            isSelected={importState.selectedRows.has(item.planned)}
            onSelect={importState.selectRows}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          {searchText === '' && children}
          {isSearchable && (
            <View style={[styles.tools, searchText !== '' && styles.topTools]}>
              <SearchField value={searchText} onChange={setSearchText} />
              <Button
                variant="text"
                label={areAllSelected ? 'Select none' : 'Select all'}
                isDisabled={shownRows.length === 0}
                onPress={() => {
                  importState.selectRows(shownRows, !areAllSelected);
                }}
              />
            </View>
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  tools: { flexDirection: 'row', gap: 4, paddingLeft: 16, paddingRight: 8, paddingBottom: 12 },
  topTools: { paddingTop: 12 },
  note: { padding: 16, borderBottomWidth: 1, borderColor: colors.divider },
  more: { borderBottomWidth: 1, borderColor: colors.divider },
}));
