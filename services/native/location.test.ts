import * as Location from 'expo-location';

import { createLocationObject } from '@/dev/testing/expoFixtures';

import { locationService, toPosition } from './location';

jest.mock('expo-location');
const mockedLocation = jest.mocked(Location);
const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;

function createPermission(status: Location.PermissionStatus): Location.PermissionResponse {
  return { status, granted: status === GRANTED, canAskAgain: true, expires: 'never' };
}

function setPermissions(foreground: Location.PermissionStatus, background = UNDETERMINED) {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(createPermission(foreground));
  mockedLocation.getBackgroundPermissionsAsync.mockResolvedValue(createPermission(background));
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [UNDETERMINED, UNDETERMINED, 'undetermined'],
  [DENIED, DENIED, 'denied'],
  [GRANTED, DENIED, 'foreground'],
  [GRANTED, GRANTED, 'background'],
])('maps foreground %s and background %s to %s', async (foreground, background, expected) => {
  setPermissions(foreground, background);

  expect(await locationService.getAccess()).toMatchObject({ permission: expected });
});

it('reports location services that are switched off', async () => {
  setPermissions(GRANTED);
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationService.getAccess()).toMatchObject({ isServiceEnabled: false });
});

it('returns the access granted at the foreground prompt', async () => {
  mockedLocation.requestForegroundPermissionsAsync.mockImplementation(async () => {
    setPermissions(GRANTED);
    return createPermission(GRANTED);
  });

  const access = await locationService.requestForegroundPermission();

  expect(access.permission).toBe('foreground');
});

it('keeps foreground access when the background prompt is refused', async () => {
  mockedLocation.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    setPermissions(GRANTED, DENIED);
    return createPermission(DENIED);
  });

  const access = await locationService.requestBackgroundPermission();

  expect(access.permission).toBe('foreground');
});

it('requests a high-accuracy position without a system dialog', async () => {
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(createLocationObject());

  await locationService.getCurrentPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it.each([
  { heading: 0, speed: 10, expected: 0 },
  { heading: 0, speed: 0, expected: null },
  { heading: -1, speed: 10, expected: null },
])('maps heading $heading at speed $speed to $expected', ({ heading, speed, expected }) => {
  expect(toPosition(createLocationObject({ heading, speed })).headingDegrees).toBe(expected);
});

it('passes each watched position to the listener', async () => {
  mockedLocation.watchPositionAsync.mockImplementation(async (_options, callback) => {
    callback(createLocationObject({ latitude: 1, longitude: 2 }));
    return { remove: jest.fn() };
  });
  const listener = jest.fn();

  await locationService.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith({ lat: 1, lng: 2, headingDegrees: null });
});

it('stops watching on unsubscribe', async () => {
  const remove = jest.fn();
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove });
  const unsubscribe = await locationService.watchPosition(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
