import { queryRows } from '../../support/database.js';

/** The API reports an overdue record as expired. Only the row shows that its timer has fired. */
export async function getStoredState(tableName: 'jobs' | 'extensions', id: string) {
  const [row] = await queryRows(`select state from ${tableName} where id = $1`, [id]);
  return row.state;
}
