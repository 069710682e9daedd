import { expect } from '@playwright/test';
import type { Pool } from 'pg';

import { createApiClient } from './apiClient';
import type { BackendSettings } from './backendProcess';

export type Backend = ReturnType<typeof connectBackend>;

export function connectBackend(settings: BackendSettings, pool: Pool) {
  const { apiUrl, consoleUrl } = settings;
  const devConsole = createApiClient(consoleUrl);

  async function queryRows(text: string, values: unknown[] = []) {
    return (await pool.query(text, values)).rows;
  }

  /** Tests move time by backdating a column: `backdateRow('jobs.started_at', id, '70 min')`. */
  async function backdateRow(column: `${string}.${string}`, id: string, interval: string) {
    const [tableName, columnName] = column.split('.');
    const rows = await queryRows(
      `update ${tableName} set ${columnName} = ${column} - $2::interval where id = $1 returning id`,
      [id, interval],
    );
    expect(rows, `${tableName} has a row with the id ${id}`).toHaveLength(1);
  }

  /** Waits for a mail to `email`, and returns the code in the newest one. */
  async function readSignInCode(email: string): Promise<string> {
    const fetchCode = async () =>
      (await devConsole.get(`/sign-in-codes/${encodeURIComponent(email)}`)).code;
    await expect.poll(fetchCode, `A sign-in code is mailed to ${email}`).not.toBeNull();
    return fetchCode();
  }

  return {
    apiUrl,
    consoleUrl,
    customer: createApiClient(apiUrl, settings.customerApiKey),
    backOffice: createApiClient(apiUrl, settings.backOfficeApiKey),
    queryRows,
    backdateRow,
    readSignInCode,
  };
}
