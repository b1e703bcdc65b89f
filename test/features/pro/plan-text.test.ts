import type { ProductId } from '../../../src/domain/entitlement';
import {
  describeProduct,
  getPurchaseLabel,
  summarizePlan,
} from '../../../src/features/pro/plan-text';
import type { Plan } from '../../../src/features/pro/plan-text';
import type { StoreProduct } from '../../../src/services/purchase-store';

const FREE_PLAN: Plan = { status: 'free', productId: null, subscription: null };
const PRODUCT: StoreProduct = { id: 'pro_yearly', displayPrice: '$24', price: 24, currency: 'USD' };

function buildYearlyPlan(renewalProductId: ProductId | null): Plan {
  const subscription = { productId: 'pro_yearly', expiresAt: null, renewalProductId } as const;
  return { status: 'active', productId: 'pro_yearly', subscription };
}

test.each([
  ['pro_yearly', 'renews until you cancel it'],
  ['pro_monthly', 'changes to Monthly at the next renewal'],
  [null, 'is cancelled'],
] as const)('a yearly plan that renews as %s says that it %s', (renewalProductId, expected) => {
  expect(summarizePlan(buildYearlyPlan(renewalProductId)).detail).toContain(expected);
});

test('a plan says nothing about renewal until the store has answered', () => {
  expect(summarizePlan({ ...buildYearlyPlan(null), subscription: null }).detail).toBe('.');
});

test('a plan in its grace period asks the user to go online', () => {
  const plan: Plan = { ...buildYearlyPlan('pro_yearly'), status: 'grace' };
  expect(summarizePlan(plan).detail).toContain('Go online');
});

test('the yearly product shows its price per month', () => {
  expect(describeProduct(PRODUCT, FREE_PLAN)).toMatch(/2[.,]00.* a month/);
});

test.each([{ price: null }, { currency: '' }])(
  'the yearly product has no price per month with %j',
  (fields) => {
    expect(describeProduct({ ...PRODUCT, ...fields }, FREE_PLAN)).toBe('Renews every year');
  },
);

test('a product that the next renewal switches to says so', () => {
  const description = describeProduct(
    { ...PRODUCT, id: 'pro_monthly' },
    buildYearlyPlan('pro_monthly'),
  );
  expect(description).toBe('Starts at the next renewal');
});

test.each([
  ['pro_monthly', 'Subscribe for $24 a month'],
  ['pro_yearly', 'Subscribe for $24 a year'],
  ['pro_lifetime', 'Buy for $24'],
] as const)('the button for %s states the billed amount: %s', (id, expected) => {
  expect(getPurchaseLabel({ ...PRODUCT, id }, FREE_PLAN)).toBe(expected);
});
