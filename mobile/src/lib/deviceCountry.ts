import { countries, type Country } from '@marketplace/contract/countries';
import { getLocales } from 'expo-localization';

/** The device's region, if we serve it. */
export function deviceCountry(): Country | undefined {
  const regions = getLocales().map(({ regionCode }) => regionCode);
  return countries.find((country) => country === regions.find(Boolean));
}
