import { lte, sql } from 'drizzle-orm';

import { databaseTime } from '../../core/database.js';
import type { Task } from '../../core/taskQueue.js';
import { rateLimits, signInCodes } from './auth.model.js';
import { signOutExpiredSessions } from './sessions.service.js';

export const purgeExpiredCredentialsTask: Task = {
  name: 'purge_expired_credentials',
  schedule: '* * * * *',
  async run(runtime) {
    await signOutExpiredSessions(runtime);
    // An unused code would otherwise keep the email of someone who has no account.
    await runtime.database.delete(signInCodes).where(lte(signInCodes.expiresAt, databaseTime));
    await runtime.database
      .delete(rateLimits)
      .where(lte(rateLimits.expire, sql`extract(epoch from ${databaseTime}) * 1000`));
  },
};
