import { describe, expect, it } from 'vitest';

import { DEV_SETTINGS } from '../../dev/settings.js';
import { loadConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  ...DEV_SETTINGS,
  DATABASE_URL: 'postgres://localhost/fieldhop',
  SMTP_URL: 'smtp://localhost',
};

it('applies the documented defaults', () => {
  expect(loadConfig(REQUIRED_SETTINGS)).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '0.0.0.0',
    PORT: 4000,
    CURRENCY: 'USD',
    BUSINESS_TIME_ZONE: 'UTC',
    BUSINESS_NAME: 'Fieldhop',
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('treats an empty setting as unset', () => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PORT: '' }).PORT).toBe(4000);
});

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(
    `${name}: is required`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/fieldhop'],
  ['SMTP_URL', 'localhost:25'],
  ['OTP_SECRET', 'x'.repeat(31)],
  ['CUSTOMER_API_KEY', 'x'.repeat(31)],
  ['BACK_OFFICE_API_KEY', 'x'.repeat(31)],
  ['BACK_OFFICE_API_KEY', DEV_SETTINGS.CUSTOMER_API_KEY],
  ['PORT', '65536'],
  ['CURRENCY', 'dollars'],
  ['BUSINESS_TIME_ZONE', 'Eastern'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['WEBHOOK_URL', 'ftp://example.com'],
  ['WEBHOOK_SECRET', 'not base64'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: `);
});

describe.each(['CUSTOMER_API_KEY', 'BACK_OFFICE_API_KEY'])('%s', (name) => {
  it.each([
    ['a space', ' x'],
    ['a trailing line break', '\n'],
    ['a non-ASCII character', 'é'],
  ])('is rejected with %s, which a Bearer token cannot hold', (_description, suffix) => {
    const apiKey = 'x'.repeat(32) + suffix;

    expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: apiKey })).toThrow(`${name}: `);
  });
});

it('requires WEBHOOK_SECRET with WEBHOOK_URL', () => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, WEBHOOK_URL: 'https://example.com' })).toThrow(
    'WEBHOOK_SECRET: is required',
  );
});
