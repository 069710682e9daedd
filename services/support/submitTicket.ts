import { randomUUID } from 'expo-crypto';

import { unwrapResult } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Photo } from '@/services/appServices';
import { getDraftKey } from '@/services/queries/messageQueries';
import type { QueryContext } from '@/services/queries/queryClient';
import { getTicketKey, refreshTickets } from '@/services/queries/ticketQueries';
import type { Ticket, TicketDetail } from '@/types/models';
import type { UnsentMessage } from '@/utils/messageRows';
import { MAX_PHOTO_MEGABYTES } from '@/utils/tickets';

export interface TicketFormValues extends Pick<Ticket, 'category' | 'description' | 'jobId'> {
  photos: Photo[];
}

interface TicketSubmission {
  ticketId: string;
  /** True when the backend kept an earlier attempt, whose reply was lost. */
  isRepeat: boolean;
}

function buildFormData(clientId: string, values: TicketFormValues): FormData {
  const formData = new FormData();
  formData.append('clientId', clientId);
  formData.append('category', values.category);
  formData.append('description', values.description);
  if (values.jobId !== null) {
    formData.append('jobId', values.jobId);
  }
  for (const { file } of values.photos) {
    formData.append('photos', file);
  }
  return formData;
}

/** However often it is called with one `clientId`, it creates one ticket. */
export async function submitTicket(
  { api, queryClient }: QueryContext,
  clientId: string,
  values: TicketFormValues,
): Promise<TicketSubmission> {
  const request = api.POST('/api/tickets', {
    body: { clientId, category: values.category, description: values.description },
    bodySerializer: () => buildFormData(clientId, values),
  });
  const ticket = await unwrapResult(request);
  const isRepeat = (await request).response.status === 200;

  queryClient.setQueryData<TicketDetail>(
    getTicketKey(ticket.id),
    (cachedTicket) => cachedTicket ?? { ...ticket, messages: [] },
  );
  // A ticket cannot be edited, so a description that missed it becomes the draft of a reply.
  if (isRepeat && ticket.description !== values.description) {
    const draft: UnsentMessage = { clientId: randomUUID(), body: values.description };
    queryClient.setQueryData(getDraftKey(ticket.id), draft);
  }
  void refreshTickets(queryClient);
  return { ticketId: ticket.id, isRepeat };
}

export function getSubmissionErrorMessage(error: unknown): string {
  const problem = error instanceof ApiError ? error.problem : undefined;
  const photoIndex = problem?.errors?.[0]?.path.match(/^photos\.(\d+)$/)?.[1];
  if (photoIndex === undefined) {
    return getErrorMessage(error, 'submit a ticket');
  }
  const reason =
    problem?.code === 'payload_too_large'
      ? `is larger than ${MAX_PHOTO_MEGABYTES} MB`
      : 'isn’t a picture we can open';
  return `Photo ${Number(photoIndex) + 1} ${reason}. Remove it and try again.`;
}
