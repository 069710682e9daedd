import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { ApiError } from '@/services/api/apiError';
import type { SqlDatabase } from '@/services/appServices';
import { openLocalDatabase } from '@/services/storage/localDatabase';

import { openOutbox } from './outbox';

interface TestEntry {
  name: string;
}

async function openTestOutbox(existingDatabase?: SqlDatabase) {
  const database =
    existingDatabase ?? (await openLocalDatabase(createFakeServices('https://api.example.com')));
  const sendEntry = jest.fn<Promise<void>, [TestEntry]>().mockResolvedValue();
  const onRejected = jest.fn();
  const outbox = await openOutbox<TestEntry>({
    queueName: 'status',
    database,
    sendEntry,
    onRejected,
  });
  jest.useFakeTimers();
  const getSentNames = () => sendEntry.mock.calls.map(([entry]) => entry.name);
  return { outbox, database, sendEntry, onRejected, getSentNames };
}

afterEach(() => jest.useRealTimers());

it('sends the entries of a killed process in order, the stalled one included', async () => {
  const killedProcess = await openTestOutbox();
  killedProcess.sendEntry.mockReturnValue(new Promise(() => undefined));
  await killedProcess.outbox.enqueue({ name: 'first' });
  await killedProcess.outbox.enqueue({ name: 'second' });

  const { outbox, getSentNames } = await openTestOutbox(killedProcess.database);
  await outbox.flush();

  expect(getSentNames()).toEqual(['first', 'second']);
});

it('sends each entry once under concurrent flushes', async () => {
  const { outbox, getSentNames } = await openTestOutbox();

  await Promise.all([outbox.enqueue({ name: 'first' }), outbox.enqueue({ name: 'second' })]);
  await Promise.all([outbox.flush(), outbox.flush()]);

  expect(getSentNames()).toEqual(['first', 'second']);
});

it('does not resend a sent entry after a relaunch', async () => {
  const killedProcess = await openTestOutbox();
  await killedProcess.outbox.enqueue({ name: 'first' });
  await killedProcess.outbox.flush();

  const { outbox } = await openTestOutbox(killedProcess.database);

  expect(outbox.store.getState().entries).toEqual([]);
});

it.each([
  'network_error',
  'timeout',
  'unexpected_response',
  'rate_limited',
  'internal_error',
  'service_unavailable',
] as const)('retries %s with a delay that doubles up to 30 s', async (code) => {
  const { outbox, sendEntry } = await openTestOutbox();
  const startMs = Date.now();
  const attemptSeconds: number[] = [];
  sendEntry.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw new ApiError(code);
  });

  await outbox.enqueue({ name: 'first' });
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('holds later entries behind one that waits for a retry', async () => {
  const { outbox, sendEntry, getSentNames } = await openTestOutbox();
  sendEntry.mockRejectedValue(new ApiError('network_error'));

  await outbox.enqueue({ name: 'first' });
  await outbox.enqueue({ name: 'second' });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getSentNames()).not.toContain('second');
});

describe('a rejected entry', () => {
  const error = new ApiError('invalid_transition');

  async function rejectFirstEntry() {
    const testOutbox = await openTestOutbox();
    const { outbox, sendEntry } = testOutbox;
    sendEntry.mockRejectedValueOnce(error);
    await outbox.enqueue({ name: 'first' });
    await outbox.enqueue({ name: 'second' });
    await outbox.flush();
    return testOutbox;
  }

  it('is reported with its error', async () => {
    const { onRejected } = await rejectFirstEntry();

    expect(onRejected.mock.calls).toEqual([[expect.objectContaining({ name: 'first' }), error]]);
  });

  it('does not block the next entry', async () => {
    const { getSentNames } = await rejectFirstEntry();

    expect(getSentNames()).toEqual(['first', 'second']);
  });
});
