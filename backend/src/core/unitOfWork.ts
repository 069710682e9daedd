import type { Config } from '../config.js';
import { runTransaction, type Executor } from './database.js';
import type { Runtime } from './runtime.js';

type SocketEventName =
  | 'offer:new'
  | 'offer:taken'
  | 'job:update'
  | 'extension:update'
  | 'chat:message'
  | 'ticket:update';

/** One state change: a transaction, and the socket events to emit once it has committed. */
export interface UnitOfWork {
  transaction: Executor;
  config: Config;
  emitAfterCommit(workerId: string, eventName: SocketEventName, payload: object): void;
  disconnectAfterCommit(tokenHash: string): void;
}

export async function runUnitOfWork<Result>(
  { database, config, realtime }: Runtime,
  work: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  const result = await runTransaction(database, (transaction) =>
    work({
      transaction,
      config,
      emitAfterCommit(workerId, eventName, payload) {
        commitCallbacks.push(() => realtime.emitToWorker(workerId, eventName, payload));
      },
      disconnectAfterCommit(tokenHash) {
        commitCallbacks.push(() => realtime.disconnectSession(tokenHash));
      },
    }),
  );
  for (const runCallback of commitCallbacks) {
    runCallback();
  }
  return result;
}
