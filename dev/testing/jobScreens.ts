import { screen } from '@testing-library/react-native';

import type { Coordinates } from '@/types/geo';
import type { ApiSchemas } from '@/types/models';

import { buildWorker } from '../fakes/server/records';
import { createTestPhone, pressControl, type TestPhone } from './testPhone';

/** Without `position`, the phone has no location permission. */
export async function createPhoneWithJob(
  job: ApiSchemas['Job'],
  position?: Coordinates,
): Promise<TestPhone> {
  const phone = await createTestPhone({ jobs: [job], worker: buildWorker({ status: 'busy' }) });
  if (position !== undefined) {
    phone.services.location.setAccess({ permission: 'background' });
    phone.services.location.setPosition(position);
  }
  return phone;
}

export async function launchOnJobTab(phone: TestPhone): Promise<TestPhone> {
  await phone.launchApp();
  await pressControl('tab', /^Job/);
  await phone.waitUntilSynchronized();
  return phone;
}

export async function openJob(job: ApiSchemas['Job'], position?: Coordinates): Promise<TestPhone> {
  return launchOnJobTab(await createPhoneWithJob(job, position));
}

export async function openMap(): Promise<void> {
  await pressControl('button', 'View map');
  await screen.findByRole('heading', { name: /route to/i });
}
