import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import type { Category } from '../../src/modules/categories/categories.validation.js';
import type {
  CreatedJob,
  CustomerJob,
  JobRequest,
} from '../../src/modules/jobs/jobs.validation.js';
import type { Worker } from '../../src/modules/workers/workers.validation.js';
import { getSampleDescription } from '../sampleJobs.js';
import type { ConsoleEnv } from './consoleEnv.js';
import { HomePage } from './HomePage.js';
import { chooseJobSite } from './jobSite.js';

const RECENT_JOB_COUNT = 10;
const ESTIMATED_JOB_MINUTES = 60;

export const homeRoutes = new Hono<ConsoleEnv>();

homeRoutes.get('/', async (context) => {
  const { backOffice, mailCapture } = context.env;
  const emails = [...new Set(mailCapture.mails.map((mail) => mail.to).reverse())];
  return context.render(
    <HomePage
      signInCodes={emails.map((email) => ({ email, code: mailCapture.findSignInCode(email) }))}
      workers={await backOffice.listItems<Worker>('/workers')}
      categories={await backOffice.listItems<Category>('/categories')}
      jobs={await backOffice.listItems<CustomerJob>('/jobs', RECENT_JOB_COUNT)}
    />,
  );
});

// The end-to-end tests read codes here.
homeRoutes.get('/sign-in-codes/:email', (context) => {
  const code = context.env.mailCapture.findSignInCode(context.req.param('email'));
  return context.json({ code: code ?? null });
});

homeRoutes.post('/workers/:id/jobs', async (context) => {
  const { backOffice, customer, passcodesByJobId } = context.env;
  const { categoryId } = await context.req.parseBody();
  const workers = await backOffice.listItems<Worker>('/workers');
  const categories = await customer.listItems<Category>('/categories');
  const worker = workers.find(({ id }) => id === context.req.param('id'));
  const category = categories.find(({ id }) => id === categoryId);
  if (worker === undefined || category === undefined) {
    throw new HTTPException(404, { message: 'The worker or the category no longer exists.' });
  }
  if (worker.lastLat === null || worker.lastLng === null) {
    throw new HTTPException(409, { message: 'The worker has no position. Go online in the app.' });
  }

  const request: JobRequest = {
    ...chooseJobSite({ lat: worker.lastLat, lng: worker.lastLng }, worker.radiusKm),
    ...getSampleDescription(category.name),
    categoryId: category.id,
    customerFirstName: 'Tessa',
    customerRef: 'dev-console',
    estMinutes: ESTIMATED_JOB_MINUTES,
  };
  const { job, startOtp, endOtp } = await customer.postJson<CreatedJob>('/jobs', request);
  passcodesByJobId.set(job.id, { start: startOtp, end: endOtp });
  return context.redirect(`/jobs/${job.id}`, 303);
});
