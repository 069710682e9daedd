import { fireEvent, screen } from '@testing-library/react-native';

import type { ServerState } from '../fakes/server/serverState';
import { createTestPhone, launchTestApp, pressControl, type TestPhone } from './testPhone';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openSignIn(): Promise<TestPhone> {
  const phone = await createTestPhone();
  await phone.services.tokenStore.deleteToken();
  await phone.launchApp();
  return phone;
}

export async function requestCode(email = 'sam@example.com'): Promise<void> {
  await fillField('Email', email);
  await pressControl('button', 'Send code');
}

export async function openProfile(serverState: Partial<ServerState> = {}): Promise<TestPhone> {
  const phone = await launchTestApp(serverState);
  await pressControl('tab', 'Profile');
  await phone.waitUntilSynchronized();
  return phone;
}

export async function openAvailability(
  availability: Partial<ServerState['availability']> = {},
): Promise<TestPhone> {
  const phone = await openProfile({ availability: { weekdays: [], dates: [], ...availability } });
  await pressControl('button', /^Availability/);
  return phone;
}

/** `time` is on the 24-hour clock, such as `18:00`. */
export async function pickTime(buttonName: RegExp, time: string): Promise<void> {
  await pressControl('button', buttonName);
  await fillField('Time', time);
  await pressControl('button', 'Confirm');
}
