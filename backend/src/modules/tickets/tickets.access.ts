import { eq, type SQL } from 'drizzle-orm';

import { tickets, type TicketMessageRow } from './tickets.model.js';

/** What differs between a worker's and the back office's use of tickets. */
export interface TicketAccess {
  /** Restricts a query on `tickets` to the rows that the caller may see. */
  filter: SQL | undefined;
  author: TicketMessageRow['author'];
  photoBasePath: string;
}

export const BACK_OFFICE_ACCESS: TicketAccess = {
  filter: undefined,
  author: 'agent',
  photoBasePath: '/api/back-office/photos',
};

export function getWorkerAccess(workerId: string): TicketAccess {
  return { filter: eq(tickets.workerId, workerId), author: 'worker', photoBasePath: '/api/photos' };
}
