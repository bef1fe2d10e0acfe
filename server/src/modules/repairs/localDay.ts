import type { Country } from '@marketplace/contract/countries';

// Every other country that we serve keeps Central European Time.
const otherZones: Record<string, Country[]> = {
  'Atlantic/Reykjavik': ['IS'],
  'Europe/London': ['GB', 'IE', 'PT'],
  'Europe/Helsinki': ['BG', 'CY', 'EE', 'FI', 'GR', 'LT', 'LV', 'RO'],
};

/** The calendar day in a country, as `YYYY-MM-DD`. Just after midnight it is not yet UTC's. */
export function dayIn(country: Country, moment: Date): string {
  const [timeZone = 'Europe/Brussels'] =
    Object.entries(otherZones).find(([, countries]) => countries.includes(country)) ?? [];
  // Swedish writes its dates the ISO way.
  return moment.toLocaleDateString('sv', { timeZone });
}
