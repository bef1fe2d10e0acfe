import { countries, type Country } from '@marketplace/contract/countries';
import { useState, type ReactNode } from 'react';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale } from '../../lib/i18n';
import { Chip, ChipGroup, type ChipOption } from '../ui/Chips';
import { Row, Stack } from '../ui/Stack';

interface Props {
  value: Country | undefined;
  onChange: (country: Country | undefined) => void;
}

/** A chip that opens the countries beneath it, the device's own first. */
export function CountryFilter({ value, onChange }: Props): ReactNode {
  const { t, language } = useLocale();
  const [open, setOpen] = useState(false);

  function options(): ChipOption<Country | 'all'>[] {
    const home = deviceCountry();
    const named = countries
      .map((country) => ({ value: country, label: t(`countries.${country}`) }))
      .sort(
        (a, b) =>
          Number(b.value === home) - Number(a.value === home) ||
          a.label.localeCompare(b.label, language),
      );
    return [{ value: 'all', label: t('storePicker.allCountries') }, ...named];
  }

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
        <ChipGroup
          label={t('storePicker.country')}
          options={options()}
          value={value ?? 'all'}
          onChange={(choice) => {
            onChange(choice === 'all' ? undefined : choice);
            setOpen(false);
          }}
        />
      )}
    </Stack>
  );
}
