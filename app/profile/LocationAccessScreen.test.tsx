import { screen, waitFor } from '@testing-library/react-native';

import { launchAndSynchronize } from '@/dev/testing/onlinePhone';
import { createTestPhone, pressControl } from '@/dev/testing/testPhone';
import type { LocationAccess } from '@/services/appServices';

async function openLocationAccess(access: Partial<LocationAccess>) {
  const phone = await createTestPhone();
  phone.services.location.setAccess(access);
  await launchAndSynchronize(phone);
  await pressControl('tab', 'Profile');
  await pressControl('button', /^Location access/);
  return phone;
}

it('upgrades a foreground-only permission through the system prompt', async () => {
  await openLocationAccess({ permission: 'foreground' });

  await pressControl('button', 'Allow all the time');

  expect(await screen.findByText('Always allowed')).toBeVisible();
});

it.each([
  [{ permission: 'foreground' }, 'Allow all the time', 'app'],
  [{ permission: 'denied' }, 'Open settings', 'app'],
  [{ isServiceEnabled: false }, 'Turn on location', 'location'],
] as const)(
  'when no prompt changes %j, "%s" opens the %s settings',
  async (access, label, page) => {
    const { services } = await openLocationAccess(access);
    services.location.setPromptAnswer('denied');

    await pressControl('button', label);

    await waitFor(() => expect(services.systemSettings.openedPages).toEqual([page]));
  },
);
