import type { Worker } from '../../src/modules/workers/workers.validation.js';
import type { ApiClient } from './apiClient.js';

export async function getEmailByWorkerId(backOffice: ApiClient): Promise<Map<string, string>> {
  const workers = await backOffice.listItems<Worker>('/workers');
  return new Map(workers.map(({ id, email }) => [id, email]));
}
