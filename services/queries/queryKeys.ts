import type { QueryKey } from '@tanstack/react-query';

/** The first element of every query key. Invalidating a prefix invalidates each query under it. */
export const queryKeys = {
  worker: ['worker'],
  categories: ['categories'],
  availability: ['availability'],
  offers: ['offers'],
  currentJob: ['currentJob'],
  jobs: ['jobs'],
  routes: ['routes'],
  messages: ['messages'],
  invoices: ['invoices'],
  earnings: ['earnings'],
  payouts: ['payouts'],
  tickets: ['tickets'],
  locationUploadedAt: ['locationUploadedAt'],
  /** Permissions and other state that is read from the phone. */
  device: ['device'],
} as const;

const UNPERSISTED_PREFIXES: unknown[] = [...queryKeys.offers, ...queryKeys.device];

export function isPersistedQuery([prefix]: QueryKey): boolean {
  return !UNPERSISTED_PREFIXES.includes(prefix);
}
