import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/services/api/errorMessages';
import { playErrorHaptic, playSuccessHaptic } from '@/services/haptics';
import { saveWeeklyHours } from '@/services/queries/availabilityQueries';
import { showToast } from '@/stores/toastStore';
import type { TimeRange } from '@/types/models';
import { isValidRange, setWeekdayRanges, type WeeklyHours } from '@/utils/workingHours';
import { formatFullWeekday } from '@/utils/workingHoursFormats';

interface WeeklyHoursDraft {
  weeklyHours: WeeklyHours;
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  setRanges: (weekdays: number[], ranges: TimeRange[]) => void;
  saveHours: () => void;
}

/** Holds the edits to `savedHours` until the backend accepts them. */
export function useWeeklyHoursDraft(savedHours: WeeklyHours): WeeklyHoursDraft {
  const session = useSession();
  const [editedHours, setEditedHours] = useState<WeeklyHours | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (submittedHours: WeeklyHours) => saveWeeklyHours(session, submittedHours),
    onSuccess(_result, submittedHours) {
      // An edit made while the request was in flight is still unsaved.
      setEditedHours((currentHours) => (currentHours === submittedHours ? null : currentHours));
      playSuccessHaptic();
      showToast({ tone: 'success', icon: 'checkmark-circle', title: 'Hours saved' });
    },
    onError: playErrorHaptic,
  });

  const weeklyHours = editedHours ?? savedHours;
  const hasChanges = JSON.stringify(weeklyHours) !== JSON.stringify(savedHours);
  const invalidDay = weeklyHours.find(({ ranges }) => !ranges.every(isValidRange));

  return {
    weeklyHours,
    hasChanges,
    canSave: hasChanges && invalidDay === undefined,
    isSaving: isPending,
    errorMessage: invalidDay
      ? `Fix the hours for ${formatFullWeekday(invalidDay.weekday)} before saving.`
      : error && getErrorMessage(error, 'save your hours'),
    setRanges: (weekdays, ranges) =>
      setEditedHours(setWeekdayRanges(weeklyHours, weekdays, ranges)),
    saveHours: () => mutate(weeklyHours),
  };
}
