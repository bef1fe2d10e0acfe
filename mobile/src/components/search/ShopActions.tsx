import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { IconButton } from '../ui/Button';
import { QuickSearch } from './QuickSearch';

/** The top bar's magnifier and its way to the wishlist. */
export function ShopActions(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [searching, setSearching] = useState(false);
  return (
    <>
      <IconButton icon="search" label={t('search.title')} onPress={() => setSearching(true)} />
      <IconButton
        icon="heart-outline"
        label={t('wishlist.title')}
        onPress={() => navigation.navigate('Wishlist')}
      />
      {searching && <QuickSearch onClose={() => setSearching(false)} />}
    </>
  );
}
