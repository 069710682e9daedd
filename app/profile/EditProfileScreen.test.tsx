import { fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildWorker } from '@/dev/fakes/server/records';
import { fillField, openProfile } from '@/dev/testing/accountScreens';
import { pressControl } from '@/dev/testing/testPhone';

it('sends only the edited field', async () => {
  const { server } = await openProfile();

  await pressControl('button', 'Edit name');
  await fillField('Name', 'Marlon Reyes');
  await pressControl('button', 'Save');

  await screen.findByText('Marlon Reyes');
  expect(server.getRequests('PATCH /api/me')).toEqual([{ name: 'Marlon Reyes' }]);
});

it('shows saved skills on the profile', async () => {
  await openProfile({
    categories: [buildCategory(), buildCategory({ id: 'plumbing', name: 'Plumbing' })],
  });

  await pressControl('button', /^Skills/);
  await pressControl('checkbox', 'Plumbing');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Electrical, Plumbing')).toBeOnTheScreen();
});

it('saves the radius from the slider and its step buttons', async () => {
  const { server } = await openProfile();
  await pressControl('button', /^Service radius/);

  fireEvent(await screen.findByLabelText('Service radius in kilometers'), 'valueChange', 24);
  await pressControl('button', 'Increase radius');
  await pressControl('button', 'Save');

  await screen.findByText('Your details and settings');
  expect(server.state.worker.radiusKm).toBe(25);
});

it.each([
  ['Decrease radius', 1],
  ['Increase radius', 50],
])('disables "%s" at %i km', async (name, radiusKm) => {
  await openProfile({ worker: buildWorker({ radiusKm }) });

  await pressControl('button', /^Service radius/);

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

it('asks before discarding an edit', async () => {
  await openProfile();
  await pressControl('button', 'Edit name');
  await fillField('Name', 'Marlon Reyes');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
