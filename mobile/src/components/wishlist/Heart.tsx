import type { Product } from '@marketplace/contract/products';
import type { ReactNode } from 'react';
import { useSetWishlisted } from '../../api/wishlist';
import { haptics } from '../../lib/haptics';
import { useLocale } from '../../lib/i18n';
import { IconButton } from '../ui/Button';

export function Heart({ product: { id, wishlisted } }: { product: Product }): ReactNode {
  const { t } = useLocale();
  const setWishlisted = useSetWishlisted();
  return (
    <IconButton
      role="checkbox"
      aria-checked={wishlisted}
      icon={wishlisted ? 'heart' : 'heart-outline'}
      color={wishlisted ? 'danger' : 'text'}
      label={t('wishlist.save')}
      onPress={() => {
        haptics.tap();
        setWishlisted(id, !wishlisted);
      }}
    />
  );
}
