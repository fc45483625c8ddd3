import { searchCrisisRegions } from '../../src/content/crisisRegions';
import { buildCallUrl, buildTextUrl, detectCountryCodes } from '../../src/domain/crisis';

test.each([
  ['US', 'Asia/Kolkata', ['IN', 'US']],
  ['US', 'Asia/Calcutta', ['IN', 'US']],
  ['US', 'Europe/Berlin', ['DE', 'US']],
  ['US', 'UTC', ['US']],
  ['US', 'Unknown/Zone', ['US']],
  ['JE', 'Europe/London', ['JE']],
])('country %s in zone %s gives %j', (country, timeZone, expected) => {
  expect(detectCountryCodes(country, timeZone)).toEqual(expected);
});

test.each([
  ['*4141', 'tel:*4141'],
  ['000', 'tel:000'],
  ['0800 999-0091', 'tel:08009990091'],
])('%s is dialled as %s', (phoneNumber, expected) => {
  expect(buildCallUrl(phoneNumber)).toBe(expected);
});

test.each([
  ['ios', 'SHOUT', 'sms:85258&body=SHOUT'],
  ['android', 'SHOUT', 'sms:85258?body=SHOUT'],
  ['android', null, 'sms:85258'],
])('on %s with keyword %s the URL is %s', (os, keyword, expected) => {
  expect(buildTextUrl('85258', keyword, os)).toBe(expected);
});

test.each([
  [' SCOTLAND ', 'GB'],
  ["cote d'ivoire", 'CI'],
  ['usa', 'US'],
])('searching for %j finds %s', (query, code) => {
  expect(searchCrisisRegions(query).map(region => region.code)).toEqual([code]);
});
