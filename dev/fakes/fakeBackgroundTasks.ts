import type { BackgroundTaskHandlers, BackgroundTasks } from '@/services/appServices';
import type { Coordinates } from '@/types/geo';

export interface FakeBackgroundTasks extends BackgroundTasks {
  isUpdatingLocation(): boolean;
  isPeriodicTaskRegistered(): boolean;
  /** Runs the location task, even after a stop: the system can deliver a late position. */
  deliverPosition(coordinates: Coordinates): Promise<void>;
  runPeriodicTask(): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  let handlers: BackgroundTaskHandlers | null = null;
  let isUpdatingLocation = false;
  let isPeriodicTaskRegistered = false;

  function getHandlers(): BackgroundTaskHandlers {
    if (!handlers) throw new Error('Cannot run a background task before defineTasks is called');
    return handlers;
  }

  return {
    isUpdatingLocation: () => isUpdatingLocation,
    isPeriodicTaskRegistered: () => isPeriodicTaskRegistered,
    deliverPosition: (coordinates) =>
      getHandlers().onPosition({ headingDegrees: null, ...coordinates }),
    runPeriodicTask: () => getHandlers().onPeriodicRun(),

    defineTasks(taskHandlers) {
      handlers = taskHandlers;
    },
    async startLocationUpdates() {
      isUpdatingLocation = true;
    },
    async stopLocationUpdates() {
      isUpdatingLocation = false;
    },
    async startPeriodicTask() {
      isPeriodicTaskRegistered = true;
    },
    async stopPeriodicTask() {
      isPeriodicTaskRegistered = false;
    },
  };
}
