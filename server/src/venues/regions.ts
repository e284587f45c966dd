import { allCountries } from 'country-region-data';
import { groupBy, once } from 'es-toolkit';
import type { Area } from '../db/schema/venues.js';
import { normalizeName } from './names.js';

/** Countries whose cities are customarily qualified by a state or province. */
const FEDERAL_COUNTRY_CODES = ['US', 'CA', 'AU'];
const INFORMAL_COUNTRY_NAMES: Record<string, string[]> = {
  GB: ['UK', 'England', 'Scotland', 'Wales'],
  KR: ['Korea'],
  US: ['USA'],
};

/** A country, or a state within it. */
export interface Region {
  countryCode: string;
  regionCode?: string;
}

const COUNTRY_NAME_TABLES = ['en', 'ja', 'ko'].map(
  locale => new Intl.DisplayNames(locale, { type: 'region' }),
);

export function listCountryNames(countryCode: string): string[] {
  const names = COUNTRY_NAME_TABLES.flatMap(table => table.of(countryCode) ?? []);
  return [...names, ...(INFORMAL_COUNTRY_NAMES[countryCode] ?? [])];
}

const getRegionsByKey = once(() => {
  const entries = allCountries.flatMap(([, countryCode, states]) => {
    const names = [countryCode, ...listCountryNames(countryCode)];
    const stateEntries = states.flatMap(([stateName, stateCode]) => {
      // GeoNames uses the postal codes of states only in the United States.
      const regionCode = countryCode === 'US' ? stateCode : undefined;
      return [stateName, stateCode].map(name => ({ name, countryCode, regionCode }));
    });
    return [
      ...names.map(name => ({ name, countryCode })),
      ...(FEDERAL_COUNTRY_CODES.includes(countryCode) ? stateEntries : []),
    ];
  });
  return new Map(Object.entries(groupBy(entries, ({ name }) => normalizeName(name))));
});

/** The countries and states whose normalized name or code is `key`. */
export function findRegions(key: string): Region[] {
  return getRegionsByKey().get(key) ?? [];
}

export function isInRegion(area: Area, { countryCode, regionCode }: Region): boolean {
  return area.countryCode === countryCode && (!regionCode || area.regionCode === regionCode);
}
