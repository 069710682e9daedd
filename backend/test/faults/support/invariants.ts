import { queryRows } from '../../support/database.js';

const IS_ACTIVE = `jobs.state in ('accepted', 'en_route', 'arrived', 'in_progress')`;

/** Each query selects the rows that violate its invariant. */
const QUERY_BY_INVARIANT = {
  'a busy worker has one active job, and any other worker has none': `
    select from workers
    where (status = 'busy')::int <>
      (select count(*) from jobs where worker_id = workers.id and ${IS_ACTIVE})`,
  'an online worker has a session': `
    select from workers where status = 'online' and id not in (select worker_id from sessions)`,
  'a worker has at most one pending offer per job': `
    select from offers where response = 'pending' group by job_id, worker_id having count(*) > 1`,
  'only an offered job has pending offers': `
    select from offers join jobs on jobs.id = job_id
    where response = 'pending' and state <> 'offered'`,
  'the only accepted offer of a job is that of its worker': `
    select from jobs
    where array_remove(array[worker_id], null) <>
      array(select worker_id from offers where job_id = jobs.id and response = 'accepted')`,
  'each state of a job is logged once': `
    select from jobs
    where (select count(*) from job_events where job_id = jobs.id and type::text = state::text) <> 1`,
  'a locked job is active and has a ticket': `
    select from jobs left join tickets on tickets.id = lock_ticket_id
    where locked_at is not null and not (${IS_ACTIVE} and tickets.id is not null)`,
  'only a job in progress has a pending extension, and at most one': `
    select from jobs join extensions on job_id = jobs.id and extensions.state = 'pending'
    group by jobs.id having count(*) > (jobs.state = 'in_progress')::int`,
  'a completed job has one invoice, and any other job has none': `
    select from jobs
    where (state = 'completed')::int <> (select count(*) from invoices where job_id = jobs.id)`,
  'the lines and the tax of an invoice add up': `
    select from invoices
    where total <> subtotal + tax or subtotal <>
      (select sum((line ->> 'amount')::bigint) from jsonb_array_elements(lines) as line)`,
  'invoice numbers have no gap': `
    select from invoice_counters, generate_series(1, last_number) as sequence_number
    where format('INV-%s-%s', year, lpad(sequence_number::text, 6, '0'))
      not in (select number from invoices)`,
  'an invoice is in one payout, which belongs to its worker': `
    select from invoices join jobs on jobs.id = job_id
    where array[jobs.worker_id] <> array(
      select worker_id from payouts, unnest(invoice_ids) as invoice_id where invoice_id = invoices.id
    )`,
  'a payout equals the subtotals of its invoices': `
    select from payouts
    where amount is distinct from (select sum(subtotal) from invoices where id = any(invoice_ids))`,
  'a worker has at most one pending payout': `
    select from payouts where state = 'pending' group by worker_id having count(*) > 1`,
  'a client id has one message': `
    select from messages group by job_id, author, client_id having count(*) > 1`,
};

/** Uses one statement, so that every invariant is checked on the same snapshot. */
export async function findViolatedInvariants() {
  const queries = Object.entries(QUERY_BY_INVARIANT).map(
    ([invariant, query]) => `select '${invariant}' as invariant where exists (${query})`,
  );
  const rows = await queryRows(queries.join(' union all '));
  return rows.map((row) => row.invariant);
}
