import type { SqlDatabase } from '@/services/appServices';

const MAX_LOGGED_ALERT_COUNT = 500;

/** Records `alertId`, and returns false when it was already recorded. */
export async function recordAlert(database: SqlDatabase, alertId: string): Promise<boolean> {
  const insertedRows = await database.getAllAsync(
    'INSERT OR IGNORE INTO raised_alerts (alert_id) VALUES (?) RETURNING alert_id',
    [alertId],
  );
  return insertedRows.length > 0;
}

/** Marks every offer alert outside `openAlertIds` as withdrawn, and returns the newly marked ids. */
export async function markOfferAlertsWithdrawn(
  database: SqlDatabase,
  openAlertIds: string[],
): Promise<string[]> {
  const rows = await database.getAllAsync<{ alert_id: string }>(
    `UPDATE raised_alerts SET is_withdrawn = 1
     WHERE is_withdrawn = 0 AND alert_id LIKE 'offer:%'
       AND alert_id NOT IN (SELECT value FROM json_each(?))
     RETURNING alert_id`,
    [JSON.stringify(openAlertIds)],
  );
  return rows.map((row) => row.alert_id);
}

export async function pruneAlertLog(database: SqlDatabase): Promise<void> {
  await database.runAsync(
    'DELETE FROM raised_alerts WHERE rowid <= (SELECT max(rowid) FROM raised_alerts) - ?',
    [MAX_LOGGED_ALERT_COUNT],
  );
}
