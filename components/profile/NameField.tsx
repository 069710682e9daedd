import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { ProfileFormControl } from '@/hooks/worker/useProfileForm';

interface NameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: ProfileFormControl;
}

export function NameField({ control, ...inputProps }: NameFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="name"
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          label="Name"
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
