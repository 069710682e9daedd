import type { ReactElement } from 'react';

import { Stepper } from '@/components/ui/Stepper';
import type { Job } from '@/types/models';
import { ACTIVE_STATES } from '@/utils/jobState';

const STEP_LABELS = ['Accepted', 'En route', 'Arrived', 'In progress', 'Completed'];

export function JobStepper({ state }: Pick<Job, 'state'>): ReactElement {
  const currentIndex = state === 'completed' ? ACTIVE_STATES.length : ACTIVE_STATES.indexOf(state);
  return <Stepper steps={STEP_LABELS} currentIndex={currentIndex} />;
}
