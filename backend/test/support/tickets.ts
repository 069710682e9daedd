import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { requireSuccess, type ApiClient } from './apiClient.js';
import { createWorker } from './factories.js';
import { backOffice } from './server.js';

interface TicketFields {
  clientId?: string;
  category?: string;
  description?: string;
  jobId?: string;
  photos?: File[];
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function createPhoto(image = createImage().jpeg(), fileName = 'site.jpg') {
  return new File([await image.toBuffer()], fileName, { type: 'image/jpeg' });
}

export function submitTicket(
  worker: { client: ApiClient },
  { photos = [], ...overrides }: TicketFields = {},
) {
  const fields = {
    clientId: randomUUID(),
    category: 'site_issue',
    description: 'Water leak by the breaker panel',
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  for (const photo of photos) {
    form.append('photos', photo);
  }
  return worker.client.post('/api/tickets', form);
}

export async function createTicket(fields: TicketFields = {}) {
  const worker = await createWorker();
  return { worker, ticket: await requireSuccess(submitTicket(worker, fields)) };
}

export function setTicketState(ticket: { id: string }, state: string) {
  return backOffice.patch(`/api/back-office/tickets/${ticket.id}`, { state });
}
