import { countries, type Country } from '@marketplace/contract/countries';
import { useState, type ReactNode } from 'react';
import { deviceCountry } from '../../lib/deviceCountry';
import { useLocale, type Locale } from '../../lib/i18n';
import { Chip, ChipGroup, type ChipOption } from './Chips';
import { FieldFrame } from './FieldFrame';
import { Row } from './Stack';

/** The countries by name, the device's own first. */
export function countryOptions({ t, language }: Locale): ChipOption<Country>[] {
  const home = deviceCountry();
  return countries
    .map((country) => ({ value: country, label: t(`countries.${country}`) }))
    .sort(
      (a, b) =>
        Number(b.value === home) - Number(a.value === home) ||
        a.label.localeCompare(b.label, language),
    );
}

interface Props {
  value: Country | undefined;
  onChange: (country: Country) => void;
  error: string | undefined;
}

/** A chip that opens the countries beneath it. */
export function CountryField({ value, onChange, error }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [open, setOpen] = useState(false);
  const label = t('storePicker.country');
  const chosen = t(value ? `countries.${value}` : 'app.choose');
  return (
    <FieldFrame label={label} error={error}>
      <Row>
        <Chip
          label={chosen}
          icon={open ? 'chevron-up' : 'chevron-down'}
          aria-label={`${label}: ${chosen}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <ChipGroup
          label={label}
          options={countryOptions(locale)}
          value={value}
          onChange={(country) => {
            onChange(country);
            setOpen(false);
          }}
        />
      )}
    </FieldFrame>
  );
}
