import { expect, it } from 'vitest';

import { getExportRows } from '../support/earnings.js';
import { createCompletedJob } from '../support/factories.js';
import { server } from '../support/server.js';

it.each([
  ['JPY', '3300'],
  ['USD', '33.00'],
  ['KWD', '3.300'],
  ['IDR', '33.00'],
  ['IQD', '3.300'],
])('exports a total of 3300 in %s as %s', async (currency, expectedTotal) => {
  // A second server would refuse to start on a database that holds another currency.
  server.runtime.config.CURRENCY = currency;
  const { worker } = await createCompletedJob();

  expect(await getExportRows(worker)).toMatchObject([{ Currency: currency, Total: expectedTotal }]);
});
