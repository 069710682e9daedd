import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type Control } from 'react-hook-form';

import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { profileSchema, type ProfileFormValues } from '@/utils/profileForm';

import { useUpdateProfile } from './useUpdateProfile';
import { useWorker } from './useWorker';

export type ProfileFormControl = Control<ProfileFormValues>;

interface ProfileForm {
  control: ProfileFormControl;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  saveProfile: () => Promise<void>;
}

/** With `field`, only that field is sent. */
export function useProfileForm(field?: keyof ProfileFormValues): ProfileForm {
  const { name, skills, radiusKm } = useWorker();
  const mutation = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm<ProfileFormValues>({
    resolver: joiResolver(profileSchema),
    defaultValues: { name, skills, radiusKm },
  });

  return {
    control,
    hasChanges: formState.isDirty && !mutation.isSuccess,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    errorMessage: mutation.error && getErrorMessage(mutation.error, 'save your profile'),
    saveProfile: handleSubmit((values) =>
      mutation.mutate(field === undefined ? values : { [field]: values[field] }, {
        onSuccess: playSuccessHaptic,
        onError: playErrorHaptic,
      }),
    ),
  };
}
