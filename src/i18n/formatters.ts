import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceLocale } from '../services/appServices';
import { useServices } from '../services/ServicesContext';

const METERS_PER_MILE = 1_609.344;
const BYTES_PER_KILOBYTE = 1_024;
const REGION_SUBTAG_PATTERN = /-([A-Z]{2}|\d{3})\b/;

export interface Formatters {
  /** The app's language with the device's region, such as `es-US`. */
  locale: string;
  formatDate(date: Date | string, options: Intl.DateTimeFormatOptions): string;
  /** How long ago `date` was, such as "5 min ago". */
  formatAge(date: string): string;
  formatDistance(meters: number): string;
  formatFileSize(sizeBytes: number): string;
}

export function createFormatters(language: string, device: DeviceLocale): Formatters {
  const locale = language + (REGION_SUBTAG_PATTERN.exec(device.languageTag)?.[0] ?? '');
  const formatQuantity = (value: number, unit: string): string =>
    `${value.toLocaleString(locale, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${unit}`;
  const formatDate: Formatters['formatDate'] = (date, options) =>
    new Intl.DateTimeFormat(locale, options).format(new Date(date));

  function formatAge(date: string): string {
    const minutes = differenceInMinutes(new Date(), date);
    const hours = differenceInHours(new Date(), date);
    if (minutes < 1) return t('common.age.justNow');
    if (hours < 1) return t('common.age.minutes', { count: minutes });
    if (hours < 24) return t('common.age.hours', { count: hours });
    if (isYesterday(date)) return t('common.age.yesterday');
    return formatDate(date, {
      month: 'short',
      day: 'numeric',
      year: isThisYear(date) ? undefined : 'numeric',
    });
  }

  function formatDistance(meters: number): string {
    if (!device.usesMetricSystem)
      return formatQuantity(Math.max(meters / METERS_PER_MILE, 0.1), 'mi');
    const roundedMeters = Math.round(meters / 10) * 10;
    return roundedMeters < 1_000
      ? formatQuantity(roundedMeters, 'm')
      : formatQuantity(meters / 1_000, 'km');
  }

  function formatFileSize(sizeBytes: number): string {
    const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
    return kilobytes < 1_000
      ? formatQuantity(kilobytes, 'KB')
      : formatQuantity(kilobytes / BYTES_PER_KILOBYTE, 'MB');
  }

  return { locale, formatDate, formatAge, formatDistance, formatFileSize };
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const { getDeviceLocale } = useServices();
  return useMemo(() => createFormatters(language, getDeviceLocale()), [getDeviceLocale, language]);
}
