import type { FC } from 'hono/jsx';
import type { JSONParsed } from 'hono/utils/types';

import type { BackOfficeJob } from '../../src/modules/jobs/jobs.validation.js';
import { OTP_TYPES } from '../../src/modules/jobs/otp.rules.js';
import { ActionForm, Card, StateBadge, Table } from './components.js';
import type { Passcodes } from './consoleEnv.js';
import { formatEnumValue, formatMoney } from './format.js';

const STAR_COUNTS = [5, 4, 3, 2, 1];

export interface JobProps {
  job: JSONParsed<BackOfficeJob>;
}

export const PasscodesCard: FC<JobProps & { passcodes: Passcodes }> = ({ job, passcodes }) => (
  <Card title="Passcodes">
    {OTP_TYPES.map((otpType) => (
      <ActionForm action={`/jobs/${job.id}/passcodes`} buttonLabel={`Reissue ${otpType} code`}>
        <input type="hidden" name="otpType" value={otpType} />
        <label>
          {formatEnumValue(otpType)} code
          <output>
            {passcodes[otpType] ? <code>{passcodes[otpType]}</code> : 'Unknown. Reissue it.'}
          </output>
        </label>
      </ActionForm>
    ))}
  </Card>
);

export const ExtensionsCard: FC<JobProps> = ({ job }) => (
  <Card title="Extensions">
    <Table
      headings={['Time', 'Charge', 'Decision']}
      rows={job.extensions.map(({ id, minutes, charge, state }) => [
        `${minutes} min`,
        formatMoney(charge, job.currency),
        state === 'pending' ? (
          <form method="post" action={`/jobs/${job.id}/extensions/${id}`}>
            <button name="state" value="approved">
              Approve
            </button>
            <button name="state" value="rejected">
              Reject
            </button>
          </form>
        ) : (
          <StateBadge state={state} />
        ),
      ])}
      emptyText="The worker has not asked for more time."
    />
  </Card>
);

export const RatingCard: FC<JobProps> = ({ job: { id, rating } }) => (
  <Card title={rating === null ? 'Not rated yet' : `Rated ${rating.stars} of 5`}>
    <ActionForm action={`/jobs/${id}/rating`} buttonLabel="Rate">
      <label>
        Stars
        <select name="stars">
          {STAR_COUNTS.map((stars) => (
            <option selected={stars === rating?.stars}>{stars}</option>
          ))}
        </select>
      </label>
      <label>
        Comment (optional)
        <input name="comment" value={rating?.comment ?? ''} />
      </label>
    </ActionForm>
  </Card>
);
