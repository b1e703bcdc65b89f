import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTotalCount } from '../../domain/measured-points';
import type { ResultCounts } from '../../domain/measured-points';
import type { ReadingFilter } from '../../domain/reading-filter';
import { useLayout } from '../../theme/use-layout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SearchIcon } from '../icons';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';

interface ReadingFilterBarProps {
  counts: ResultCounts;
  filter: ReadingFilter;
  onFilterChange: (filter: ReadingFilter) => void;
  searchText: string;
  onSearchChange: (searchText: string) => void;
  onSearchSubmit?: () => void;
  onSearchCancel?: () => void;
  /** Defaults to the window's size. */
  layout?: 'compact' | 'wide';
  /** Icon buttons at the end of the bar. */
  children?: ReactNode;
}

/** Includes its padding. On a phone, the search field replaces the filters while it is open. */
export function ReadingFilterBar({
  counts,
  filter,
  onFilterChange,
  searchText,
  onSearchChange,
  onSearchSubmit,
  onSearchCancel,
  layout,
  children,
}: ReadingFilterBarProps): ReactElement {
  const { size } = useLayout();
  const isCompact = (layout ?? size) === 'compact';
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const searchProps = { value: searchText, onChange: onSearchChange, onSubmit: onSearchSubmit };

  if (isCompact && (isSearchOpen || searchText !== '')) {
    return (
      <View style={[styles.bar, styles.compactBar]}>
        <SearchField {...searchProps} autoFocus={isSearchOpen} />
        <Button
          variant="text"
          label="Cancel"
          onPress={() => {
            setIsSearchOpen(false);
            onSearchChange('');
            onSearchCancel?.();
          }}
        />
      </View>
    );
  }
  return (
    <View style={[styles.bar, isCompact ? styles.compactBar : styles.wideBar]}>
      <SegmentedControl
        segments={[
          { value: 'all', label: 'All', count: getTotalCount(counts) },
          { value: 'failed', label: 'Failed', count: counts.fail },
          { value: 'missing', label: 'Missing', count: counts.missing },
        ]}
        value={filter}
        onChange={onFilterChange}
        style={styles.filters}
      />
      {isCompact ? (
        <IconButton
          label="Search"
          icon={SearchIcon}
          onPress={() => {
            setIsSearchOpen(true);
          }}
        />
      ) : (
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  compactBar: { paddingLeft: 16, paddingRight: 6, paddingVertical: 6 },
  wideBar: { gap: 12, paddingHorizontal: 20, paddingVertical: 8 },
  filters: { flex: 1 },
  search: { flex: 1, flexDirection: 'row' },
});
