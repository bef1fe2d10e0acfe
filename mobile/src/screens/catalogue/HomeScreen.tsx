import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFeaturedProducts } from '../../api/products';
import { ProductGrid } from '../../components/catalogue/ProductGrid';
import { CategoryStrip } from '../../components/home/CategoryStrip';
import { SearchBar } from '../../components/home/SearchBar';
import { Services } from '../../components/home/Services';
import { Heading } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Row, Stack } from '../../components/ui/Stack';
import { useLocale } from '../../lib/i18n';
import { useRefetchOnFocus } from '../../lib/useRefetchOnFocus';

export default function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const featured = useFeaturedProducts();
  useRefetchOnFocus(featured);
  return (
    <Screen scrolls={false}>
      <ProductGrid
        query={featured}
        empty={{ icon: 'storefront-outline', title: t('home.empty'), hint: t('home.emptyHint') }}
        header={
          <Stack>
            <SearchBar />
            <CategoryStrip />
            <Services />
            <Row spread wrap>
              <Heading size="heading">{t('home.featured')}</Heading>
              <Button
                compact
                kind="link"
                label={t('home.seeAll')}
                onPress={() => navigation.navigate('Search', {})}
              />
            </Row>
          </Stack>
        }
      />
    </Screen>
  );
}
