import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useProduct } from '../../api/products';
import { DetailSkeleton, ProductDetail } from '../../components/catalogue/ProductDetail';
import { useBrowseAction } from '../../components/search/useBrowseAction';
import { Screen } from '../../components/ui/Screen';
import { Awaiting, EmptyState } from '../../components/ui/States';
import { useLocale } from '../../lib/i18n';

export default function ProductScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useLocale();
  const browse = useBrowseAction();
  const query = useProduct(route.params.id);
  // A stored copy must not go on offering what the server has taken off sale.
  const isGone = query.error?.status === 404;
  if (query.data && !isGone) return <ProductDetail key={query.data.id} product={query.data} />;
  return (
    <Screen width="grid">
      {isGone ? (
        <EmptyState icon="eye-off-outline" title={t('products.gone')} action={browse} />
      ) : (
        <Awaiting query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
