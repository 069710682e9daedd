import { screen, waitFor } from '@testing-library/react-native';

import { openAvailability, pickTime } from '@/dev/testing/accountScreens';
import { pressControl } from '@/dev/testing/testPhone';
import { formatIsoDate } from '@/utils/dateFormats';

const MORNING = [{ startMin: 480, endMin: 720 }];

async function openSavedOverride() {
  const phone = await openAvailability({ dates: [{ date: '2100-01-15', ranges: MORNING }] });
  await pressControl('button', /Jan 15, 2100/);
  return phone;
}

function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryAllByText('Save override').length).toBe(0));
}

it('saves a day off as an override without ranges', async () => {
  const today = new Date();
  const { server } = await openAvailability({
    weekdays: [{ weekday: today.getDay(), ranges: MORNING }],
  });

  await pressControl('button', 'Add date override');
  await pressControl('button', /^today/);
  await pressControl('button', 'Take day off');
  await pressControl('button', 'Save override');

  await waitUntilSheetCloses();
  expect(server.state.availability.dates).toEqual([{ date: formatIsoDate(today), ranges: [] }]);
});

it('lists the new hours of an edited override', async () => {
  await openSavedOverride();
  await pickTime(/^End of range 1/, '14:30');

  await pressControl('button', 'Save override');

  expect(await screen.findByText(/8:00\sAM–2:30\sPM/)).toBeOnTheScreen();
});

it('cannot save an override that ends before it starts', async () => {
  await openSavedOverride();

  await pickTime(/^End of range 1/, '07:00');

  expect(screen.getByRole('button', { name: 'Save override' })).toBeDisabled();
});

it('removes an override', async () => {
  const { server } = await openSavedOverride();

  await pressControl('button', 'Remove override');

  await waitUntilSheetCloses();
  expect(server.state.availability.dates).toEqual([]);
});

it('shows a failed save inside the sheet', async () => {
  const phone = await openSavedOverride();
  phone.setSignal(false);

  await pressControl('button', 'Save override');

  expect(await screen.findByText('Connection needed to change your hours')).toBeOnTheScreen();
});

it('omits past overrides', async () => {
  await openAvailability({ dates: [{ date: '2020-01-15', ranges: MORNING }] });

  await screen.findByText('Date override');
  expect(screen.queryByText(/Jan 15, 2020/)).toBeNull();
});
