import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import type { AppServices, NotificationService, Unsubscribe } from '@/services/appServices';
import { getCachedCurrentJob } from '@/services/queries/jobQueries';
import { watchQueryData } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { areAlertsSilenced } from '@/services/queries/workerQueries';
import { isJobRunning } from '@/utils/jobState';
import { getPaidTimeEndMs, PAID_TIME_WARNING_MINUTES } from '@/utils/paidTime';

interface Reminder {
  id: string;
  title: string;
  body: string;
  minutesBeforeEnd: number;
}

// The ids hold no job id, so a later process can cancel a reminder without knowing its job.
const REMINDERS: Reminder[] = [
  {
    id: 'paid_time_ending:warning',
    title: `Paid time ends in ${PAID_TIME_WARNING_MINUTES} min`,
    body: 'Need longer? Ask the customer to extend the time.',
    minutesBeforeEnd: PAID_TIME_WARNING_MINUTES,
  },
  {
    id: 'paid_time_ending:limit',
    title: 'Paid time has ended',
    body: 'Further time is unpaid unless the customer approves an extension.',
    minutesBeforeEnd: 0,
  },
];

async function updateReminder(
  queryClient: QueryClient,
  notifications: NotificationService,
  { minutesBeforeEnd, ...content }: Reminder,
): Promise<void> {
  const job = getCachedCurrentJob(queryClient);
  const isSilenced = areAlertsSilenced(queryClient);
  if (job === null || !isJobRunning(job) || isSilenced) {
    await notifications.cancelNotification(content.id);
    return;
  }
  const remainingMs = getPaidTimeEndMs(job) - (Date.now() + job.clockOffsetMs);
  const delaySeconds = remainingMs / millisecondsInSecond - minutesBeforeEnd * secondsInMinute;
  if (delaySeconds > 0) {
    await notifications.scheduleNotification(
      { ...content, type: 'paid_time_ending', targetId: job.id },
      delaySeconds,
    );
  }
}

/** Keeps the scheduled notifications in sync with the cached job. They outlive the process. */
export function startPaidTimeReminders(
  queryClient: QueryClient,
  { notifications, crashReporter }: Pick<AppServices, 'notifications' | 'crashReporter'>,
): Unsubscribe {
  function updateReminders(): void {
    for (const reminder of REMINDERS) {
      updateReminder(queryClient, notifications, reminder).catch(crashReporter.reportError);
    }
  }

  updateReminders();
  const stopWatchingJob = watchQueryData(queryClient, queryKeys.currentJob, updateReminders);
  const stopWatchingWorker = watchQueryData(queryClient, queryKeys.worker, updateReminders);
  return () => {
    stopWatchingJob();
    stopWatchingWorker();
  };
}
