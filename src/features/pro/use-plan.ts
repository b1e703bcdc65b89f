import { useStore } from 'zustand';
import { getPlanStatus, hasProAccess } from '../../domain/entitlement';
import { useCommandContext } from '../shell/app-context';
import { useEntitlementContext } from './EntitlementProvider';
import type { Plan } from './plan-text';

export function usePlan(): Plan {
  const { services } = useCommandContext();
  const { entitlement, subscription } = useStore(useEntitlementContext().state);
  const now = services.getCurrentTime();
  const status = getPlanStatus(entitlement, now);
  return entitlement && hasProAccess(entitlement, now)
    ? { status, productId: entitlement.productId, subscription }
    : { status, productId: null, subscription: null };
}
