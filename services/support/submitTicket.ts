import { randomUUID } from 'expo-crypto';

import { unwrapResult } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Photo } from '@/services/appServices';
import type { QueryContext } from '@/services/queries/queryClient';
import { getTicketKey, refreshTickets, sendTicketReply } from '@/services/queries/ticketQueries';
import type { Ticket, TicketDetail } from '@/types/models';
import { MAX_PHOTO_MEGABYTES } from '@/utils/tickets';

export interface TicketFormValues extends Pick<Ticket, 'category' | 'description' | 'jobId'> {
  photos: Photo[];
}

export interface TicketSubmission {
  ticketId: string;
  /** Fields edited after an attempt that had in fact arrived. A ticket's fields cannot change. */
  unsavedFields: ('category' | 'job' | 'photos')[];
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

async function uploadTicket(
  { api, queryClient }: QueryContext,
  clientId: string,
  values: TicketFormValues,
): Promise<{ ticket: Ticket; isRepeat: boolean }> {
  const request = api.POST('/api/tickets', {
    body: { clientId, category: values.category, description: values.description },
    bodySerializer: () => buildFormData(clientId, values),
  });
  const ticket = await unwrapResult(request);
  queryClient.setQueryData<TicketDetail>(
    getTicketKey(ticket.id),
    (cachedTicket) => cachedTicket ?? { ...ticket, messages: [] },
  );
  void refreshTickets(queryClient);
  return { ticket, isRepeat: (await request).response.status === 200 };
}

/** Returns the submit function of one form. However often it is called, it creates one ticket. */
export function createTicketSubmitter(
  context: QueryContext,
): (values: TicketFormValues) => Promise<TicketSubmission> {
  const clientId = randomUUID();
  const attemptedPhotoLists = new Set<string>();
  let correction = { clientId: randomUUID(), body: '' };

  return async function submitTicket(values) {
    attemptedPhotoLists.add(values.photos.map(({ uri }) => uri).join());
    const { ticket, isRepeat } = await uploadTicket(context, clientId, values);
    const unsavedFields: TicketSubmission['unsavedFields'] = [];
    if (!isRepeat) {
      return { ticketId: ticket.id, unsavedFields };
    }

    // The backend kept an earlier attempt, so an edited description follows as a reply.
    if (ticket.description !== values.description) {
      if (correction.body !== values.description) {
        correction = { clientId: randomUUID(), body: values.description };
      }
      await sendTicketReply(context, ticket.id, correction);
    }
    if (ticket.category !== values.category) unsavedFields.push('category');
    if (ticket.jobId !== values.jobId) unsavedFields.push('job');
    if (attemptedPhotoLists.size > 1) unsavedFields.push('photos');
    return { ticketId: ticket.id, unsavedFields };
  };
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
