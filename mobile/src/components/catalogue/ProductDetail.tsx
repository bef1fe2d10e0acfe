import type { Product } from '@marketplace/contract/products';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/account';
import { useLocale } from '../../lib/i18n';
import { ShippingFact } from '../cart/Totals';
import { ChatButton } from '../chat/ChatButton';
import { DealLayout } from '../deals/DealLayout';
import { Gallery } from '../deals/Gallery';
import { StoreLine } from '../deals/StoreLine';
import { AppText, Heading } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FactsBox } from '../ui/FactsBox';
import { Screen } from '../ui/Screen';
import { Bone, Skeleton } from '../ui/Skeleton';
import { Row, Stack } from '../ui/Stack';
import { Heart } from '../wishlist/Heart';
import { BuyBar } from './BuyBar';
import { Cover } from './Cover';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <DealLayout picture={<Bone height="square" />}>
        <Bone width="70%" height={32} />
        <Bone width="30%" height={24} />
        <Bone height={120} />
      </DealLayout>
    </Skeleton>
  );
}

export function ProductDetail({ product }: { product: Product }): ReactNode {
  const { t, euros } = useLocale();
  const navigation = useNavigation();
  const { id, title, description, photos, stock, store } = product;
  const isOwn = useAccount().storeId === store.id;
  const edit = (): void => navigation.navigate('EditProduct', { id });

  return (
    <Screen
      width="grid"
      footer={
        isOwn ? (
          <Button kind="ink" label={t('products.editTitle')} onPress={edit} />
        ) : (
          <BuyBar product={product} />
        )
      }
    >
      <DealLayout
        picture={photos.length > 0 ? <Gallery isPublic photos={photos} /> : <Cover photo={null} />}
      >
        <Stack gap="xs">
          <Heading size="title">{title}</Heading>
          <Row>
            <Stack fill gap="xs">
              <AppText size="heading" bold>
                {euros(product.priceCents)}
              </AppText>
              <AppText size="small" color={stock > 0 ? 'success' : 'danger'}>
                {stock > 0 ? t('products.inStock', { stock }) : t('products.soldOut')}
              </AppText>
            </Stack>
            {!isOwn && <Heart product={product} />}
          </Row>
        </Stack>
        {description !== '' && (
          <FactsBox title={t('products.description')}>
            <AppText selectable>{description}</AppText>
          </FactsBox>
        )}
        <FactsBox title={t('products.soldBy')}>
          <StoreLine store={store} />
          <ShippingFact cents={store.shippingCents} />
          {!isOwn && (
            <ChatButton contextType="product" contextId={id} label={t('products.messageStore')} />
          )}
        </FactsBox>
      </DealLayout>
    </Screen>
  );
}
