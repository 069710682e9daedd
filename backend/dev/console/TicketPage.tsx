import path from 'node:path/posix';

import type { FC } from 'hono/jsx';
import type { JSONParsed } from 'hono/utils/types';

import { ticketState } from '../../src/modules/tickets/tickets.model.js';
import type { TicketDetail } from '../../src/modules/tickets/tickets.validation.js';
import { ActionForm, Card, StateBadge, Thread } from './components.js';
import { formatEnumValue, formatTime } from './format.js';

interface TicketPageProps {
  ticket: JSONParsed<TicketDetail>;
  workerEmail: string | undefined;
}

export const TicketPage: FC<TicketPageProps> = ({ ticket, workerEmail }) => {
  const photoPaths = ticket.photoUrls.map((photoUrl) => `/photos/${path.basename(photoUrl)}`);
  return (
    <>
      <h1>{formatEnumValue(ticket.category)} ticket</h1>
      <section>
        <p class="hint">
          <StateBadge state={ticket.state} /> {workerEmail} · {formatTime(ticket.createdAt)}
        </p>
        <p class="message">{ticket.description}</p>
        {photoPaths.length > 0 && (
          <p>
            {photoPaths.map((photoPath, index) => (
              <a href={photoPath}>
                <img src={photoPath} alt={`Photo ${index + 1}`} />
              </a>
            ))}
          </p>
        )}
        {ticket.jobId !== null && <a href={`/jobs/${ticket.jobId}`}>Open the job</a>}
        <ActionForm action={`/tickets/${ticket.id}/state`} buttonLabel="Change state">
          <select name="state" aria-label="State">
            {ticketState.enumValues.map((state) => (
              <option value={state} selected={state === ticket.state}>
                {formatEnumValue(state)}
              </option>
            ))}
          </select>
        </ActionForm>
      </section>
      <Card title="Replies">
        <Thread
          messages={ticket.messages}
          action={`/tickets/${ticket.id}/messages`}
          label="Reply from support"
        />
      </Card>
    </>
  );
};
