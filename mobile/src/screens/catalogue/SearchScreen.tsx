import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useProducts } from '../../api/products';
import { ProductGrid } from '../../components/catalogue/ProductGrid';
import { Filters, type FilterValues } from '../../components/search/Filters';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { Stack } from '../../components/ui/Stack';
import { useLocale } from '../../lib/i18n';

type Start = { q?: string; categoryId?: string };

function Results({ start, onClear }: { start: Start; onClear: () => void }): ReactNode {
  const { t } = useLocale();
  const [q, setQ] = useState(start.q ?? '');
  const [filters, setFilters] = useState<FilterValues>({
    categoryId: start.categoryId,
    sort: 'newest',
  });
  return (
    <ProductGrid
      query={useProducts({ ...filters, q })}
      header={
        <Stack gap="sm">
          <SearchField label={t('search.field')} initial={q} onPause={setQ} />
          <Filters value={filters} onChange={setFilters} />
        </Stack>
      }
      empty={{
        icon: 'search',
        title: t('search.none'),
        hint: t('search.noneHint'),
        action: { label: t('search.clear'), onPress: onClear },
      }}
    />
  );
}

export default function SearchScreen({ route }: StaticScreenProps<Start | undefined>): ReactNode {
  const [clearings, setClearings] = useState(0);
  return (
    <Screen scrolls={false}>
      <Results
        key={clearings}
        start={(clearings === 0 && route.params) || {}}
        onClear={() => setClearings(clearings + 1)}
      />
    </Screen>
  );
}
