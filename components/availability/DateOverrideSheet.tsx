import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useDateOverrideChange } from '@/hooks/availability/useDateOverrideChange';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Availability } from '@/types/models';
import { getDateRanges, isValidRange, type DateOverride } from '@/utils/workingHours';
import { formatOverrideDate } from '@/utils/workingHoursFormats';

import { OverrideCalendar } from './OverrideCalendar';
import { TimeRangesEditor } from './TimeRangesEditor';

interface DateOverrideSheetProps {
  availability: Availability;
  /** Null starts with the calendar. */
  initialOverride: DateOverride | null;
  onClose: () => void;
}

export function DateOverrideSheet(props: DateOverrideSheetProps): ReactElement {
  const { availability, initialOverride, onClose } = props;
  const [override, setOverride] = useState(initialOverride);
  const change = useDateOverrideChange();
  const pendingType = change.isPending ? change.variables.type : null;
  const savedDates = availability.dates.map(({ date }) => date);

  function selectDate(date: string): void {
    change.reset();
    setOverride({ date, ranges: getDateRanges(availability, parseISO(date)) });
  }

  if (override === null) {
    return (
      <BottomSheet isVisible title="Choose a date" onClose={onClose}>
        <OverrideCalendar markedDates={savedDates} onSelectDate={selectDate} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title={formatOverrideDate(override.date)}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={change.error && getErrorMessage(change.error, 'change your hours')}
          />
          <Button
            label="Save override"
            isLoading={pendingType === 'save'}
            disabled={pendingType === 'delete' || !override.ranges.every(isValidRange)}
            onPress={() => change.mutate({ type: 'save', override }, { onSuccess: onClose })}
          />
          {savedDates.includes(override.date) ? (
            <Button
              variant="dangerText"
              label="Remove override"
              isLoading={pendingType === 'delete'}
              disabled={pendingType === 'save'}
              onPress={() => change.mutate({ type: 'delete', override }, { onSuccess: onClose })}
            />
          ) : (
            <Button
              variant="text"
              label="Choose another date"
              disabled={change.isPending}
              onPress={() => setOverride(null)}
            />
          )}
        </>
      }
    >
      <TimeRangesEditor
        ranges={override.ranges}
        onChange={(ranges) => setOverride({ ...override, ranges })}
      />
    </BottomSheet>
  );
}
