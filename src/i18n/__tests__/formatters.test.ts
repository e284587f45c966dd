import { createFormatters } from '../formatters';
import '../language';

const american = createFormatters('en', { languageTag: 'en-US', usesMetricSystem: false });
const spanish = createFormatters('es', { languageTag: 'es-ES', usesMetricSystem: true });

it.each([
  [483, '0.3 mi', '480 m'],
  [998, '0.6 mi', '1 km'],
  [1_540, '1 mi', '1,5 km'],
  [32_000, '20 mi', '32 km'],
])('formats %d meters as %s or %s', (meters, expectedImperial, expectedMetric) => {
  expect([american.formatDistance(meters), spanish.formatDistance(meters)]).toEqual([
    expectedImperial,
    expectedMetric,
  ]);
});

it.each([
  [300, '1 KB'],
  [217_088, '212 KB'],
  [1_153_434, '1.1 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(american.formatFileSize(sizeBytes)).toBe(expectedText);
});

it.each([
  ['2027-03-10T11:59:30', 'just now'],
  ['2027-03-10T11:55:00', '5 min ago'],
  ['2027-03-10T09:00:00', '3 h ago'],
  ['2027-03-09T08:00:00', 'yesterday'],
  ['2027-02-01T08:00:00', 'Feb 1'],
  ['2026-02-01T08:00:00', 'Feb 1, 2026'],
])('formats the age of %s as "%s" at noon on 10 March 2027', (date, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00') });

  expect(american.formatAge(date)).toBe(expectedText);
});

it("combines the app's language with the device's region", () => {
  expect(createFormatters('es', { languageTag: 'zh-Hant-TW' }).locale).toBe('es-TW');
});
