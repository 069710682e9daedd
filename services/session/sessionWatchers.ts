import type { AlertPresenter } from '@/services/alerts/alertPresenter';
import { watchAlertSources } from '@/services/alerts/alertSources';
import type { AppServices, Unsubscribe } from '@/services/appServices';
import { startEarningsPrefetch } from '@/services/prefetch/earningsPrefetch';
import { startRoutePrefetch } from '@/services/prefetch/routePrefetch';
import { startTicketPrefetch } from '@/services/prefetch/ticketPrefetch';
import { scheduleOfferExpiry } from '@/services/queries/offerQueries';
import type { QueryContext } from '@/services/queries/queryClient';
import { syncCacheWithSocket } from '@/services/realtime/cacheSync';
import type { WorkerSocket } from '@/services/realtime/workerSocket';
import { startPaidTimeReminders } from '@/services/reminders/paidTimeReminders';

interface WatcherContext extends QueryContext {
  services: AppServices;
  socket: WorkerSocket;
  alertPresenter: AlertPresenter;
}

/**
 * Starts what reacts to socket events and cache changes. The returned function ends the cache and
 * push subscriptions. Closing the socket removes its listeners.
 */
export function startSessionWatchers(context: WatcherContext): Unsubscribe {
  const { services, queryClient, socket, alertPresenter } = context;
  const { pushGateway, location } = services;
  // Listeners run in this order. Alerts read the cache before it changes, and prefetches after.
  const stopWatchingAlerts = watchAlertSources({ ...context, pushGateway }, alertPresenter);
  syncCacheWithSocket(context, socket);
  startTicketPrefetch(context, socket);
  const subscriptions = [
    stopWatchingAlerts,
    scheduleOfferExpiry(queryClient),
    startPaidTimeReminders(queryClient, services),
    startRoutePrefetch(context, location),
    startEarningsPrefetch(context, socket),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
