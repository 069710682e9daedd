import { getCalendars, getLocales } from 'expo-localization';

/** Read once: the formatters that use it are cached, because Hermes builds them slowly. */
export const DEVICE_LOCALE = getLocales()[0].languageTag;

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
