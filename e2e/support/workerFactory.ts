import { randomUUID } from 'node:crypto';

import type { components } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import { createApiClient, type ApiClient } from './apiClient';
import type { Backend } from './backend';
import { START_POSITION } from './positions';

type Category = components['schemas']['ServiceCategory'];

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  client: ApiClient;
}

export interface TestWorker extends TestAccount {
  category: Category;
}

interface WorkerOptions {
  email?: string;
  name?: string;
  /** Defaults to a new category, so that only jobs requested for this worker reach it. */
  category?: Category;
  radiusKm?: number;
  position?: Coordinates;
  isOnline?: boolean;
}

const DEFAULT_CATEGORY = {
  name: 'Lighting',
  icon: 'flash',
  baseFee: 500,
  hourlyRate: 2000,
  minMinutes: 60,
  taxRatePct: 10,
};

export function createEmail(): string {
  return `worker-${randomUUID().slice(0, 8)}@example.com`;
}

export function createWorkerFactory(backend: Backend) {
  const publicClient = createApiClient(backend.apiUrl);

  function createCategory(overrides: Partial<Category> = {}): Promise<Category> {
    const category = { ...DEFAULT_CATEGORY, ...overrides };
    return backend.backOffice.post('/api/back-office/categories', category);
  }

  /** Signs in with a mailed code. A new `email` gives an account with no profile. */
  async function createSession(email = createEmail()): Promise<TestAccount> {
    await publicClient.post('/api/auth/codes', { email });
    const code = await backend.readSignInCode(email);
    const { token, worker } = await publicClient.post('/api/auth/sessions', { email, code });
    return { id: worker.id, email, token, client: createApiClient(backend.apiUrl, token) };
  }

  async function createWorker(options: WorkerOptions = {}): Promise<TestWorker> {
    const { name = 'Marlon', radiusKm = 10, position = START_POSITION, isOnline = true } = options;
    const category = options.category ?? (await createCategory());
    const account = await createSession(options.email);
    await account.client.patch('/api/me', { name, skills: [category.id], radiusKm });
    if (isOnline) {
      await account.client.put('/api/me/location', { lat: position.lat, lng: position.lng });
      await account.client.put('/api/me/status', { status: 'online' });
    }
    return { ...account, category };
  }

  return { createCategory, createSession, createWorker };
}
