import { screen } from '@testing-library/react-native';

import { buildCategory, buildWorker } from '@/dev/fakes/server/records';
import { fillField } from '@/dev/testing/accountScreens';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';

function openProfileSetup(categories = [buildCategory()]) {
  const worker = buildWorker({ name: '', skills: [], isProfileComplete: false });
  return launchTestApp({ worker, categories });
}

async function submitProfile(name: string) {
  await fillField('Name', name);
  await pressControl('checkbox', 'Electrical');
  await pressControl('button', 'Save and continue');
}

it('saves the trimmed name, the skills and the default radius', async () => {
  const category = buildCategory();
  const { server, waitUntilSynchronized } = await openProfileSetup([category]);

  await submitProfile(' Zoë 李 ');

  await screen.findByRole('tab', { name: 'Home' });
  await waitUntilSynchronized();
  expect(server.getRequests('PATCH /api/me')).toEqual([
    { name: 'Zoë 李', skills: [category.id], radiusKm: 10 },
  ]);
});

it.each(['Enter your name', 'Choose at least one skill'])(
  'shows "%s" for an empty form',
  async (message) => {
    await openProfileSetup();

    await pressControl('button', 'Save and continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('lists the categories of every page', async () => {
  const categories = Array.from({ length: 51 }, (_, index) =>
    buildCategory({ id: `category-${index}`, name: `Trade ${index}` }),
  );

  await openProfileSetup(categories);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(51);
});

it('keeps the form without a connection', async () => {
  const phone = await openProfileSetup();
  await screen.findByText('Electrical');
  phone.setSignal(false);

  await submitProfile('Sam');

  await screen.findByText('Connection needed to save your profile');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

it('signs out a worker who used the wrong email', async () => {
  await openProfileSetup();

  await pressControl('button', 'Wrong email? Sign out');
  await pressControl('button', 'Yes, sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
