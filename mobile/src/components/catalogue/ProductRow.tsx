import type { ProductSummary } from '@marketplace/contract/products';
import type { ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Thumbnail } from '../ui/RemotePhoto';
import { Row } from '../ui/Stack';

interface Props {
  product: ProductSummary;
  subtitle?: string;
  onPress: () => void;
}

export function ProductRow({ product, subtitle, onPress }: Props): ReactNode {
  const { t, euros } = useLocale();
  return (
    <ListRow
      title={product.title}
      subtitle={subtitle}
      leading={<Thumbnail isPublic photo={product.cover} />}
      onPress={onPress}
    >
      <Row wrap>
        <AppText>{euros(product.priceCents)}</AppText>
        {product.stock === 0 && <Badge tone="danger" label={t('products.soldOut')} />}
        {!product.active && <Badge label={t('products.hidden')} />}
      </Row>
    </ListRow>
  );
}
