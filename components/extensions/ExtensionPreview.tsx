import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ExtensionOption } from '@/types/models';
import { formatTime } from '@/utils/dateFormats';
import type { RunningJob } from '@/utils/jobState';
import { formatMoney } from '@/utils/money';
import { getPaidTimeEndMs } from '@/utils/paidTime';

interface ExtensionPreviewProps {
  job: RunningJob;
  option: ExtensionOption;
}

export function ExtensionPreview({ job, option }: ExtensionPreviewProps): ReactElement {
  const { currency, category, maxBillableMinutes } = job;
  const { minutes, charge, maxSubtotal } = option;
  const [latestExtension] = job.extensions;
  const followsDecision = latestExtension !== undefined && latestExtension.state !== 'pending';

  return (
    <>
      <SectionHeader title={followsDecision ? 'If a new request is approved' : 'If approved'} />
      <Card>
        <DetailRow label="Paid-time limit" value={`${maxBillableMinutes + minutes} min`} />
        <DetailRow label="Paid time ends" value={formatTime(getPaidTimeEndMs(job, minutes))} />
        <DetailRow
          label={`${minutes} min at ${formatMoney(category.hourlyRate, currency)}/h`}
          value={`+${formatMoney(charge, currency)}`}
        />
        <Divider />
        <DetailRow
          label="You earn up to"
          value={formatMoney(maxSubtotal, currency)}
          variant="strong"
          valueColor="success"
        />
      </Card>
      <AppText variant="secondary" color="secondary">
        Extra time is billed as used, in 15 min steps.
      </AppText>
    </>
  );
}
