import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { TicketFieldProps } from '@/hooks/support/useTicketForm';
import { countCharacters } from '@/utils/text';
import { MAX_DESCRIPTION_LENGTH } from '@/utils/tickets';

export function DescriptionField({ control, disabled }: TicketFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name="description"
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          label="Description"
          placeholder="What happened, and what do you need?"
          multiline
          editable={!disabled}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
          counterText={`${countCharacters(value)} / ${MAX_DESCRIPTION_LENGTH}`}
        />
      )}
    />
  );
}
