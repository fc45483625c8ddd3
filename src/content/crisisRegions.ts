import { getCountry } from 'countries-and-timezones';
import type { CrisisRegion } from '../domain/crisis';
import { foldQuery } from '../domain/diary/search';
import regionsByCode from './crisis-lines.json';

/** The CLDR code for an unknown region, stored when the user's country is not listed. */
export const UNLISTED_COUNTRY_CODE = 'ZZ';

const SEARCH_ALIASES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, United States of America',
};

const CRISIS_REGIONS: readonly CrisisRegion[] = Object.entries(regionsByCode).map(
  ([code, region]) => ({ code, ...region }),
);

/** An unlisted `code` gives a region without numbers, never another country's. */
export function getCrisisRegion(code: string): CrisisRegion {
  const listedRegion = CRISIS_REGIONS.find(region => region.code === code);
  if (listedRegion) {
    return listedRegion;
  }
  return { code, country: getCountry(code)?.name ?? 'your country', emergency: null, lines: [] };
}

/** Returns the matching regions in alphabetical order; an empty `query` matches all. */
export function searchCrisisRegions(query: string): CrisisRegion[] {
  const foldedQuery = foldQuery(query);
  return CRISIS_REGIONS.map(region => ({
    region,
    names: foldQuery(`${region.country} ${SEARCH_ALIASES[region.code] ?? ''}`),
  }))
    .filter(({ names }) => names.includes(foldedQuery))
    .sort((left, right) => (left.names < right.names ? -1 : 1))
    .map(({ region }) => region);
}
