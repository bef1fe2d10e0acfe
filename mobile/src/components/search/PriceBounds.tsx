import { formatAmount } from '@marketplace/contract/money';
import { problem } from '@marketplace/contract/problems';
import { priceFilterRange } from '@marketplace/contract/products';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';
import type { ProductSearch } from '../../api/products';
import { useLocale } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { PriceField, typedPrice } from '../ui/PriceField';
import { Columns, Stack } from '../ui/Stack';
import { bind, useSchemaForm } from '../ui/useSchemaForm';

type Bounds = Pick<ProductSearch, 'minCents' | 'maxCents'>;

const bound = z
  .string()
  .transform((typed): string | undefined => typed.trim() || undefined)
  .pipe(typedPrice(priceFilterRange).optional());

const schema = z
  .object({ minCents: bound, maxCents: bound })
  .refine(({ minCents = 0, maxCents = Infinity }) => !(minCents > maxCents), {
    path: ['maxCents'],
    error: problem('search.boundsReversed'),
  });

interface Props {
  value: Bounds;
  onChange: (bounds: Bounds) => void;
}

export function PriceBounds({ value, onChange }: Props): ReactNode {
  const { t, language } = useLocale();
  const written = (cents: number | undefined): string =>
    cents === undefined ? '' : formatAmount(cents, language);
  const { form, submission } = useSchemaForm({
    schema,
    defaultValues: { minCents: written(value.minCents), maxCents: written(value.maxCents) },
    onSubmit: ({ minCents, maxCents }) => Promise.resolve(onChange({ minCents, maxCents })),
  });

  return (
    <Stack gap="sm" style={styles.form}>
      <Columns>
        {(['minCents', 'maxCents'] as const).map((name) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <PriceField
                label={t(name === 'minCents' ? 'search.lowest' : 'search.highest')}
                range={priceFilterRange}
                onSubmitEditing={submission.submit}
                {...bind(field)}
              />
            )}
          </form.Field>
        ))}
      </Columns>
      <Button kind="ink" label={t('search.apply')} onPress={submission.submit} />
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  form: { maxWidth: theme.size.form },
}));
