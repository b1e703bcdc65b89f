import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { CommandContext } from '../../commands/context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TriangleAlertIcon } from '../../components/icons';
import { LoadingRows } from '../../components/LoadingRows';
import { Screen } from '../../components/Screen';
import type { Services } from '../../services/services';
import { NewerDatabaseError, openDatabase } from '../../storage/database';
import { AppContext } from './app-context';

interface DatabaseProviderProps {
  services: Services;
  children: ReactNode;
}

const FAILURES = {
  newerVersion: {
    title: 'Update Bench Record',
    message: 'Your records were saved by a newer version of the app. They have not been changed.',
  },
  unreadable: {
    title: 'Your records couldn’t be opened',
    message: 'Nothing was erased. Check that the device has free storage, then try again.',
  },
};

type Startup =
  | { status: 'opening' }
  | { status: keyof typeof FAILURES }
  | { status: 'open'; context: CommandContext };

/** Opens the database, and renders `children` once it is open. */
export function DatabaseProvider({ services, children }: DatabaseProviderProps): ReactElement {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openDatabase(services).then(
      (database) => {
        setStartup({ status: 'open', context: { database, services } });
        return database;
      },
      (error: unknown) => {
        setStartup({ status: error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable' });
        return null;
      },
    );
    return () => {
      void opening.then((database) => database?.close());
    };
  }, [services, attemptCount]);

  function retryOpening(): void {
    setStartup({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  if (startup.status === 'open') return <AppContext value={startup.context}>{children}</AppContext>;
  return (
    <Screen title="Boards">
      {startup.status === 'opening' ? (
        <LoadingRows />
      ) : (
        <EmptyState icon={TriangleAlertIcon} {...FAILURES[startup.status]}>
          <Button label="Retry" onPress={retryOpening} />
        </EmptyState>
      )}
    </Screen>
  );
}
