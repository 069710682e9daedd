import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useToday } from '@/hooks/useToday';
import type { Availability } from '@/types/models';
import { formatIsoDate } from '@/utils/dateFormats';
import type { DateOverride } from '@/utils/workingHours';
import { formatOverrideDate, formatRanges } from '@/utils/workingHoursFormats';

import { DateOverrideSheet } from './DateOverrideSheet';

export function DateOverrideList({ availability }: { availability: Availability }): ReactElement {
  const [editedOverride, setEditedOverride] = useState<DateOverride | 'new' | null>(null);
  const today = formatIsoDate(useToday());
  const upcomingOverrides = availability.dates.filter(({ date }) => date >= today);

  return (
    <>
      <SectionHeader title="Date override" trailingText="Replaces that day’s hours" />
      <ListGroup hasInsetDividers={false}>
        {upcomingOverrides.map((override) => (
          <ListRow
            key={override.date}
            icon="calendar"
            tone="warning"
            title={formatOverrideDate(override.date)}
            subtitle={formatRanges(override.ranges)}
            onPress={() => setEditedOverride(override)}
          />
        ))}
        <Button
          variant="text"
          icon="add"
          label="Add date override"
          onPress={() => setEditedOverride('new')}
        />
      </ListGroup>
      {editedOverride !== null && (
        <DateOverrideSheet
          availability={availability}
          initialOverride={editedOverride === 'new' ? null : editedOverride}
          onClose={() => setEditedOverride(null)}
        />
      )}
    </>
  );
}
