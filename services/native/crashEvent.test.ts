import type { ErrorEvent, Exception } from '@sentry/react-native';

import { sanitizeCrashEvent } from './crashEvent';

const PRIVATE_VALUES = ['4827', 'Bearer k3JxQ9', 'sam@example.com', '418 Page Road', '40.269244'];

function createEvent(exception: Exception): ErrorEvent {
  return { type: undefined, exception: { values: [exception] } };
}

it.each(PRIVATE_VALUES)('removes %s from every free-form field', (value) => {
  const event: ErrorEvent = {
    ...createEvent({
      type: value,
      value,
      mechanism: { type: 'generic', data: { value } },
      stacktrace: {
        frames: [{ filename: value, function: value, vars: { value }, lineno: 1, colno: 2 }],
      },
    }),
    message: value,
    transaction: value,
    user: { email: value },
    request: { url: value, headers: { Authorization: value } },
    tags: { value },
    extra: { value },
    contexts: { device: { name: value }, job: { value } },
    breadcrumbs: [{ category: 'console', message: value }],
  };
  const error = Object.assign(new Error(value), { code: value });

  expect(JSON.stringify(sanitizeCrashEvent(event, error))).not.toContain(value);
});

it('keeps the name, code and stack of an error', () => {
  const stacktrace = {
    frames: [{ filename: 'app:///main.jsbundle', function: 'sendEntry', lineno: 1, colno: 52 }],
  };
  const error = Object.assign(new Error('Rejected'), { code: 'job_locked' });

  const event = sanitizeCrashEvent(createEvent({ type: 'ApiError', stacktrace }), error);

  expect(event.exception?.values).toEqual([{ type: 'ApiError', value: 'job_locked', stacktrace }]);
});

it('drops a message line that was parsed as a frame', () => {
  const stacktrace = { frames: [{ function: 'sam', filename: 'example.com/profile.js' }] };

  const event = sanitizeCrashEvent(createEvent({ stacktrace }), undefined);

  expect(event.exception?.values?.[0]?.stacktrace?.frames).toEqual([]);
});

it('keeps the fields that match a report to its source map', () => {
  const build = { release: 'com.fieldhop.worker@1.0.0+7', dist: '7', debug_meta: { images: [] } };

  expect(sanitizeCrashEvent({ type: undefined, ...build }, undefined)).toMatchObject(build);
});
