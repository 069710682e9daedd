import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatDate } from '@/utils/dateFormats';
import { formatWorkedTime, type InvoicedJob } from '@/utils/invoiceDetails';

export function InvoiceJobCard({ invoice, job }: InvoicedJob): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const workedTime = formatWorkedTime(job);

  return (
    <Card>
      <SummaryRow
        icon={job.category.icon}
        title={job.category.name}
        subtitle={`${job.customerFirstName} · ${job.addressArea}`}
        trailing={!isNarrow && <Badge label="Completed" tone="success" />}
      />
      <Divider />
      <DetailRow label="Issued" value={formatDate(invoice.issuedAt, 'fullDate')} />
      {workedTime ? <DetailRow label="Worked" value={workedTime} /> : null}
    </Card>
  );
}
