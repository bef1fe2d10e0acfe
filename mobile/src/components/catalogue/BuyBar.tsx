import type { Product } from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { usePutInCart } from '../../api/cart';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { showToast } from '../../lib/toasts';
import { CapNotice } from '../cart/CapNotice';
import { Stepper } from '../cart/Stepper';
import { ErrorText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { OfflineReason } from '../ui/States';

export function BuyBar({ product }: { product: Product }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [quantity, setQuantity] = useState(1);
  const put = usePutInCart();
  const soldOut = product.stock === 0;

  function onAdded(cappedAt: number | null): void {
    setQuantity(1);
    if (cappedAt === null) showToast(t('cart.added'));
  }

  return (
    <>
      <CapNotice cappedAt={put.data} />
      <ErrorText centered>{put.error?.message}</ErrorText>
      <Row wrap>
        {!soldOut && (
          <Stepper
            title={product.title}
            value={quantity}
            onStep={(step) => setQuantity(quantity + step)}
          />
        )}
        <Button
          label={t(soldOut ? 'products.soldOut' : 'cart.add')}
          disabled={soldOut || !isOnline}
          busy={put.isPending}
          style={styles.add}
          onPress={() => put.mutate({ productId: product.id, quantity }, { onSuccess: onAdded })}
        />
      </Row>
      {put.isSuccess && (
        <Button
          kind="outline"
          label={t('cart.open')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true })}
        />
      )}
      <OfflineReason />
    </>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
