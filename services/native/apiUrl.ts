import { parseApiUrl } from '@/utils/parseApiUrl';

/** Returns the production backend's URL. Throws when the setting is missing or not HTTPS. */
export function getApiUrl(): string {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}
