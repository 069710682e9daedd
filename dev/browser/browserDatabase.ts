import type { SqlDatabase } from '@/services/appServices';
import { openDatabase } from '@/services/native/database';

/** The app's own failure screen cannot name these causes, because only a browser has them. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  try {
    return await openDatabase();
  } catch (error) {
    window.alert(
      'The preview cannot open its SQLite database, which works on localhost and in one tab at a time. Close its other tabs, then reload.',
    );
    throw error;
  }
}
