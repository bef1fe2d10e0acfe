import type { ProductSummary } from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useSetWishlisted } from '../../api/wishlist';
import { useLocale } from '../../lib/i18n';
import { useOnline } from '../../lib/online';
import { ProductRow } from '../catalogue/ProductRow';
import { IconButton } from '../ui/Button';
import { useLargeText } from '../ui/largeText';
import { Row, Stack } from '../ui/Stack';
import { SwipeAway } from './SwipeAway';

/** A swipe to the left removes it, and so does its heart, for those who cannot swipe. */
export const WishlistRow = memo(function WishlistRow({
  product,
}: {
  product: ProductSummary;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const setWishlisted = useSetWishlisted();
  const isLarge = useLargeText();
  const { id, title } = product;
  const remove = (): void => setWishlisted(id, false);

  return (
    <SwipeAway enabled={isOnline} onAway={remove}>
      <Row gap="xs" style={styles.row(isLarge)}>
        <Stack fill>
          <ProductRow product={product} onPress={() => navigation.navigate('Product', { id })} />
        </Stack>
        <IconButton
          icon="heart"
          color="danger"
          label={t('wishlist.remove', { title })}
          disabled={!isOnline}
          style={isLarge && styles.underThumbnail}
          onPress={remove}
        />
      </Row>
    </SwipeAway>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (tall: boolean) => ({
    alignItems: tall ? 'flex-start' : 'center',
    minHeight: tall ? theme.size.thumbnail + theme.size.target + 2 * theme.space.md : undefined,
    backgroundColor: theme.colors.background,
  }),
  // Large text needs the row's whole width.
  underThumbnail: {
    position: 'absolute',
    top: theme.space.md + theme.size.thumbnail,
    width: theme.size.thumbnail,
  },
}));
