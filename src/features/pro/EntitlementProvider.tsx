import { createContext, use, useLayoutEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { EntitlementSync } from '../../commands/entitlement-sync';
import type { EntitlementState } from '../../commands/entitlement-sync';
import { useCommandContext } from '../shell/app-context';

interface EntitlementContextValue {
  state: StoreApi<EntitlementState>;
  sync: EntitlementSync;
}

const EntitlementContext = createContext<EntitlementContextValue | null>(null);

export function useEntitlementContext(): EntitlementContextValue {
  const value = use(EntitlementContext);
  if (!value) throw new Error('useEntitlementContext was called outside EntitlementProvider');
  return value;
}

/** Refreshes the entitlement at launch and on foreground. `children` never wait for the store. */
export function EntitlementProvider({ children }: { children: ReactNode }): ReactElement {
  const context = useCommandContext();
  const value = useMemo(() => {
    const state = createStore<EntitlementState>(() => ({ entitlement: null, subscription: null }));
    return { state, sync: new EntitlementSync(context, state.setState) };
  }, [context]);

  // A layout effect queues the read of the stored entitlement ahead of the first screen's query.
  useLayoutEffect(() => {
    const { sync } = value;
    const unsubscribeFromStore = sync.subscribeToStore();
    void sync.refresh();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sync.refresh();
    });
    return () => {
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [value]);

  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}
