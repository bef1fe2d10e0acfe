import type { ProductSummary } from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useOwnProducts } from '../../api/products';
import { useLocale } from '../../lib/i18n';
import { ProductRow } from '../catalogue/ProductRow';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/PagedList';

const OwnRow = memo(function OwnRow({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, stock } = product;
  return (
    <ProductRow
      product={product}
      subtitle={stock > 0 ? t('products.inStock', { stock }) : undefined}
      onPress={() => navigation.navigate('EditProduct', { id })}
    />
  );
});

const renderRow = ({ item }: { item: ProductSummary }): ReactElement => <OwnRow product={item} />;

/** My store's Products tab. */
export function OwnProducts(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useOwnProducts()}
      renderItem={renderRow}
      header={
        <Button
          icon="add"
          label={t('products.add')}
          onPress={() => navigation.navigate('NewProduct')}
        />
      }
      empty={{ icon: 'cube-outline', title: t('products.none'), hint: t('products.noneHint') }}
    />
  );
}
