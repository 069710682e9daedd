import type { Coordinates } from '@/types/geo';

import { browserTokenStore } from './browserTokenStore';

/** Returns the site of the signed-in worker's active job, or null when there is none. */
export async function fetchJobSite(apiUrl: string): Promise<Coordinates | null> {
  const token = await browserTokenStore.getToken();
  if (!token) return null;

  const response = await fetch(`${apiUrl}/api/jobs?state=active`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`GET /api/jobs returned status ${response.status}`);

  const { items }: { items: Coordinates[] } = await response.json();
  const [job] = items;
  return job ? { lat: job.lat, lng: job.lng } : null;
}
