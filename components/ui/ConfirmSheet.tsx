import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown inside the sheet, because the modal covers toasts. */
  error?: string | null;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  error,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
        </>
      }
    >
      <AppText color="label">{message}</AppText>
      <FieldError message={error} />
    </BottomSheet>
  );
}
