import type { Country } from '@marketplace/contract/countries';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../lib/i18n';
import { Chip, ChipGroup } from '../ui/Chips';
import { countryOptions } from '../ui/CountryField';
import { Row, Stack } from '../ui/Stack';

interface Props {
  value: Country | undefined;
  onChange: (country: Country | undefined) => void;
}

export function CountryOptions({ value, onChange }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  return (
    <ChipGroup<Country | 'all'>
      label={t('storePicker.country')}
      options={[{ value: 'all', label: t('storePicker.allCountries') }, ...countryOptions(locale)]}
      value={value ?? 'all'}
      onChange={(choice) => onChange(choice === 'all' ? undefined : choice)}
    />
  );
}

/** A chip that opens the countries beneath it, the device's own first. */
export function CountryFilter({ value, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);

  return (
    <Stack gap="sm">
      <Row>
        <Chip
          label={t(value ? `countries.${value}` : 'storePicker.allCountries')}
          icon={open ? 'chevron-up' : 'chevron-down'}
          selected={value !== undefined}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <CountryOptions
          value={value}
          onChange={(country) => {
            onChange(country);
            setOpen(false);
          }}
        />
      )}
    </Stack>
  );
}
