import { ConfigError } from '../config.js';

/** No request has been served yet, so error messages hold no personal data and can be printed. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else {
    console.error(
      'Startup failed. Check DATABASE_URL, HOST and PORT, and that `npm run db:migrate` has run.',
    );
    console.error(error);
  }
  process.exit(1);
}
