import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useDeleteAccount } from '@/hooks/auth/useEndSession';
import { getErrorMessage } from '@/services/api/errorMessages';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();

  // A request in flight cannot be withdrawn, so the sheet stays open until it settles.
  function closeUnlessPending(): void {
    if (!isPending) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title="Delete your account?"
      onClose={closeUnlessPending}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error, 'delete your account')} />
          <Button
            variant="danger"
            label="Delete permanently"
            isLoading={isPending}
            onPress={deleteAccount}
          />
          <Button
            variant="outline"
            label="Keep my account"
            disabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Card>
        <SummaryRow
          icon="trash"
          tone="danger"
          title="Erased for good"
          subtitle="Your profile, email, location, working hours, chat messages and support tickets."
        />
        <SummaryRow
          icon="document-text"
          tone="neutral"
          title="Kept for accounting"
          subtitle="Past jobs, payouts and invoices. Invoices still show your name."
        />
      </Card>
    </BottomSheet>
  );
}
