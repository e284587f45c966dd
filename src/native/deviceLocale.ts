import { getLocales, getTimeZone, usesMetricSystem, type Locale } from 'react-native-localize';
import type { DeviceLocale } from '../services/appServices';

export function getDeviceLocale(): DeviceLocale {
  // Both platforms report at least one locale.
  const { languageTag } = getLocales()[0] as Locale;
  return { languageTag, timeZone: getTimeZone(), usesMetricSystem: usesMetricSystem() };
}
