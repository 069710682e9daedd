import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useSession } from '@/hooks/useSession';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import {
  getSubmissionErrorMessage,
  submitTicket,
  type TicketFormValues,
} from '@/services/support/submitTicket';
import { ticketDescriptionSchema } from '@/utils/tickets';

import { usePhotoSelection, type PhotoSelection } from './usePhotoSelection';

type TicketFields = Omit<TicketFormValues, 'photos'>;

export interface TicketFieldProps {
  control: Control<TicketFields>;
  /** True during the upload, which would not include an edit. */
  disabled: boolean;
}

interface TicketForm {
  control: Control<TicketFields>;
  photoSelection: PhotoSelection;
  hasChanges: boolean;
  isSubmitting: boolean;
  /** Set once the ticket exists. */
  ticketId: string | undefined;
  /** True when the backend kept an earlier attempt, and the attempts differed. */
  hasUnsavedEdits: boolean;
  errorMessage: string | null;
  submitForm: () => Promise<void>;
}

const ticketSchema = Joi.object<TicketFields>({ description: ticketDescriptionSchema }).unknown();

function serializeValues({ photos, ...fields }: TicketFormValues): string {
  return JSON.stringify([fields, photos.map(({ uri }) => uri)]);
}

export function useTicketForm(prefill: Partial<TicketFields> = {}): TicketForm {
  const { category = 'site_issue', jobId = null, description = '' } = prefill;
  const session = useSession();
  const { control, formState, handleSubmit } = useForm<TicketFields>({
    resolver: joiResolver(ticketSchema),
    defaultValues: { category, jobId, description },
  });
  const photoSelection = usePhotoSelection();
  const { photos } = photoSelection;
  const [clientId] = useState(randomUUID);
  const [serializedAttempts, setSerializedAttempts] = useState<string[]>([]);
  const mutation = useMutation({
    mutationFn: (values: TicketFormValues) => submitTicket(session, clientId, values),
    onMutate: (values) => setSerializedAttempts([...serializedAttempts, serializeValues(values)]),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });
  // An error may name a photo by its index, so it is dropped when the photos change.
  const error = mutation.variables?.photos === photos ? mutation.error : null;

  return {
    control,
    photoSelection,
    hasChanges: (formState.isDirty || photos.length > 0) && !mutation.isSuccess,
    isSubmitting: mutation.isPending,
    ticketId: mutation.data?.ticketId,
    hasUnsavedEdits: mutation.data?.isRepeat === true && new Set(serializedAttempts).size > 1,
    errorMessage: error && getSubmissionErrorMessage(error),
    submitForm: handleSubmit((fields) => mutation.mutate({ ...fields, photos }), playErrorHaptic),
  };
}
