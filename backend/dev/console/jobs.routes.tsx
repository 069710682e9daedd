import { randomUUID } from 'node:crypto';

import { Hono, type Context } from 'hono';

import type { Message } from '../../src/modules/chat/chat.validation.js';
import type { Invoice } from '../../src/modules/invoices/invoices.validation.js';
import { otpReissueSchema, type BackOfficeJob } from '../../src/modules/jobs/jobs.validation.js';
import type { ConsoleEnv } from './consoleEnv.js';
import { JobPage } from './JobPage.js';
import { getEmailByWorkerId } from './workerDirectory.js';

export const jobRoutes = new Hono<ConsoleEnv>().basePath('/jobs/:id');

/** The job's path, both in the console and under each API's base URL. */
function getJobPath(context: Context): string {
  return `/jobs/${context.req.param('id')}`;
}

function redirectToJob(context: Context): Response {
  return context.redirect(getJobPath(context), 303);
}

jobRoutes.get('/', async (context) => {
  const { backOffice, customer, passcodesByJobId } = context.env;
  const jobPath = getJobPath(context);
  const job = await backOffice.getJson<BackOfficeJob>(jobPath);
  const emailByWorkerId = await getEmailByWorkerId(backOffice);
  const messages = job.workerId ? await customer.listItems<Message>(`${jobPath}/messages`) : [];
  const invoice =
    job.state === 'completed' ? await customer.getJson<Invoice>(`${jobPath}/invoice`) : undefined;
  return context.render(
    <JobPage
      job={job}
      workerEmail={job.workerId ? emailByWorkerId.get(job.workerId) : undefined}
      invoice={invoice}
      passcodes={passcodesByJobId.get(job.id) ?? {}}
      messages={messages.toReversed()}
    />,
  );
});

jobRoutes.post('/passcodes', async (context) => {
  const { customer, passcodesByJobId } = context.env;
  const jobId = context.req.param('id');
  const { otpType } = otpReissueSchema.parse(await context.req.parseBody());
  const { code } = await customer.postJson<{ code: string }>(`/jobs/${jobId}/otp`, { otpType });
  passcodesByJobId.set(jobId, { ...passcodesByJobId.get(jobId), [otpType]: code });
  return redirectToJob(context);
});

jobRoutes.post('/extensions/:extensionId', async (context) => {
  const path = `/extensions/${context.req.param('extensionId')}/decision`;
  await context.env.customer.postJson(path, await context.req.parseBody());
  return redirectToJob(context);
});

jobRoutes.post('/messages', async (context) => {
  const message = { ...(await context.req.parseBody()), clientId: randomUUID() };
  await context.env.customer.postJson(`${getJobPath(context)}/messages`, message);
  return redirectToJob(context);
});

jobRoutes.post('/rating', async (context) => {
  const { stars, comment } = await context.req.parseBody();
  const rating = { stars: Number(stars), comment };
  await context.env.customer.sendRequest('PUT', `${getJobPath(context)}/rating`, rating);
  return redirectToJob(context);
});

jobRoutes.post('/customer-cancel', async (context) => {
  const { reason } = await context.req.parseBody();
  await context.env.customer.postJson(`${getJobPath(context)}/cancel`, { reason });
  return redirectToJob(context);
});

for (const action of ['unlock', 'cancel']) {
  jobRoutes.post(`/${action}`, async (context) => {
    const { reason } = await context.req.parseBody();
    await context.env.backOffice.postJson(`${getJobPath(context)}/${action}`, { reason });
    return redirectToJob(context);
  });
}

jobRoutes.post('/complete', async (context) => {
  const { backOffice } = context.env;
  const form = await context.req.parseBody<{ reason: string; endedAt: string }>();
  const { serverTime } = await backOffice.getJson<BackOfficeJob>(getJobPath(context));
  const completion = { reason: form.reason, endedAt: new Date(form.endedAt || serverTime) };
  await backOffice.postJson(`${getJobPath(context)}/complete`, completion);
  return redirectToJob(context);
});
