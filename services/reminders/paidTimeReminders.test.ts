import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createFakeNotifications } from '@/dev/fakes/fakeNotifications';
import { buildJob, buildWorker, getTimestamp } from '@/dev/fakes/server/records';
import { buildRunningJob } from '@/dev/testing/jobFixtures';
import { storeJob } from '@/services/queries/jobQueries';
import { createQueryClient } from '@/services/queries/queryClient';
import { storeWorker } from '@/services/queries/workerQueries';
import type { ApiSchemas } from '@/types/models';

import { startPaidTimeReminders } from './paidTimeReminders';

jest.useFakeTimers();

function startWithCachedJob(job: ApiSchemas['Job']) {
  const queryClient = createQueryClient();
  const notifications = createFakeNotifications();
  storeJob(queryClient, job);
  const stopReminders = startPaidTimeReminders(queryClient, {
    notifications,
    crashReporter: createFakeCrashReporter(),
  });
  const getDelayMinutes = () =>
    notifications.getScheduled().map(({ delaySeconds }) => delaySeconds / 60);
  return { queryClient, notifications, stopReminders, getDelayMinutes };
}

it('schedules reminders for 15 min before the limit and for the limit when the job starts', () => {
  const job = buildJob({ state: 'arrived' });
  const { queryClient, getDelayMinutes } = startWithCachedJob(job);

  storeJob(queryClient, buildRunningJob(0, { id: job.id }));

  expect(getDelayMinutes()).toEqual([45, 60]);
});

it('targets the job', () => {
  const job = buildRunningJob(0);
  const { notifications } = startWithCachedJob(job);

  expect(notifications.getScheduled()[0]?.alert).toMatchObject({
    type: 'paid_time_ending',
    targetId: job.id,
  });
});

it('schedules on server time when the device clock is 5 min slow', () => {
  const serverTime = getTimestamp(5 * 60_000);

  const { getDelayMinutes } = startWithCachedJob(
    buildRunningJob(0, { startedAt: serverTime, serverTime }),
  );

  expect(getDelayMinutes()).toEqual([45, 60]);
});

it('does not repeat a warning whose time has passed', () => {
  const { getDelayMinutes } = startWithCachedJob(buildRunningJob(50));

  expect(getDelayMinutes()).toEqual([10]);
});

it('reschedules when an extension is approved', () => {
  const job = buildRunningJob(10);
  const { queryClient, getDelayMinutes } = startWithCachedJob(job);

  storeJob(queryClient, { ...job, maxBillableMinutes: 90 });

  expect(getDelayMinutes()).toEqual([65, 80]);
});

it.each(['completed', 'cancelled'] as const)(
  'cancels the reminders when the job is %s',
  (state) => {
    const job = buildRunningJob(10);
    const { queryClient, getDelayMinutes } = startWithCachedJob(job);

    storeJob(queryClient, { ...job, state });

    expect(getDelayMinutes()).toEqual([]);
  },
);

it('cancels the reminders when the worker turns alerts off', () => {
  const { queryClient, getDelayMinutes } = startWithCachedJob(buildRunningJob(10));

  storeWorker(queryClient, buildWorker({ isAlertingEnabled: false }));

  expect(getDelayMinutes()).toEqual([]);
});

it('keeps the reminders scheduled when the process ends', () => {
  const { stopReminders, getDelayMinutes } = startWithCachedJob(buildRunningJob(10));

  stopReminders();

  expect(getDelayMinutes()).toEqual([35, 50]);
});
