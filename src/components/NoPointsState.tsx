import type { ReactElement } from 'react';
import { BoardIllustration } from './board-map/BoardIllustration';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PlusIcon } from './icons';

interface NoPointsStateProps {
  onAdd: () => void;
  onImport: () => void;
}

export const NO_POINTS = {
  title: 'No test points yet',
  message: 'Add the points you will probe, or import them from a CSV or CAD file.',
};

export function NoPointsState({ onAdd, onImport }: NoPointsStateProps): ReactElement {
  return (
    <EmptyState illustration={<BoardIllustration variant="blank" width={290} />} {...NO_POINTS}>
      <Button label="Add a test point" icon={PlusIcon} onPress={onAdd} />
      <Button label="Import a file" variant="text" onPress={onImport} />
    </EmptyState>
  );
}
