import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { DiscardChangesGuard } from '@/components/feedback/DiscardChangesGuard';
import { CategoryField } from '@/components/support/CategoryField';
import { DescriptionField } from '@/components/support/DescriptionField';
import { JobField } from '@/components/support/JobField';
import { PhotosField } from '@/components/support/PhotosField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTicketForm } from '@/hooks/support/useTicketForm';
import type { ScreenProps } from '@/types/navigation';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactElement {
  const form = useTicketForm(route.params);
  const { control, photoSelection, ticketId, hasUnsavedEdits } = form;
  const isFocused = useIsFocused();
  const isLocked = form.isSubmitting || ticketId !== undefined;

  // An effect, because the guard blocks navigation until it has rendered without changes.
  useEffect(() => {
    if (isFocused && ticketId !== undefined && !hasUnsavedEdits) {
      navigation.replace('Ticket', { ticketId });
    }
  }, [isFocused, ticketId, hasUnsavedEdits, navigation]);

  const footer =
    ticketId !== undefined && hasUnsavedEdits ? (
      <NoticeCard
        icon="information-circle"
        title="An earlier try reached support"
        message="The ticket may not have your later changes. Check it, and reply if something is missing."
        action={{
          label: 'View ticket',
          onPress: () => navigation.replace('Ticket', { ticketId }),
        }}
      />
    ) : (
      <>
        <FieldError message={form.errorMessage} />
        <Button
          label="Submit ticket"
          isLoading={isLocked}
          disabled={photoSelection.isPicking}
          onPress={form.submitForm}
        />
      </>
    );

  return (
    <Screen
      header={
        <ScreenHeader
          title="New ticket"
          subtitle="Tell us what happened"
          onClose={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={footer}
    >
      <CategoryField control={control} disabled={isLocked} />
      <JobField control={control} disabled={isLocked} />
      <DescriptionField control={control} disabled={isLocked} />
      <PhotosField selection={photoSelection} disabled={isLocked} />
      <DiscardChangesGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
