import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';

import { createLocationObject } from '@/dev/testing/expoFixtures';

import { backgroundTasks } from './backgroundTasks';

const mockExecutors = new Map();
jest.mock('expo-task-manager', () => ({
  defineTask: (taskName: string, executor: unknown) => mockExecutors.set(taskName, executor),
}));
jest.mock('expo-background-task');
jest.mock('expo-location');

async function startTasks() {
  const handlers = { onPosition: jest.fn(), onPeriodicRun: jest.fn() };
  backgroundTasks.defineTasks(handlers);
  await backgroundTasks.startLocationUpdates();
  await backgroundTasks.startPeriodicTask();
  const [locationTaskName, locationOptions] =
    jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall ?? [];
  const [periodicTaskName] = jest.mocked(BackgroundTask.registerTaskAsync).mock.lastCall ?? [];
  return { handlers, locationTaskName, locationOptions, periodicTaskName };
}

beforeEach(() => jest.resetAllMocks());

it('keeps location updates running for a stationary worker', async () => {
  const { locationOptions } = await startTasks();

  expect(locationOptions).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });
});

it('runs location updates in a foreground service', async () => {
  const { locationOptions } = await startTasks();

  expect(locationOptions?.foregroundService?.notificationTitle).toContain('Fieldhop');
});

it('delivers only the newest position of a batch', async () => {
  const { handlers, locationTaskName } = await startTasks();
  const locations = [1, 2].map((latitude) => createLocationObject({ latitude }));

  await mockExecutors.get(locationTaskName)({ data: { locations }, error: null });

  expect(handlers.onPosition.mock.calls).toEqual([[expect.objectContaining({ lat: 2 })]]);
});

it('delivers no position when the system reports an error', async () => {
  const { handlers, locationTaskName } = await startTasks();

  await mockExecutors.get(locationTaskName)({ data: null, error: { code: 1, message: 'Denied' } });

  expect(handlers.onPosition).not.toHaveBeenCalled();
});

it('stops location updates that have started', async () => {
  const { locationTaskName } = await startTasks();
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  await backgroundTasks.stopLocationUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(locationTaskName);
});

it('ignores a stop when location updates have not started', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await backgroundTasks.stopLocationUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('calls the periodic handler when the system runs the task', async () => {
  const { handlers, periodicTaskName } = await startTasks();

  await mockExecutors.get(periodicTaskName)({});

  expect(handlers.onPeriodicRun).toHaveBeenCalledTimes(1);
});

it('unregisters the periodic task on stop', async () => {
  const { periodicTaskName } = await startTasks();

  await backgroundTasks.stopPeriodicTask();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(periodicTaskName);
});
