// The names and codes of regions and countries, which qualify a town in a query.

import { allCountries } from 'country-region-data';

const COUNTRY_ALIASES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain',
  US: 'USA of America',
};

const regionCodesByCountry = new Map<string, Map<string, string>>(
  allCountries.map(([, countryCode, regions]) => [
    countryCode,
    new Map(regions),
  ])
);

function translateCountryName(countryCode: string, language: string) {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(
    countryCode
  );
}

/** The ISO 3166-2 code without its country, such as "BC" or "NSW". */
export function findRegionCode(
  countryCode: string,
  regionName: string
): string | undefined {
  return regionCodesByCountry.get(countryCode)?.get(regionName);
}

function joinCountryNames(countryCode: string): string {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();

  return [
    countryCode,
    COUNTRY_ALIASES[countryCode],
    translateCountryName(countryCode, 'en'),
    translateCountryName(countryCode, language),
  ].join(' ');
}

/** Each country's code, aliases, and name in English and its main language. */
export const COUNTRY_NAMES_BY_CODE = new Map<string, string>(
  allCountries.map(([, code]) => [code, joinCountryNames(code)])
);
