import { exceedsStock, type CartLine } from '@marketplace/contract/cart';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { heldInCart, stepped, useSetQuantity } from '../../api/cart';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { showToast } from '../../lib/toasts';
import { AppText, ErrorText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { useLargeText } from '../ui/largeText';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row, Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { CapNotice } from './CapNotice';
import { Stepper } from './Stepper';

interface Props {
  line: CartLine;
  /** Nothing follows it in its box. */
  isLast: boolean;
}

export const CartRow = memo(function CartRow({ line, isLast }: Props): ReactNode {
  const { t, euros } = useLocale();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const isLarge = useLargeText();
  // A toast, because a line that is being removed has no row to show it in.
  const change = useSetQuantity(({ message }) => showToast(message, 'failure'));
  const { productId, title, quantity, unavailable } = line;
  const setQuantity = (wanted: number): void => change.mutate({ productId, quantity: wanted });

  return (
    <Stack gap="sm" style={!isLast && styles.ruled}>
      <Row gap="xs">
        <Touchable
          role="link"
          style={styles.product(isLarge)}
          onPress={() => navigation.navigate('Product', { id: productId })}
        >
          <Thumbnail isPublic photo={line.cover} />
          <Stack fill={!isLarge} gap="xs">
            <AppText numberOfLines={isLarge ? 4 : 2} color={unavailable ? 'muted' : 'text'}>
              {title}
            </AppText>
            {unavailable ? (
              <Row>
                <Badge tone="danger" label={t('cart.unavailable')} />
              </Row>
            ) : (
              <AppText size="small" color="muted">
                {t('cart.each', { price: line.unitPriceCents })}
              </AppText>
            )}
          </Stack>
        </Touchable>
        {(unavailable || quantity > 1) && (
          <IconButton
            icon="close"
            color="muted"
            label={t('cart.remove', { title })}
            disabled={!isOnline}
            onPress={() => setQuantity(0)}
          />
        )}
      </Row>
      {!unavailable && (
        <Row spread wrap>
          <Stepper
            removes
            title={title}
            value={quantity}
            disabled={!isOnline}
            onStep={(step) => setQuantity(stepped(heldInCart(productId), step))}
          />
          <AppText bold>{euros(line.unitPriceCents * quantity)}</AppText>
        </Row>
      )}
      {exceedsStock(line) ? (
        <ErrorText>{t('cart.fewerLeft', { stock: line.stock })}</ErrorText>
      ) : (
        <CapNotice cappedAt={change.data} />
      )}
    </Stack>
  );
});

const styles = StyleSheet.create((theme) => ({
  ruled: {
    paddingBottom: theme.space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
  },
  product: (stacked: boolean) => ({
    flex: 1,
    flexDirection: stacked ? 'column' : 'row',
    alignItems: stacked ? 'stretch' : 'center',
    gap: theme.space.md,
  }),
}));
