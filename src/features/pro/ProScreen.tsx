import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonStack } from '../../components/ButtonStack';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ProductId } from '../../domain/entitlement';
import { useGoBack } from '../shell/routes';
import type { RouteProps } from '../shell/routes';
import { getPurchaseLabel, isChosenProduct } from './plan-text';
import { ProBenefits } from './ProBenefits';
import { ProductOptions } from './ProductOptions';
import { ProHero } from './ProHero';
import { ProLinks } from './ProLinks';
import { usePlan } from './use-plan';
import { useStoreActions } from './use-store-actions';
import { useStoreProducts } from './use-store-products';

export function ProScreen({ navigation, route }: RouteProps<'Pro'>): ReactElement {
  const goBack = useGoBack();
  const plan = usePlan();
  const actions = useStoreActions();
  const { products, reloadProducts, cancelLoading } = useStoreProducts();
  const [chosenId, setChosenId] = useState<ProductId | null>(null);

  const preferredId = chosenId ?? plan.productId ?? 'pro_yearly';
  const selected = products?.find(({ id }) => id === preferredId) ?? products?.[0];
  const hasLifetime = plan.productId === 'pro_lifetime';
  const isPayingTwice = hasLifetime && Boolean(plan.subscription?.renewalProductId);

  const isFocused = useIsFocused();
  const shouldClose = route.params?.closesOnUnlock === true && plan.productId !== null && isFocused;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (actions.notice) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [actions.notice]);

  function openPrivacy(): void {
    navigation.navigate('About');
  }

  function renderPrimaryButton(): ReactElement {
    if (!selected) return <Button label="Try again" onPress={reloadProducts} />;
    if (isChosenProduct(selected.id, plan)) {
      return <Button label="Manage plan" onPress={actions.manageSubscription} />;
    }
    return (
      <Button
        label={getPurchaseLabel(selected, plan)}
        onPress={() => {
          actions.purchase(selected.id);
        }}
      />
    );
  }

  function renderFooter(): ReactElement {
    if (hasLifetime) return <Button label="Done" onPress={goBack} />;
    if (actions.isWaiting) return <WaitingButtons onCancel={actions.cancelWaiting} />;
    if (products === null) return <WaitingButtons onCancel={cancelLoading} />;
    return (
      <>
        {selected?.id === 'pro_lifetime' && plan.productId !== null && (
          <Text variant="detail" color="textSecondary" style={styles.warning}>
            Lifetime does not cancel your subscription. Cancel it in the store after you buy.
          </Text>
        )}
        <ButtonStack>
          {renderPrimaryButton()}
          <Button variant="text" label="Restore purchases" onPress={actions.restorePurchases} />
        </ButtonStack>
      </>
    );
  }

  return (
    <Screen title="Pro" frame="modal" dismissLabel="Close" onBack={goBack} footer={renderFooter()}>
      <ScrollView ref={scrollView}>
        {actions.notice && <Banner {...actions.notice} />}
        {isPayingTwice && (
          <Banner
            tone="info"
            title="Your subscription still renews"
            message="Lifetime does not cancel it. Cancel it in the store so that you don’t pay twice."
            action={{ label: 'Manage', onPress: actions.manageSubscription }}
          />
        )}
        <ProHero plan={plan} hasBannerAbove={actions.notice !== null} />
        <View style={styles.content}>
          <ProBenefits />
          {!hasLifetime && (
            <ProductOptions
              products={products}
              plan={plan}
              selectedId={selected?.id}
              onSelect={setChosenId}
              isDisabled={actions.isWaiting}
            />
          )}
          <View>
            <Text variant="caption" color="textTertiary">
              {!hasLifetime && 'Subscriptions renew until cancelled in the store. '}
              Backup, restore, deletion and JSON export are always free.
            </Text>
            <ProLinks
              links={[
                { label: 'Privacy', onPress: openPrivacy },
                { label: 'Terms of use', onPress: actions.openTerms },
                { label: 'Manage subscription', onPress: actions.manageSubscription },
              ]}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

function WaitingButtons({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <ButtonStack>
      <Button label="Waiting for the store" isBusy onPress={onCancel} />
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </ButtonStack>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 16 },
  warning: { textAlign: 'center' },
});
