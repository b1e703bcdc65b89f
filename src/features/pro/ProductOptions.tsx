import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CircleAlertIcon } from '../../components/icons';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { PRODUCT_IDS } from '../../domain/entitlement';
import type { ProductId } from '../../domain/entitlement';
import type { StoreProduct } from '../../services/purchase-store';
import { createThemedStyles } from '../../theme/use-theme';
import { describeProduct, PRODUCT_NAMES } from './plan-text';
import type { Plan } from './plan-text';

interface ProductOptionsProps {
  /** Null while loading, and empty when the store gave no answer. */
  products: StoreProduct[] | null;
  plan: Plan;
  selectedId: ProductId | undefined;
  onSelect: (productId: ProductId) => void;
  isDisabled: boolean;
}

export function ProductOptions({
  products,
  plan,
  selectedId,
  onSelect,
  isDisabled,
}: ProductOptionsProps): ReactElement {
  const styles = useStyles();
  if (products === null) return <LoadingOptions />;
  if (products.length === 0) return <UnavailableOptions />;
  // The stores return products in no defined order.
  const sortedProducts = PRODUCT_IDS.flatMap((id) => products.filter((other) => other.id === id));
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {sortedProducts.map((product) => (
        <OptionRow
          key={product.id}
          title={PRODUCT_NAMES[product.id]}
          description={describeProduct(product, plan)}
          value={product.displayPrice}
          isSelected={product.id === selectedId}
          isDisabled={isDisabled}
          onSelect={() => {
            onSelect(product.id);
          }}
        />
      ))}
    </View>
  );
}

function LoadingOptions(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.list}>
      {PRODUCT_IDS.map((id) => (
        <View key={id} style={[styles.box, styles.placeholder]}>
          <View style={[styles.block, styles.titleBlock]} />
          <View style={styles.block} />
        </View>
      ))}
    </View>
  );
}

function UnavailableOptions(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={[styles.box, styles.unavailable]}>
      <Icon icon={CircleAlertIcon} color="textTertiary" size={28} />
      <Text font="semiBold" style={styles.centered}>
        No prices from the store
      </Text>
      <Text variant="detail" color="textSecondary" style={styles.centered}>
        Check your connection and that purchases are allowed on this device. The rest of the app
        works offline.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 8 },
  box: {
    justifyContent: 'center',
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  // The height of an `OptionRow`, so that nothing moves when the prices arrive.
  placeholder: { height: 66, paddingHorizontal: 16 },
  block: { width: '55%', height: 12, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  titleBlock: { width: '30%', height: 14 },
  unavailable: { alignItems: 'center', padding: 20 },
  centered: { textAlign: 'center' },
}));
