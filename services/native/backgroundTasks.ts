import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { tones } from '@/constants/theme';
import type { BackgroundTasks } from '@/services/appServices';

import { toPosition } from './location';

const LOCATION_TASK_NAME = 'fieldhop.location';
const PERIODIC_TASK_NAME = 'fieldhop.periodic';
const PERIODIC_INTERVAL_MINUTES = 15;
// Shorter than the upload interval, which `onPosition` enforces. Were they equal, a position that
// came slightly early would be throttled and the gap between uploads would double.
const POSITION_INTERVAL_MS = 60_000;

const LOCATION_TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: POSITION_INTERVAL_MS,
  // Both native defaults stop the updates for a stationary worker.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Fieldhop is using your location',
    notificationBody: 'It finds jobs near you. Go offline to stop.',
    notificationColor: tones.primary.fill,
  },
};

export const backgroundTasks: BackgroundTasks = {
  defineTasks(handlers) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      LOCATION_TASK_NAME,
      async ({ data, error }) => {
        // `error` means no fix or no permission. The stale-location alert tells the worker.
        if (error) return;
        const latestLocation = data.locations.at(-1);
        if (latestLocation) await handlers.onPosition(toPosition(latestLocation));
      },
    );
    TaskManager.defineTask(PERIODIC_TASK_NAME, async () => {
      await handlers.onPeriodicRun();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  // No check for a started task: after a kill, Android restores it without its foreground service.
  startLocationUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, LOCATION_TASK_OPTIONS),

  async stopLocationUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  startPeriodicTask: () =>
    BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
      minimumInterval: PERIODIC_INTERVAL_MINUTES,
    }),

  stopPeriodicTask: () => BackgroundTask.unregisterTaskAsync(PERIODIC_TASK_NAME),
};
