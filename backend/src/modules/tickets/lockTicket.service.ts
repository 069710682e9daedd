import { getOnlyRow } from '../../core/database.js';
import type { UnitOfWork } from '../../core/unitOfWork.js';
import type { JobRow } from '../jobs/jobs.model.js';
import { getAssignedWorkerId } from '../jobs/jobs.rules.js';
import { MAX_OTP_ATTEMPTS, type OtpType } from '../jobs/otp.rules.js';
import { publishTicket } from './ticketChanges.service.js';
import { tickets, type TicketRow } from './tickets.model.js';

export async function openLockTicket(
  unit: UnitOfWork,
  job: JobRow,
  otpType: OtpType,
): Promise<TicketRow> {
  const ticket = getOnlyRow(
    await unit.transaction
      .insert(tickets)
      .values({
        workerId: getAssignedWorkerId(job),
        jobId: job.id,
        category: 'site_issue',
        description: `Job locked: the ${otpType} code was entered incorrectly ${MAX_OTP_ATTEMPTS} times.`,
      })
      .returning(),
  );
  await publishTicket(unit, ticket);
  return ticket;
}
