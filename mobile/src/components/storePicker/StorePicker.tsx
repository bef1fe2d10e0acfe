import type { Country } from '@marketplace/contract/countries';
import type { Store, StoreService } from '@marketplace/contract/stores';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useRecentStores, useStores } from '../../api/stores';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale } from '../../lib/i18n';
import { Heading } from '../ui/AppText';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { RowsSkeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { CountryFilter } from './CountryFilter';
import { StoreRow } from './StoreRow';

interface Props {
  service: StoreService;
  onChoose: (store: Store) => void;
  onClose: () => void;
}

export function StorePicker({ onClose, ...props }: Props): ReactNode {
  const { t } = useLocale();
  // The search has its own state: a phone's sheet passes its children on a frame late.
  return (
    <Sheet tall title={t('storePicker.title')} onClose={onClose}>
      <StoreSearch {...props} />
    </Sheet>
  );
}

function StoreSearch({ service, onChoose }: Omit<Props, 'onClose'>): ReactNode {
  const { t } = useLocale();
  const [q, setQ] = useState('');
  const [country, setCountry] = useState<Country>();
  const stores = useStores({ accepts: service, q, country, near: deviceCountry() });
  const { data: recent = [] } = useRecentStores(service);
  const renderStore = useCallback(
    ({ item }: { item: Store }) => <StoreRow store={item} onChoose={onChoose} />,
    [onChoose],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('storePicker.search')} onPause={setQ} />
      </View>
      <PagedList
        query={stores}
        renderItem={renderStore}
        skeleton={<RowsSkeleton leading={44} />}
        empty={{
          icon: 'storefront-outline',
          title: t('storePicker.none'),
          hint: t('storePicker.noneHint'),
        }}
        header={
          <Stack>
            <CountryFilter value={country} onChange={setCountry} />
            {!q && !country && recent.length > 0 && (
              <>
                <View>
                  <Heading size="body">{t('storePicker.recent')}</Heading>
                  {recent.map((item) => (
                    <StoreRow key={item.id} store={item} onChoose={onChoose} />
                  ))}
                </View>
                <Heading size="body">{t('storePicker.all')}</Heading>
              </>
            )}
          </Stack>
        }
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.xs },
}));
