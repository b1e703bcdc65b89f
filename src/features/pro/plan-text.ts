import type { OwnedProduct, PlanStatus, ProductId } from '../../domain/entitlement';
import type { StoreProduct } from '../../services/purchase-store';

export interface Plan {
  status: PlanStatus;
  /** The product that gives Pro now. */
  productId: ProductId | null;
  subscription: OwnedProduct | null;
}

interface PlanSummary {
  title: string;
  planName: string;
  /** Continues the sentence "You are on `planName`". */
  detail: string;
}

export const PRODUCT_NAMES: Record<ProductId, string> = {
  pro_monthly: 'Monthly',
  pro_yearly: 'Yearly',
  pro_lifetime: 'Lifetime',
};

export function summarizePlan(plan: Plan): PlanSummary {
  if (plan.productId !== null) {
    const planName = `Pro ${PRODUCT_NAMES[plan.productId]}`;
    return { title: 'Pro is unlocked', planName, detail: describeRenewal(plan) };
  }
  if (plan.status === 'lapsed') {
    return {
      title: 'Your Pro has ended',
      planName: 'Free',
      detail: '. All your boards stay usable. New boards, cloning, PDF and CSV need Pro.',
    };
  }
  return { title: 'Room for every board', planName: 'Free', detail: ', which holds one board.' };
}

function describeRenewal({ status, productId, subscription }: Plan): string {
  if (productId === 'pro_lifetime') return ', which never expires.';
  if (status === 'grace') {
    return '. The store hasn’t confirmed the renewal yet. Go online in the next days to keep Pro.';
  }
  if (subscription?.productId !== productId) return '.';
  const { renewalProductId } = subscription;
  if (renewalProductId === null) return '. It is cancelled, and ends with the paid period.';
  if (renewalProductId === productId) return ', which renews until you cancel it.';
  return `. It changes to ${PRODUCT_NAMES[renewalProductId]} at the next renewal.`;
}

/** True for the current product, and for the one that the next renewal already switches to. */
export function isChosenProduct(productId: ProductId, plan: Plan): boolean {
  return productId === plan.productId || productId === plan.subscription?.renewalProductId;
}

export function describeProduct(product: StoreProduct, plan: Plan): string {
  if (product.id === plan.productId) return 'Your current plan';
  if (isChosenProduct(product.id, plan)) return 'Starts at the next renewal';
  switch (product.id) {
    case 'pro_monthly':
      return 'Renews every month';
    case 'pro_yearly':
      return describeYearlyPrice(product);
    case 'pro_lifetime':
      return 'One purchase';
  }
}

function describeYearlyPrice({ price, currency }: StoreProduct): string {
  // `Intl.NumberFormat` throws unless `currency` has the form of an ISO 4217 code.
  if (price === null || !/^[A-Z]{3}$/.test(currency)) return 'Renews every year';
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency });
  return `${format.format(price / 12)} a month, renews yearly`;
}

export function getPurchaseLabel({ id, displayPrice }: StoreProduct, plan: Plan): string {
  if (id === 'pro_lifetime') return `Buy for ${displayPrice}`;
  const verb = plan.productId === null ? 'Subscribe' : 'Switch';
  return `${verb} for ${displayPrice} a ${id === 'pro_monthly' ? 'month' : 'year'}`;
}
