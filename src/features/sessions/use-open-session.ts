import { useCallback } from 'react';
import { isEditableDraft } from '../../domain/session-states';
import type { SessionHeader } from '../../domain/types';
import { useAppNavigation } from '../shell/routes';

/** A draft opens in Capture, and any other session in Session Detail. */
export function useOpenSession(): (session: SessionHeader) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (session) => {
      const route = isEditableDraft(session) ? 'Capture' : 'SessionDetail';
      navigation.navigate(route, { sessionId: session.id });
    },
    [navigation],
  );
}
