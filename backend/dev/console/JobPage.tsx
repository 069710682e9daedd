import type { FC } from 'hono/jsx';
import type { JSONParsed } from 'hono/utils/types';

import type { Message } from '../../src/modules/chat/chat.validation.js';
import type { Invoice } from '../../src/modules/invoices/invoices.validation.js';
import { ACTIVE_STATES, UNASSIGNED_STATES } from '../../src/modules/jobs/jobs.model.js';
import { ActionForm, Card, StateBadge, Table, TextField, Thread } from './components.js';
import type { Passcodes } from './consoleEnv.js';
import { ExtensionsCard, PasscodesCard, RatingCard, type JobProps } from './CustomerCards.js';
import { formatEnumValue, formatMoney, formatTime } from './format.js';

interface SummaryProps extends JobProps {
  workerEmail: string | undefined;
  invoice: JSONParsed<Invoice> | undefined;
}

interface JobPageProps extends SummaryProps {
  passcodes: Passcodes;
  messages: JSONParsed<Message>[];
}

const SummaryCard: FC<SummaryProps> = ({ job, workerEmail, invoice }) => (
  <Card title="Job">
    <dl>
      <dt>State</dt>
      <dd>
        <StateBadge state={job.state} /> {job.lockedAt !== null && <StateBadge state="locked" />}
      </dd>
      <dt>Worker</dt>
      <dd>{workerEmail ?? 'None'}</dd>
      <dt>Address</dt>
      <dd>{job.addressFull}</dd>
      <dt>Paid time</dt>
      <dd>Up to {job.maxBillableMinutes} min</dd>
      <dt>Invoice</dt>
      <dd>
        {invoice ? `${invoice.number} · ${formatMoney(invoice.total, invoice.currency)}` : 'None'}
      </dd>
    </dl>
    {job.state === 'open' && (
      <p class="hint">No worker has the offer. One must be online, with a recent position.</p>
    )}
  </Card>
);

const ActionsCard: FC<JobProps> = ({ job }) => (
  <Card title="Actions">
    {job.lockedAt !== null && (
      <ActionForm action={`/jobs/${job.id}/unlock`} buttonLabel="Unlock as back office">
        <TextField label="Reason for unlocking" name="reason" />
      </ActionForm>
    )}
    {job.state === 'in_progress' ? (
      <ActionForm action={`/jobs/${job.id}/complete`} buttonLabel="Complete as back office">
        <TextField label="Reason for completing" name="reason" />
        <label>
          End time (defaults to now)
          <input type="datetime-local" name="endedAt" />
        </label>
      </ActionForm>
    ) : (
      <ActionForm action={`/jobs/${job.id}/customer-cancel`} buttonLabel="Cancel as customer">
        <TextField label="The customer's reason" name="reason" />
      </ActionForm>
    )}
    <ActionForm action={`/jobs/${job.id}/cancel`} buttonLabel="Cancel as back office">
      <TextField label="Reason for cancelling" name="reason" />
    </ActionForm>
  </Card>
);

const EventsCard: FC<JobProps> = ({ job }) => (
  <Card title="Events">
    <Table
      headings={['Time', 'Event', 'By', 'Reason']}
      rows={job.events.map(({ occurredAt, type, isOverride, actor, reason }) => [
        formatTime(occurredAt),
        formatEnumValue(type) + (isOverride ? ' (override)' : ''),
        formatEnumValue(actor),
        reason,
      ])}
      emptyText="The job has no events."
    />
  </Card>
);

export const JobPage: FC<JobPageProps> = ({ job, workerEmail, invoice, passcodes, messages }) => {
  const isUnfinished = [...UNASSIGNED_STATES, ...ACTIVE_STATES].includes(job.state);
  return (
    <>
      <h1>
        {job.category.name} for {job.customerFirstName}
      </h1>
      <div class="columns">
        <SummaryCard job={job} workerEmail={workerEmail} invoice={invoice} />
        {isUnfinished && <PasscodesCard job={job} passcodes={passcodes} />}
        {job.state === 'completed' && <RatingCard job={job} />}
        {job.workerId !== null && (
          <Card title={job.isChatOpen ? 'Chat' : 'Chat (closed)'}>
            <Thread
              messages={messages}
              action={`/jobs/${job.id}/messages`}
              label={`Message from ${job.customerFirstName}`}
            />
          </Card>
        )}
        {job.startedAt !== null && <ExtensionsCard job={job} />}
      </div>
      {isUnfinished && <ActionsCard job={job} />}
      <EventsCard job={job} />
    </>
  );
};
