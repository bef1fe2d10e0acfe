import type { ProductSummary } from '@marketplace/contract/products';
import type { ReactElement, ReactNode } from 'react';
import { useWishlist } from '../../api/wishlist';
import { useBrowseAction } from '../../components/search/useBrowseAction';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { WishlistRow } from '../../components/wishlist/WishlistRow';
import { useLocale } from '../../lib/i18n';

const renderRow = ({ item }: { item: ProductSummary }): ReactElement => (
  <WishlistRow product={item} />
);

export default function WishlistScreen(): ReactNode {
  const { t } = useLocale();
  const browse = useBrowseAction();
  return (
    <Screen scrolls={false}>
      <PagedList
        query={useWishlist()}
        renderItem={renderRow}
        empty={{
          icon: 'heart-outline',
          title: t('wishlist.empty'),
          hint: t('wishlist.emptyHint'),
          action: browse,
        }}
      />
    </Screen>
  );
}
