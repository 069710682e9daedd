import { screen } from '@testing-library/react-native';

import { getCurrentJobQuery } from '@/services/queries/jobQueries';
import { getWorkerQuery } from '@/services/queries/workerQueries';
import type { ApiSchemas } from '@/types/models';

import { buildOffer, buildWorker } from '../fakes/server/records';
import type { ServerState } from '../fakes/server/serverState';
import { createTestPhone, type TestPhone } from './testPhone';

/** A test phone with every permission granted. Its worker is online unless `serverState` differs. */
export async function createOnlinePhone(
  serverState: Partial<ServerState> = {},
): Promise<TestPhone> {
  const phone = await createTestPhone({
    worker: buildWorker({ status: 'online' }),
    ...serverState,
  });
  phone.services.location.setAccess({ permission: 'background' });
  phone.services.notifications.setPermission('granted');
  return phone;
}

export async function launchAndSynchronize(phone: TestPhone): Promise<TestPhone> {
  await phone.launchApp();
  await screen.findByRole('radio', { name: 'Online' });
  await phone.waitUntilSynchronized();
  return phone;
}

export async function launchOnlineApp(serverState: Partial<ServerState> = {}): Promise<TestPhone> {
  return launchAndSynchronize(await createOnlinePhone(serverState));
}

/** Opens the session with the worker and the job loaded, and renders nothing. */
export async function launchOnlineSession(
  serverState: Partial<ServerState> = {},
): Promise<TestPhone> {
  const phone = await createOnlinePhone(serverState);
  await phone.launchHeadless();
  const session = phone.getSession();
  await session.queryClient.prefetchQuery(getWorkerQuery(session));
  await session.queryClient.prefetchQuery(getCurrentJobQuery(session));
  await phone.waitUntilSynchronized();
  return phone;
}

/** Stores an offer on the server and emits `offer:new`. */
export function publishOffer(
  { server }: TestPhone,
  overrides: Partial<ApiSchemas['Offer']> = {},
): ApiSchemas['Offer'] {
  const offer = buildOffer(overrides);
  server.state.offers.unshift(offer);
  server.io.emit('offer:new', offer);
  return offer;
}

export function getShownAlertIds({ services }: TestPhone): string[] {
  return services.notifications.getShown().map(({ id }) => id);
}
