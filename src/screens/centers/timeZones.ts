import { rawTimeZones } from '@vvo/tzdb';

import { createSearchMatcher, normalizeSearchText } from '@/utils/text';

export interface TimeZoneOption {
  /** The IANA name. */
  id: string;
  description: string;
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ');
}

/** Finds time zones by IANA name, country or city. */
export function searchTimeZones(search: string): TimeZoneOption[] {
  const matchesSearch = createSearchMatcher(search);
  return rawTimeZones
    .filter(({ group, countryName, mainCities }) =>
      matchesSearch(
        normalizeSearchText(formatTimeZone([...group, countryName, ...mainCities].join(' '))),
      ),
    )
    .map(({ name, countryName, mainCities }) => ({
      id: name,
      description: [countryName, ...mainCities].filter(Boolean).join(', '),
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}
