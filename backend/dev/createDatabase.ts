// `npm run dev` runs this first, because the file watcher keeps running after a failed start.
import { exitOnStartupError } from '../src/core/startupError.js';
import { createDevDatabaseIfMissing } from './databases.js';

await createDevDatabaseIfMissing().catch(exitOnStartupError);
