import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatTaxLabel, getChargeLines, type InvoicedJob } from '@/utils/invoiceDetails';
import { formatMoney } from '@/utils/money';

export function InvoiceCharges({ invoice, job }: InvoicedJob): ReactElement {
  const { currency } = invoice;

  return (
    <>
      <SectionHeader title="Charges" trailingText={currency} />
      <Card>
        {getChargeLines({ invoice, job }).map(({ label, rate, hint, amount }, index) => (
          <DetailRow key={index} variant="item" label={rate ?? label} hint={hint} value={amount} />
        ))}
        <Divider />
        <DetailRow label="Subtotal" value={formatMoney(invoice.subtotal, currency)} />
        <DetailRow label={formatTaxLabel(invoice)} value={formatMoney(invoice.tax, currency)} />
        <Divider />
        <DetailRow variant="total" label="Total" value={formatMoney(invoice.total, currency)} />
      </Card>
    </>
  );
}
