import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';

import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.example.com/1';
const mockSendEnvelope = jest.fn();

// The real SDK, with a transport that records envelopes and without the Metro symbolicator.
jest.mock('@sentry/react-native', () => {
  // The SDK starts cleanup intervals on import and in init, which would keep Jest running.
  function runWithFakeTimers<Result>(callback: () => Result) {
    jest.useFakeTimers();
    const result = callback();
    jest.useRealTimers();
    return result;
  }
  const sentry = runWithFakeTimers(() => jest.requireActual('@sentry/react-native'));
  return {
    ...sentry,
    init: jest.fn((options) =>
      runWithFakeTimers(() =>
        sentry.init({
          ...options,
          enableNative: false,
          transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
          integrations: (integrations: { name: string }[]) =>
            integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
        }),
      ),
    ),
  };
});

async function getSentEvent() {
  await waitFor(() => expect(mockSendEnvelope).toHaveBeenCalled());
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  return event;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSendEnvelope.mockResolvedValue({});
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('sends the type of a reported error', async () => {
  createCrashReporter(DSN).reportError(new RangeError('Invalid time value'));

  expect((await getSentEvent()).exception.values).toMatchObject([{ type: 'RangeError' }]);
});

it.each([
  ['a message', new Error('No route to 418 Page Road')],
  ['a multi-line message', new Error('No route\n    at 418 Page Road')],
  ['a cause', new Error('No route', { cause: new Error('418 Page Road') })],
  ['a thrown object', { addressFull: '418 Page Road' }],
  ['a thrown string', '418 Page Road'],
])('sends no address from %s', async (_source, error) => {
  createCrashReporter(DSN).reportError(error);

  expect(JSON.stringify(await getSentEvent())).not.toContain('Page Road');
});

it('sends screen names as the only breadcrumbs', async () => {
  const crashReporter = createCrashReporter(DSN);
  crashReporter.recordNavigation('Passcode');
  Sentry.addBreadcrumb({ category: 'console', message: 'code 4827' });

  crashReporter.reportError(new Error('Failed'));

  expect((await getSentEvent()).breadcrumbs).toMatchObject([{ message: 'Passcode' }]);
});

it('turns off the native crash reports and breadcrumbs that bypass the allow-list', () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enableNativeCrashHandling: false, maxBreadcrumbs: 0 }),
  );
});
