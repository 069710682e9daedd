import { unwrapResult } from '@/services/api/apiClient';
import type { PushGateway, Unsubscribe } from '@/services/appServices';
import { getCachedCurrentJob, getCachedJob } from '@/services/queries/jobQueries';
import { getThreadQuery } from '@/services/queries/messageQueries';
import { watchOfferList } from '@/services/queries/offerQueries';
import { watchQueryData, type QueryContext } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import type { WorkerSocket } from '@/services/realtime/workerSocket';
import type { Job } from '@/types/models';

import {
  buildBackOfficeAlerts,
  buildChatAlert,
  buildJobChangeAlerts,
  buildOfferAlert,
  buildTicketAlert,
} from './alertPayloads';
import type { AlertPresenter } from './alertPresenter';

interface AlertSources extends QueryContext {
  socket: WorkerSocket;
  pushGateway: PushGateway;
}

function watchSocketEvents(sources: AlertSources, { raiseAlert }: AlertPresenter): void {
  const { api, queryClient, socket } = sources;

  // The event does not say what changed, so the ticket is read to find a reply.
  async function raiseTicketAlert(ticketId: string): Promise<void> {
    const request = api.GET('/api/tickets/{id}', { params: { path: { id: ticketId } } });
    const latestMessage = (await unwrapResult(request)).messages.at(-1);
    if (latestMessage?.author === 'agent') {
      raiseAlert(buildTicketAlert(latestMessage));
    }
  }

  socket.on(
    'ticket:update',
    ({ ticketId }) => void Promise.allSettled([raiseTicketAlert(ticketId)]),
  );
  socket.on('chat:message', (message) => {
    if (message.author === 'customer') {
      raiseAlert(buildChatAlert(message, getCachedJob(queryClient, message.jobId)));
    }
  });
  socket.on('job:update', (job) => {
    const previousJob = getCachedJob(queryClient, job.id);
    if (previousJob !== undefined) {
      buildBackOfficeAlerts(previousJob, job).forEach(raiseAlert);
    }
  });
}

/** Covers a message that the socket missed. One that it delivered has left the thread fresh. */
async function raiseUnreadMessageAlert(
  context: QueryContext,
  presenter: AlertPresenter,
  job: Job,
): Promise<void> {
  const { pages } = await context.queryClient.fetchInfiniteQuery(getThreadQuery(context, job.id));
  const latestMessage = pages[0]?.items.find(({ author }) => author === 'customer');
  if (latestMessage !== undefined) {
    presenter.raiseAlert(buildChatAlert(latestMessage, job));
  }
}

function watchCurrentJob(context: QueryContext, presenter: AlertPresenter): Unsubscribe {
  const { queryClient } = context;
  let previousJob = getCachedCurrentJob(queryClient);
  return watchQueryData(queryClient, queryKeys.currentJob, () => {
    const job = getCachedCurrentJob(queryClient);
    if (job !== null && job.id === previousJob?.id) {
      buildJobChangeAlerts(previousJob, job).forEach(presenter.raiseAlert);
    }
    if (job !== null && job.unreadMessageCount > (previousJob?.unreadMessageCount ?? 0)) {
      void Promise.allSettled([raiseUnreadMessageAlert(context, presenter, job)]);
    }
    previousJob = job;
  });
}

/**
 * Offers and job changes are watched in the cache, which both socket events and fetches update.
 * Call before syncCacheWithSocket: the `job:update` handler compares with the cached job.
 */
export function watchAlertSources(sources: AlertSources, presenter: AlertPresenter): Unsubscribe {
  const { queryClient, socket, pushGateway } = sources;
  watchSocketEvents(sources, presenter);
  const subscriptions = [
    watchCurrentJob(sources, presenter),
    watchOfferList(queryClient, (offers) => presenter.setOfferAlerts(offers.map(buildOfferAlert))),
    pushGateway.onMessage((alert) => {
      presenter.raiseAlert(alert);
      if (!socket.connected) {
        void queryClient.invalidateQueries();
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
