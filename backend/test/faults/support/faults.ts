import pg from 'pg';
import { onTestFinished } from 'vitest';

import { databaseUrl } from '../../support/database.js';
import { webhookReceiver } from '../../support/server.js';

/** The app abandons a request after this time. */
export const APP_TIMEOUT_MS = 15_000;

/** Covers the connection timeout, and the minute after which an interrupted timer restarts. */
export const RECOVERY_POLL_OPTIONS = { timeout: 90_000, interval: 200 };

/** Runs `statement` in an open transaction, and returns the function that releases its locks. */
export async function holdLock(statement: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

/** The receiver answers no webhook for the rest of the test. */
export function hangWebhookReceiver() {
  webhookReceiver.setResponder(() => new Promise(() => {}));
  onTestFinished(() => webhookReceiver.setResponder(() => 204));
}
