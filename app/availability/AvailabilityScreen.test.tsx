import { screen } from '@testing-library/react-native';

import { openAvailability, pickTime } from '@/dev/testing/accountScreens';
import { pressControl } from '@/dev/testing/testPhone';

const NINE_TO_FIVE = { startMin: 540, endMin: 1020 };

async function openMonday() {
  const phone = await openAvailability({ weekdays: [{ weekday: 1, ranges: [NINE_TO_FIVE] }] });
  await pressControl('button', /^Monday/);
  return phone;
}

async function submitHours() {
  await pressControl('button', 'Done');
  await pressControl('button', 'Save hours');
}

async function enterOvernightRange() {
  await pickTime(/^Start of range 1/, '18:00');
  await pickTime(/^End of range 1/, '09:00');
}

it('explains how to enter a night shift for 18:00 to 09:00', async () => {
  await openMonday();

  await enterOvernightRange();

  expect(screen.getByText(/For a night shift, end at midnight/)).toBeOnTheScreen();
});

it('cannot save a week that holds an invalid range', async () => {
  await openMonday();
  await enterOvernightRange();

  await pressControl('button', 'Close');

  await screen.findByText('Fix the hours for Monday before saving.');
  expect(screen.getByRole('button', { name: 'Save hours' })).toBeDisabled();
});

it('saves an end at midnight as 1439', async () => {
  const { server } = await openMonday();
  await pickTime(/^End of range 1/, '00:00');

  await submitHours();

  await screen.findByText('Hours saved');
  expect(server.state.availability.weekdays).toEqual([
    { weekday: 1, ranges: [{ startMin: 540, endMin: 1439 }] },
  ]);
});

it('copies hours to the selected days, with Sunday as weekday 0', async () => {
  const { server } = await openMonday();
  await pressControl('checkbox', 'Wed');
  await pressControl('checkbox', 'Sun');

  await submitHours();

  await screen.findByText('Hours saved');
  expect(server.state.availability.weekdays).toEqual(
    [0, 1, 3].map((weekday) => ({ weekday, ranges: [NINE_TO_FIVE] })),
  );
});

it('allows no fifth range', async () => {
  await openMonday();

  await pressControl('button', 'Add hours');
  await pressControl('button', 'Add hours');
  await pressControl('button', 'Add hours');

  expect(screen.queryByRole('button', { name: 'Add hours' })).toBeNull();
});

it('keeps edited hours without a connection', async () => {
  const phone = await openMonday();
  await pressControl('button', 'Take day off');
  phone.setSignal(false);

  await submitHours();

  await screen.findByText('Connection needed to save your hours');
  expect(screen.getByRole('button', { name: 'Monday, Day off' })).toBeOnTheScreen();
});

it('asks before discarding edited hours', async () => {
  await openMonday();
  await pressControl('button', 'Remove range 1');
  await pressControl('button', 'Done');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
