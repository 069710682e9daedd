import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type {
  ApiSchemas,
  Availability,
  Category,
  Earnings,
  EarningsJob,
  Invoice,
  Message,
  Page,
  Payout,
  Route,
  TicketDetail,
  Worker,
} from '@/types/models';

import { buildCategory, buildEarnings, buildWorker } from './records';

const DEFAULT_PAGE_SIZE = 50;

/** The records that a test provides. The server holds no dispatch, passcode or billing logic. */
export interface ServerState {
  /** The one valid session token. Change it to make the app's token a 401. */
  token: string;
  worker: Worker;
  categories: Category[];
  availability: Availability;
  offers: ApiSchemas['Offer'][];
  jobs: ApiSchemas['Job'][];
  /** Null gives a straight line from the request's position to the site. */
  route: Route | null;
  /** Newest first, like every list. */
  messages: Message[];
  invoices: Invoice[];
  earnings: Earnings;
  earningsJobs: EarningsJob[];
  earningsCsv: string;
  payouts: Payout[];
  tickets: TicketDetail[];
}

export function createServerState(overrides: Partial<ServerState>): ServerState {
  return {
    token: 'test-token',
    worker: buildWorker(),
    categories: [buildCategory()],
    availability: { weekdays: [], dates: [] },
    offers: [],
    jobs: [],
    route: null,
    messages: [],
    invoices: [],
    earnings: buildEarnings(),
    earningsJobs: [],
    earningsCsv: '',
    payouts: [],
    tickets: [],
    ...overrides,
  };
}

export function getPage<Item>(context: Context, items: Item[]): Page<Item> {
  const startIndex = Number(context.req.query('cursor') ?? 0);
  const endIndex = startIndex + Number(context.req.query('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function requireRecord<Item>(record: Item | undefined): Item {
  if (record === undefined) {
    throw new HTTPException(404);
  }
  return record;
}

export function getRecordById<Item extends { id: string }>(
  context: Context,
  records: Item[],
): Item {
  return requireRecord(records.find((record) => record.id === context.req.param('id')));
}
