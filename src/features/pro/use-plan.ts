import { useStore } from 'zustand';
import { getPlanStatus } from '../../domain/entitlement';
import { useCommandContext } from '../shell/app-context';
import { useEntitlementContext } from './EntitlementProvider';
import type { Plan } from './plan-text';
import { useHasPro } from './use-pro';

export function usePlan(): Plan {
  const { services } = useCommandContext();
  const { entitlement, subscription } = useStore(useEntitlementContext().state);
  const status = getPlanStatus(entitlement, services.getCurrentTime());
  return useHasPro() && entitlement
    ? { status, productId: entitlement.productId, subscription }
    : { status, productId: null, subscription: null };
}
