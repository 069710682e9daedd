import type { FC } from 'hono/jsx';
import type { JSONParsed } from 'hono/utils/types';

import type { Category } from '../../src/modules/categories/categories.validation.js';
import type { CustomerJob } from '../../src/modules/jobs/jobs.validation.js';
import type { Worker } from '../../src/modules/workers/workers.validation.js';
import { ActionForm, Card, StateBadge, Table } from './components.js';
import { formatTime } from './format.js';

interface HomePageProps {
  signInCodes: { email: string; code: string | undefined }[];
  workers: JSONParsed<Worker>[];
  categories: Category[];
  jobs: JSONParsed<CustomerJob>[];
}

const NewJobForm: FC<{ worker: JSONParsed<Worker>; categories: Category[] }> = ({
  worker,
  categories,
}) => {
  if (!worker.isProfileComplete) {
    return <span class="hint">Complete the profile in the app, then reload.</span>;
  }
  const skills = categories.filter(({ id }) => worker.skills.includes(id));
  return (
    <ActionForm action={`/workers/${worker.id}/jobs`} buttonLabel="Create job">
      <select name="categoryId" aria-label="Category">
        {skills.map(({ id, name }) => (
          <option value={id}>{name}</option>
        ))}
      </select>
    </ActionForm>
  );
};

export const HomePage: FC<HomePageProps> = ({ signInCodes, workers, categories, jobs }) => (
  <>
    <h1>Workers and jobs</h1>
    <Card title="Sign-in codes">
      <Table
        headings={['Email', 'Newest code']}
        rows={signInCodes.map(({ email, code }) => [email, <code>{code}</code>])}
        emptyText="Request a code in the app, then reload."
      />
    </Card>
    <Card title="Workers">
      <Table
        headings={['Name', 'Email', 'Status', 'Last position', 'Nearby job']}
        rows={workers.map((worker) => [
          worker.name,
          worker.email,
          <StateBadge state={worker.status} />,
          worker.lastSeenAt === null ? 'None' : formatTime(worker.lastSeenAt),
          <NewJobForm worker={worker} categories={categories} />,
        ])}
        emptyText="Sign in with any email in the app to create a worker."
      />
    </Card>
    <Card title="Recent jobs">
      <Table
        headings={['Job', 'Address', 'Created', 'State']}
        rows={jobs.map((job) => [
          <a href={`/jobs/${job.id}`}>
            {job.category.name} for {job.customerFirstName}
          </a>,
          job.addressFull,
          formatTime(job.createdAt),
          <StateBadge state={job.lockedAt === null ? job.state : 'locked'} />,
        ])}
        emptyText="Create a job for a worker above."
      />
    </Card>
  </>
);
