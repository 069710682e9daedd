import { screen } from '@testing-library/react-native';

import { buildJob, getTimestamp } from '@/dev/fakes/server/records';
import { launchOnChat } from '@/dev/testing/threadScreens';

const REASON = 'Agreed by phone';

it.each([
  [
    'a customer cancellation',
    { state: 'cancelled', cancelledBy: 'customer', cancelReason: REASON },
  ],
  ['a back-office completion', { state: 'completed', backOfficeReason: REASON }],
  ['an unlock', { lockedAt: null, backOfficeReason: REASON }],
] as const)('shows the reason for %s over another screen', async (_name, changes) => {
  const job = buildJob({ lockedAt: getTimestamp(0) });
  const { server } = await launchOnChat(job);

  server.publishJob(job, changes);

  expect(await screen.findByText(`Reason: ${REASON}`, { exact: false })).toBeOnTheScreen();
});

it('truncates a reason after 120 characters', async () => {
  const job = buildJob();
  const { server } = await launchOnChat(job);
  const cancelReason = '🔧'.repeat(121);

  server.publishJob(job, { state: 'cancelled', cancelledBy: 'back_office', cancelReason });

  expect(await screen.findByText(/Reason: 🔧{120}…$/u)).toBeOnTheScreen();
});
