import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { createTextSchema } from '@/utils/textSchema';

const MAX_REASON_LENGTH = 500;

interface ReasonForm {
  reason: string;
}

const reasonSchema = Joi.object<ReasonForm>({
  reason: createTextSchema(MAX_REASON_LENGTH).messages({
    'string.empty': 'Choose a reason or write your own.',
    'string.max': `Keep the reason to ${MAX_REASON_LENGTH} characters or fewer.`,
  }),
});

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  suggestedReasons: string[];
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Keeps the typed reason while it is closed. */
export function ReasonSheet({
  isVisible,
  title,
  message,
  suggestedReasons,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit } = useForm<ReasonForm>({
    resolver: joiResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'reason' });

  async function confirmReason({ reason }: ReasonForm): Promise<void> {
    onClose();
    await onConfirm(reason);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleSubmit(confirmReason)}
        />
      }
    >
      <AppText color="label">{message}</AppText>
      <TextField
        ref={ref}
        label="Reason"
        placeholder="Write one or choose below"
        value={value}
        onChangeText={onChange}
        error={error?.message}
        returnKeyType="done"
      />
      <ChipGroup role="radiogroup" aria-label="Common reasons">
        {suggestedReasons.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}
