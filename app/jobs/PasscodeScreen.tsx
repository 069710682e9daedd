import { useCallback, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { JobStepFallback } from '@/components/jobs/JobStepFallback';
import { LockNotice } from '@/components/jobs/LockNotice';
import { PasscodeForm } from '@/components/jobs/PasscodeForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useJob } from '@/hooks/jobs/useJob';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import type { ScreenProps } from '@/types/navigation';
import { getDueOtpType } from '@/utils/jobState';

const TITLE_BY_OTP_TYPE = { start: 'Start code', end: 'End code' };

export function PasscodeScreen({ navigation, route }: ScreenProps<'Passcode'>): ReactElement {
  const { jobId, otpType } = route.params;
  const jobQuery = useJob(jobId);
  const openJobTab = useOpenJobTab();
  // Replaces this screen, so that closing the invoice does not return to the code.
  const openInvoice = useCallback(
    () => navigation.replace('Invoice', { jobId }),
    [navigation, jobId],
  );
  const title = TITLE_BY_OTP_TYPE[otpType];
  const job = jobQuery.data;

  if (job === undefined || getDueOtpType(job) !== otpType) {
    const isCompletedByCode = job?.state === 'completed' && job.backOfficeReason === null;
    return (
      <JobStepFallback
        title={title}
        jobQuery={jobQuery}
        onRedirect={isCompletedByCode ? openInvoice : openJobTab}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={title}
      subtitle={`${job.category.name} · ${job.customerFirstName}`}
      onBack={navigation.goBack}
    />
  );
  if (job.lockedAt !== null) {
    return (
      <Screen
        header={header}
        banner={<ConnectionBanner />}
        footer={<Button label="Back to job" variant="outline" onPress={openJobTab} />}
      >
        <LockNotice job={job} />
      </Screen>
    );
  }
  return <PasscodeForm job={job} otpType={otpType} header={header} />;
}
