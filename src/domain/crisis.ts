import { getTimezone } from 'countries-and-timezones';
import * as v from 'valibot';

const phoneNumberSchema = v.pipe(v.string(), v.regex(/^\*?\d[\d -]*$/));

const crisisLineSchema = v.object({
  name: v.string(),
  call: v.nullable(phoneNumberSchema),
  text: v.nullable(phoneNumberSchema),
  textKeyword: v.nullable(v.string()),
  hours: v.nullable(v.string()),
});
export type CrisisLine = v.InferOutput<typeof crisisLineSchema>;

export const crisisRegionSchema = v.object({
  code: v.pipe(v.string(), v.length(2)),
  country: v.string(),
  emergency: v.nullable(phoneNumberSchema),
  lines: v.array(crisisLineSchema),
});
export type CrisisRegion = v.InferOutput<typeof crisisRegionSchema>;

const NAMES_WITH_ARTICLE =
  /^(United |Isle of|Caribbean |Netherlands|Philippines|Bahamas|Gambia)|(Islands|Republic|Territories)$/;

/**
 * Lists the countries whose numbers to show. Android reports the country of the UI language, so
 * a time zone that belongs only to other countries puts its principal country first.
 */
export function detectCountryCodes(deviceCountry: string, timeZone: string): string[] {
  const zoneCountries: readonly string[] = getTimezone(timeZone)?.countries ?? [];
  const [principalCountry] = zoneCountries;
  return principalCountry === undefined || zoneCountries.includes(deviceCountry)
    ? [deviceCountry]
    : [principalCountry, deviceCountry];
}

export function formatCountryInSentence(country: string): string {
  return NAMES_WITH_ARTICLE.test(country) ? `the ${country}` : country;
}

function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/[ -]/g, '');
}

export function buildCallUrl(phoneNumber: string): string {
  return `tel:${toDialString(phoneNumber)}`;
}

export function buildTextUrl(phoneNumber: string, keyword: string | null, os: string): string {
  const url = `sms:${toDialString(phoneNumber)}`;
  // iOS Messages reads the body after "&"; Android follows RFC 5724 and reads it after "?".
  const separator = os === 'ios' ? '&' : '?';
  return keyword === null ? url : `${url}${separator}body=${encodeURIComponent(keyword)}`;
}
