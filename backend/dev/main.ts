import { exitOnStartupError } from '../src/core/startupError.js';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databases.js';
import { startDevBackend } from './devBackend.js';
import { TEST_WORKER_EMAIL } from './seed/seedDatabase.js';

try {
  await createDevDatabaseIfMissing();
  const backend = await startDevBackend({ ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  console.log(`
Fieldhop is running.
  App:         http://localhost:8081
  API:         ${backend.apiUrl}
  Console:     ${backend.consoleUrl}
  Test login:  ${TEST_WORKER_EMAIL} (the console shows the sign-in code)
`);
} catch (error) {
  exitOnStartupError(error);
}
