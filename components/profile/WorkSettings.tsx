import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAvailability } from '@/hooks/availability/useAvailability';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCategories } from '@/hooks/worker/useCategories';
import type { Worker } from '@/types/models';
import { formatWeekSummary } from '@/utils/workingHoursFormats';

export function WorkSettings({ worker }: { worker: Worker }): ReactElement {
  const navigation = useAppNavigation();
  const { data: categories = [] } = useCategories();
  const { data: availability } = useAvailability();
  const skillNames = categories
    .filter(({ id }) => worker.skills.includes(id))
    .map(({ name }) => name);

  return (
    <ListGroup>
      <ListRow
        icon="construct"
        title="Skills"
        subtitle={skillNames.join(', ') || `${worker.skills.length} selected`}
        onPress={() => navigation.navigate('EditProfile', { field: 'skills' })}
      />
      <ListRow
        icon="navigate"
        title="Service radius"
        subtitle={`${worker.radiusKm} km`}
        onPress={() => navigation.navigate('EditProfile', { field: 'radiusKm' })}
      />
      <ListRow
        icon="calendar"
        title="Availability"
        subtitle={availability && formatWeekSummary(availability.weekdays)}
        onPress={() => navigation.navigate('Availability')}
      />
    </ListGroup>
  );
}
