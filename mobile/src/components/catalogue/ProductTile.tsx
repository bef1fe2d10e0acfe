import type { ProductSummary } from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAccount } from '../../api/account';
import { usePutInCart } from '../../api/cart';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { showToast } from '../../lib/toasts';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { Cover } from './Cover';

function TileAction({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { storeId } = useAccount();
  const put = usePutInCart();
  const { id } = product;

  if (product.storeId === storeId) {
    const edit = (): void => navigation.navigate('EditProduct', { id });
    return <Button compact kind="outline" label={t('products.edit')} onPress={edit} />;
  }
  const soldOut = product.stock === 0;
  return (
    <Button
      compact
      label={t(soldOut ? 'products.soldOut' : 'cart.add')}
      disabled={soldOut || !isOnline}
      // A list reuses this button for other products as it scrolls.
      busy={put.isPending && put.variables.productId === id}
      onPress={() =>
        void put.mutateAsync({ productId: id, quantity: 1 }).then(
          (stock) =>
            stock ? showToast(t('cart.capped', { stock }), 'info') : showToast(t('cart.added')),
          ({ message }: Error) => showToast(message, 'failure'),
        )
      }
    />
  );
}

export const ProductTile = memo(function ProductTile({
  product,
}: {
  product: ProductSummary;
}): ReactNode {
  const { euros } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.tile}>
      <Touchable role="link" onPress={() => navigation.navigate('Product', { id: product.id })}>
        <Cover photo={product.cover} />
        <AppText numberOfLines={1} style={styles.title}>
          {product.title}
        </AppText>
        <AppText bold>{euros(product.priceCents)}</AppText>
      </Touchable>
      <TileAction product={product} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  tile: { gap: theme.space.sm, paddingHorizontal: theme.space.xs, paddingBottom: theme.space.xl },
  title: { marginTop: theme.space.sm },
}));
