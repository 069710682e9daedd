import { act, screen } from '@testing-library/react-native';

import { fillField } from '@/dev/testing/accountScreens';
import { launchOnlineApp, publishOffer } from '@/dev/testing/onlinePhone';
import { pressControl } from '@/dev/testing/testPhone';

async function publishOfferWithSheetOpen() {
  const phone = await launchOnlineApp();
  await pressControl('tab', 'Profile');
  await pressControl('button', 'Sign out');
  await screen.findByText('Sign out?');
  publishOffer(phone);
}

async function openOfferFromToast() {
  await pressControl('button', /New job/);
  await screen.findByRole('button', { name: 'Accept' });
}

it('shows a toast once, inside the open modal', async () => {
  await publishOfferWithSheetOpen();

  const toast = await screen.findByText('New job: Electrical');

  expect(screen.getByLabelText('Sign out?')).toContainElement(toast);
});

it('does not cover the screen that an alert opens', async () => {
  await publishOfferWithSheetOpen();

  await openOfferFromToast();

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('reappears when its screen is focused again', async () => {
  await publishOfferWithSheetOpen();
  await openOfferFromToast();

  await pressControl('button', 'Back');

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

it('shows the discard prompt of a form that is below the focused screen', async () => {
  const phone = await launchOnlineApp();
  await pressControl('tab', 'Profile');
  await pressControl('button', 'Edit name');
  await fillField('Name', 'Marlon Reyes');
  publishOffer(phone);
  await openOfferFromToast();

  act(() =>
    phone.services.notifications.tapNotification({
      id: 'location_stale',
      type: 'location_stale',
      title: '',
      body: '',
      targetId: '',
    }),
  );

  expect(
    await screen.findByText('Discard changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
