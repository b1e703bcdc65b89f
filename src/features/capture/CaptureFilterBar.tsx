import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { ReadingFilterBar } from '../../components/readings/ReadingFilterBar';
import type { CaptureEditor } from './capture-editor';

interface CaptureFilterBarProps {
  editor: CaptureEditor;
  isCompact: boolean;
  /** Called when the user is done with the filters or the search field. */
  onDone: () => void;
  children: ReactNode;
}

export function CaptureFilterBar(props: CaptureFilterBarProps): ReactElement {
  const { editor, isCompact, onDone, children } = props;
  return (
    <ReadingFilterBar
      layout={isCompact ? 'compact' : 'wide'}
      counts={useStore(editor.store, (state) => state.counts)}
      filter={useStore(editor.store, (state) => state.filter)}
      searchText={useStore(editor.store, (state) => state.searchText)}
      onFilterChange={(filter) => {
        editor.setFilter(filter);
        onDone();
      }}
      onSearchChange={(searchText) => {
        editor.setSearchText(searchText);
      }}
      onSearchSubmit={onDone}
      onSearchCancel={onDone}
    >
      {children}
    </ReadingFilterBar>
  );
}
