import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { pickPointFile } from '../../commands/import-file';
import type { PickedPointFile } from '../../commands/import-file';
import type { Database } from '../../storage/database';
import { readActivePoints, readBoard } from '../../storage/queries';
import { useCommandContext } from '../shell/app-context';
import { QueryScreen } from '../shell/QueryScreen';
import type { RouteProps } from '../shell/routes';
import { useAction } from '../shell/use-action';
import { useQuery } from '../shell/use-query';
import { IMPORT_SCREEN_PROPS } from './import-screen-props';
import { ImportPreview } from './ImportPreview';
import { PickStep } from './PickStep';

export function PointImportScreen({ route }: RouteProps<'PointImport'>): ReactElement {
  const { boardId } = route.params;
  const context = useCommandContext();
  const { runAction, isRunning } = useAction();
  const [picked, setPicked] = useState<PickedPointFile | null>(null);
  const [pickCount, setPickCount] = useState(0);
  const query = useQuery(
    useCallback(
      async (database: Database) => {
        const board = await readBoard(database, boardId);
        return board && { board, activePoints: await readActivePoints(database, boardId) };
      },
      [boardId],
    ),
  );

  function pickFile(): void {
    runAction('The file couldn’t be opened', async () => {
      const result = await pickPointFile(context);
      if (!result) return;
      setPicked(result);
      setPickCount((count) => count + 1);
    });
  }

  return (
    <QueryScreen query={query} {...IMPORT_SCREEN_PROPS}>
      {(target) =>
        picked === null || picked.kind === 'refused' ? (
          <PickStep refusal={picked} isPicking={isRunning} onPickFile={pickFile} />
        ) : (
          <ImportPreview
            // A new file starts with its own columns and selection.
            key={pickCount}
            target={target}
            file={picked}
            isPicking={isRunning}
            onPickFile={pickFile}
          />
        )
      }
    </QueryScreen>
  );
}
