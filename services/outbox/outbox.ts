import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode, isRetryableError } from '@/services/api/apiError';
import type { SqlDatabase } from '@/services/appServices';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface OutboxRow {
  sequence: number;
  entry: string;
}

export interface OutboxState<Entry> {
  /** Oldest first. */
  entries: (Entry & { sequence: number })[];
}

interface OutboxOptions<Entry> {
  queueName: 'status' | 'chat';
  database: SqlDatabase;
  /** Must be idempotent: an entry is resent when its reply is lost. */
  sendEntry(entry: Entry): Promise<void>;
  onRejected(entry: Entry, error: unknown): void;
}

/** A FIFO queue in SQLite. Entries pass through it online too, so there is one code path. */
export interface Outbox<Entry> {
  store: StoreApi<OutboxState<Entry>>;
  /** Resolves once the entry is on disk. Sending continues in the background. */
  enqueue(entry: Entry): Promise<void>;
  /** Resolves once the queue is empty. Rejects when an entry has to wait for a retry. */
  flush(): Promise<void>;
  /** Starts a flush without waiting for it. */
  requestFlush(): void;
  /** Stops sending. The stored entries stay. */
  stop(): void;
}

/** A 401 is not a refusal of the entry: it waits until the same worker signs in again. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError && !isRetryableError(error) && !hasErrorCode(error, 'unauthorized')
  );
}

function parseRows<Entry>(rows: OutboxRow[]): OutboxState<Entry>['entries'] {
  return rows.map(({ sequence, entry }) => ({ ...JSON.parse(entry), sequence }));
}

export async function openOutbox<Entry>(options: OutboxOptions<Entry>): Promise<Outbox<Entry>> {
  const { queueName, database, sendEntry, onRejected } = options;
  const storedRows = await database.getAllAsync<OutboxRow>(
    'SELECT sequence, entry FROM outbox_entries WHERE queue_name = ? ORDER BY sequence',
    [queueName],
  );
  const store = createStore<OutboxState<Entry>>(() => ({ entries: parseRows<Entry>(storedRows) }));

  let activeSend: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  async function sendOldestEntry(): Promise<void> {
    const [entry] = store.getState().entries;
    if (entry === undefined) {
      return;
    }
    try {
      await sendEntry(entry);
    } catch (error) {
      if (!isRefusal(error)) {
        scheduleRetry();
        throw error;
      }
      onRejected(entry, error);
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
    await database.runAsync('DELETE FROM outbox_entries WHERE sequence = ?', [entry.sequence]);
    store.setState(({ entries }) => ({ entries: entries.slice(1) }));
  }

  async function flushEntries(): Promise<void> {
    clearTimeout(retryTimer);
    while (!isStopped && store.getState().entries.length > 0) {
      // Concurrent flushes share one request, which keeps the order.
      activeSend ??= sendOldestEntry().finally(() => (activeSend = undefined));
      await activeSend;
    }
  }

  function requestFlush(): void {
    // A failed send has already scheduled its retry.
    void Promise.allSettled([flushEntries()]);
  }

  function scheduleRetry(): void {
    if (!isStopped) {
      retryTimer = setTimeout(requestFlush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  return {
    store,
    flush: flushEntries,
    requestFlush,
    async enqueue(entry) {
      const insertedRows = await database.getAllAsync<OutboxRow>(
        'INSERT INTO outbox_entries (queue_name, entry) VALUES (?, ?) RETURNING sequence, entry',
        [queueName, JSON.stringify(entry)],
      );
      store.setState(({ entries }) => ({
        entries: [...entries, ...parseRows<Entry>(insertedRows)],
      }));
      requestFlush();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
