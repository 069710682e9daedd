import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useSession } from '@/hooks/useSession';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import {
  createTicketSubmitter,
  getSubmissionErrorMessage,
  type TicketFormValues,
  type TicketSubmission,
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
  submission: TicketSubmission | undefined;
  errorMessage: string | null;
  submitForm: () => Promise<void>;
}

const ticketSchema = Joi.object<TicketFields>({ description: ticketDescriptionSchema }).unknown();

export function useTicketForm(prefill: Partial<TicketFields> = {}): TicketForm {
  const { category = 'site_issue', jobId = null, description = '' } = prefill;
  const session = useSession();
  const { control, formState, handleSubmit } = useForm<TicketFields>({
    resolver: joiResolver(ticketSchema),
    defaultValues: { category, jobId, description },
  });
  const photoSelection = usePhotoSelection();
  const { photos } = photoSelection;
  const [submitTicket] = useState(() => createTicketSubmitter(session));
  const mutation = useMutation({
    mutationFn: submitTicket,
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
    submission: mutation.data,
    errorMessage: error && getSubmissionErrorMessage(error),
    submitForm: handleSubmit((fields) => mutation.mutate({ ...fields, photos }), playErrorHaptic),
  };
}
