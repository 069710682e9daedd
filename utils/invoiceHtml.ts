import escapeHtml from 'escape-html';

import { formatDate } from './dateFormats';
import {
  formatTaxLabel,
  formatWorkedTime,
  getChargeLines,
  type ChargeLine,
  type InvoicedJob,
} from './invoiceDetails';
import { formatMoney } from './money';

// The margin is body padding, because iOS ignores @page. Printers drop backgrounds, so there are none.
const STYLESHEET = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    padding: 48px 56px;
    color: #0f172a;
    font: 13px/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  header { display: flex; justify-content: space-between; gap: 32px; padding-bottom: 20px; border-bottom: 3px solid #0369a1; }
  h1 { font-size: 24px; line-height: 1.25; }
  .business { color: #0369a1; font-size: 22px; font-weight: 700; line-height: 1.3; }
  .number { text-align: right; white-space: nowrap; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 14px 32px; margin: 24px 0 28px; }
  dt, thead th { color: #475569; font-size: 10px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 10px 0; text-align: left; vertical-align: top; }
  thead th, tbody td { border-bottom: 1px solid #cbd5e1; }
  .detail, footer { color: #475569; }
  .amount { width: 1%; padding-left: 48px; text-align: right; white-space: nowrap; }
  tfoot th, tfoot td { padding-bottom: 0; font-weight: inherit; text-align: right; }
  tfoot tr:last-child { font-size: 18px; font-weight: 700; }
  footer { margin-top: 32px; padding-top: 12px; border-top: 1px solid #cbd5e1; }
`;

/** Every value passes through here. `bdi` keeps right-to-left text from reordering its neighbors. */
function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function renderField(label: string, value: string | null | undefined): string {
  return value ? `<div><dt>${label}</dt><dd>${renderText(value)}</dd></div>` : '';
}

function renderDetail(text: string | undefined): string {
  return text ? `<p class="detail">${renderText(text)}</p>` : '';
}

function renderChargeLine({ label, rate, hint, amount }: ChargeLine): string {
  return `<tr>
    <td><strong>${renderText(label)}</strong>${renderDetail(rate)}${renderDetail(hint)}</td>
    <td class="amount">${renderText(amount)}</td>
  </tr>`;
}

function renderTotalLine(label: string, amount: number, currency: string): string {
  return `<tr>
    <th>${renderText(label)}</th>
    <td class="amount">${renderText(formatMoney(amount, currency))}</td>
  </tr>`;
}

/** The customer's copy: it has no street, payout or rating, and loads nothing from the network. */
export function renderInvoiceHtml({ invoice, job }: InvoicedJob): string {
  const { currency } = invoice;
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(invoice.number)}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>
    <p class="business">${renderText(invoice.businessName)}</p>
    <div class="number"><h1>Invoice</h1>${renderDetail(invoice.number)}</div>
  </header>
  <dl>
    ${renderField('Billed to', job.customerFirstName)}
    ${renderField('Issued', formatDate(invoice.issuedAt, 'fullDate'))}
    ${renderField('Service area', job.addressArea)}
    ${renderField('Service date', job.startedAt && formatDate(job.startedAt, 'fullDate'))}
    ${renderField('Work done by', invoice.workerName)}
    ${renderField('Time worked', formatWorkedTime(job))}
  </dl>
  <table>
    <thead><tr><th>Description</th><th class="amount">Amount</th></tr></thead>
    <tbody>${getChargeLines({ invoice, job }).map(renderChargeLine).join('')}</tbody>
    <tfoot>
      ${renderTotalLine('Subtotal', invoice.subtotal, currency)}
      ${renderTotalLine(formatTaxLabel(invoice), invoice.tax, currency)}
      ${renderTotalLine('Total', invoice.total, currency)}
    </tfoot>
  </table>
  <footer>All amounts are in ${renderText(currency)}. Thank you for your business.</footer>
</body>
</html>`;
}
