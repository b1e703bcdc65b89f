import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { hasProAccess } from '../../domain/entitlement';
import { useCommandContext } from '../shell/app-context';
import { useAppNavigation } from '../shell/routes';
import { useEntitlementContext } from './EntitlementProvider';

/**
 * iOS cannot present a share sheet while it dismisses a modal, which takes about 500 ms. No
 * `transitionEnd` marks the end: the modal's route is already unmounted, and the screen under a
 * transparent modal never disappeared.
 */
const IOS_MODAL_DISMISSAL_MS = 650;

/** For display only. Commands enforce the limits from the stored entitlement. */
export function useHasPro(): boolean {
  const { services } = useCommandContext();
  return useStore(useEntitlementContext().state, ({ entitlement }) =>
    hasProAccess(entitlement, services.getCurrentTime()),
  );
}

/**
 * Returns a function that opens the Pro screen and, once that screen has closed, resolves to
 * whether the user has Pro.
 */
export function useRequirePro(): () => Promise<boolean> {
  const navigation = useAppNavigation();
  const { services } = useCommandContext();
  const { state } = useEntitlementContext();
  return useCallback(async () => {
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (Platform.OS === 'ios') setTimeout(resolve, IOS_MODAL_DISMISSAL_MS);
        else resolve();
      });
      navigation.navigate('Pro', { closesOnUnlock: true });
    });
    // The user can leave the calling screen during the dismissal, which abandons its action.
    if (!navigation.isFocused()) return false;
    return hasProAccess(state.getState().entitlement, services.getCurrentTime());
  }, [navigation, services, state]);
}

type RunWithPro = <Outcome extends { kind: string }>(
  command: () => Promise<Outcome>,
) => Promise<Outcome>;

/** Returns a function that runs `command`, and runs it again if it required Pro and got it. */
export function useRunWithPro(): RunWithPro {
  const requirePro = useRequirePro();
  return async (command) => {
    const result = await command();
    return result.kind === 'proRequired' && (await requirePro()) ? command() : result;
  };
}
