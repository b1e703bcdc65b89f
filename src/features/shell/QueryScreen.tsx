import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchIcon, TriangleAlertIcon } from '../../components/icons';
import { LoadingRows } from '../../components/LoadingRows';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../components/Screen';
import { useAppNavigation, useGoBack } from './routes';
import type { Query } from './use-query';

interface QueryScreenProps<Data> extends Pick<ScreenProps, 'title' | 'frame' | 'dismissLabel'> {
  /** Null data means that the record no longer exists. */
  query: Query<Data | null>;
  /** Renders the whole screen, `Screen` included, once the data is ready. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading, error and not-found states of a screen. */
export function QueryScreen<Data>({
  query,
  children,
  ...screenProps
}: QueryScreenProps<Data>): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  if (query.status === 'ready' && query.data !== null) return children(query.data);

  return (
    <Screen {...screenProps} onBack={navigation.canGoBack() ? goBack : undefined}>
      {query.status === 'loading' && <LoadingRows />}
      {query.status === 'error' && (
        <EmptyState
          icon={TriangleAlertIcon}
          title="This couldn’t be loaded"
          message="The device’s storage could not be read. Nothing was changed."
        >
          <Button label="Retry" onPress={query.retry} />
        </EmptyState>
      )}
      {query.status === 'ready' && (
        <EmptyState
          icon={SearchIcon}
          title="No longer on this device"
          message="It was deleted, or replaced by a restored backup."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
