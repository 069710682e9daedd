import { addHours } from 'date-fns/addHours';

import { ACTIVE_STATES, type JobRow } from '../jobs/jobs.model.js';

const CHAT_HOURS_AFTER_COMPLETION = 24;

/** Null unless the job is completed. */
export function getChatCloseTime(job: JobRow): Date | null {
  return job.endedAt && addHours(job.endedAt, CHAT_HOURS_AFTER_COMPLETION);
}

export function isChatOpen(job: JobRow, now: Date): boolean {
  const closesAt = getChatCloseTime(job);
  return closesAt === null ? ACTIVE_STATES.includes(job.state) : now < closesAt;
}
