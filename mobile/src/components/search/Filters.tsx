import { productSorts } from '@marketplace/contract/products';
import { useState, type ReactNode } from 'react';
import { useCategories } from '../../api/categories';
import type { ProductSearch } from '../../api/products';
import { useLocale, type Locale } from '../../lib/i18n';
import { CountryOptions } from '../storePicker/CountryFilter';
import { Chip, ChipGroup } from '../ui/Chips';
import { FactsBox } from '../ui/FactsBox';
import { Row, Stack } from '../ui/Stack';
import { PriceBounds } from './PriceBounds';

export type FilterValues = Omit<ProductSearch, 'q'>;

const filterNames = ['category', 'price', 'country', 'sort'] as const;
type FilterName = (typeof filterNames)[number];

function priceLabel(
  { minCents: min, maxCents: max }: FilterValues,
  { t }: Locale,
): string | undefined {
  if (min === undefined) return max === undefined ? undefined : t('search.upTo', { max });
  return max === undefined ? t('search.from', { min }) : t('search.between', { min, max });
}

interface Props {
  value: FilterValues;
  onChange: (value: FilterValues) => void;
}

/** Chips that show what is chosen, and open their options beneath them. */
export function Filters({ value, onChange }: Props): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const { data: categories = [] } = useCategories('product');
  const [open, setOpen] = useState<FilterName>();

  function choose(change: Partial<FilterValues>): void {
    onChange({ ...value, ...change });
    setOpen(undefined);
  }

  const chosen: Record<FilterName, string | undefined> = {
    category: categories.find(({ id }) => id === value.categoryId)?.names[language],
    price: priceLabel(value, locale),
    country: value.country && t(`countries.${value.country}`),
    sort: value.sort === 'newest' ? undefined : t(`search.sorts.${value.sort}`),
  };

  const options: Record<FilterName, ReactNode> = {
    category: (
      <ChipGroup
        label={t('search.filters.category')}
        options={[
          { value: '', label: t('search.allCategories') },
          ...categories.map(({ id, names }) => ({ value: id, label: names[language] })),
        ]}
        value={value.categoryId ?? ''}
        onChange={(id) => choose({ categoryId: id || undefined })}
      />
    ),
    price: <PriceBounds value={value} onChange={choose} />,
    country: <CountryOptions value={value.country} onChange={(country) => choose({ country })} />,
    sort: (
      <ChipGroup
        label={t('search.filters.sort')}
        options={productSorts.map((sort) => ({ value: sort, label: t(`search.sorts.${sort}`) }))}
        value={value.sort}
        onChange={(sort) => choose({ sort })}
      />
    ),
  };

  return (
    <Stack gap="sm">
      <Row wrap>
        {filterNames.map((name) => (
          <Chip
            key={name}
            label={chosen[name] ?? t(`search.filters.${name}`)}
            icon={open === name ? 'chevron-up' : 'chevron-down'}
            selected={chosen[name] !== undefined}
            aria-expanded={open === name}
            onPress={() => setOpen(open === name ? undefined : name)}
          />
        ))}
      </Row>
      {open && <FactsBox key={open}>{options[open]}</FactsBox>}
    </Stack>
  );
}
