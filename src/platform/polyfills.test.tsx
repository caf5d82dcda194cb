import { tzOffset } from '@date-fns/tz';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Makassar' }] }));

// Leaves only what Hermes implements on both iOS and Android.
beforeAll(() => {
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'supportedValuesOf']) {
    Reflect.deleteProperty(Intl, name);
  }
  Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
  jest.requireActual('./polyfills');
});

it.each([
  ['Asia/Jakarta', '2027-01-15T00:00:00Z', 420],
  ['Asia/Jayapura', '2027-01-15T00:00:00Z', 540],
  ['Asia/Kathmandu', '2027-01-15T00:00:00Z', 345],
  ['UTC', '2027-01-15T00:00:00Z', 0],
  ['America/New_York', '2027-03-14T06:59:00Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['America/St_Johns', '2027-01-15T00:00:00Z', -210],
])('offsets %s at %s by %i minutes', (timeZone, instant, expectedMinutes) => {
  expect(tzOffset(timeZone, new Date(instant))).toBe(expectedMinutes);
});

it('defaults to the time zone of the device', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Makassar');
});

it.each([
  ['en', 'one'],
  ['id', 'other'],
])('selects the %s plural category of 1', (language, expectedCategory) => {
  expect(new Intl.PluralRules(language).select(1)).toBe(expectedCategory);
});
