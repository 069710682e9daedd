import { STREET } from '@/dev/fakes/server/records';
import { buildInvoicedJob } from '@/dev/testing/moneyFixtures';

import { renderInvoiceHtml } from './invoiceHtml';

const MARKUP = '<b>Heat & air</b>';

it.each([
  ['category', {}, { lines: [{ label: MARKUP, qty: 1, unit: 2000, amount: 2000 }] }],
  ['business name', {}, { businessName: MARKUP }],
  ['worker name', {}, { workerName: MARKUP }],
  ['customer name', { customerFirstName: MARKUP }, {}],
  ['area', { addressArea: MARKUP }, {}],
])('prints markup in the %s as typed', (_field, jobOverrides, invoiceOverrides) => {
  const html = renderInvoiceHtml(buildInvoicedJob(jobOverrides, invoiceOverrides));

  expect(html).toContain('&lt;b&gt;Heat &amp; air&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it.each([
  ['JPY', '¥3,300'],
  ['USD', '$33.00'],
  ['KWD', 'KWD\u00A03.300'],
])('prints a total of 3300 in %s as %s', (currency, expectedTotal) => {
  const html = renderInvoiceHtml(buildInvoicedJob({}, { currency, total: 3300 }));

  expect(html).toContain(`>${expectedTotal}<`);
});

it('omits the street even when the job still holds it', () => {
  const html = renderInvoiceHtml(buildInvoicedJob({ addressFull: STREET }));

  expect(html).not.toContain(STREET);
});
