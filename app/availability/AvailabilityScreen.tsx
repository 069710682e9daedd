import type { ReactElement } from 'react';

import { DateOverrideList } from '@/components/availability/DateOverrideList';
import { WeekGrid } from '@/components/availability/WeekGrid';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { DiscardChangesGuard } from '@/components/feedback/DiscardChangesGuard';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAvailability } from '@/hooks/availability/useAvailability';
import { useWeeklyHoursDraft } from '@/hooks/availability/useWeeklyHoursDraft';
import type { ScreenProps } from '@/types/navigation';
import { formatWeeklyTotal } from '@/utils/workingHoursFormats';

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>): ReactElement {
  const availabilityQuery = useAvailability();
  const { data: availability } = availabilityQuery;
  const draft = useWeeklyHoursDraft(availability?.weekdays ?? []);
  const subtitle = draft.hasChanges
    ? 'Changes not saved yet'
    : availability && `${formatWeeklyTotal(availability.weekdays)} · tap a day to edit`;

  return (
    <Screen
      header={<ScreenHeader title="Availability" subtitle={subtitle} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
      onRefresh={availabilityQuery.refetch}
      footer={
        availability && (
          <>
            <FieldError message={draft.errorMessage} />
            <Button
              label="Save hours"
              disabled={!draft.canSave}
              isLoading={draft.isSaving}
              onPress={draft.saveHours}
            />
          </>
        )
      }
    >
      {availability === undefined ? (
        <QueryFallback query={availabilityQuery} />
      ) : (
        <>
          <WeekGrid weeklyHours={draft.weeklyHours} onChange={draft.setRanges} />
          <DateOverrideList availability={availability} />
          <AppText variant="secondary" color="secondary">
            You can still go online outside these hours. We’ll remind you when you do.
          </AppText>
        </>
      )}
      <DiscardChangesGuard hasChanges={draft.hasChanges} />
    </Screen>
  );
}
