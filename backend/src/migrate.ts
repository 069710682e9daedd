import 'dotenv/config';

import { loadDatabaseUrl } from './config.js';
import { logger } from './core/logger.js';
import { migrateDatabase } from './core/migrations.js';
import { exitOnStartupError } from './core/startupError.js';

try {
  await migrateDatabase(loadDatabaseUrl(process.env));
  logger.info('The database schema is current');
} catch (error) {
  exitOnStartupError(error);
}
