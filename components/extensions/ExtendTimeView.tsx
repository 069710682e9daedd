import { useState, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { LockNotice } from '@/components/jobs/LockNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import { useRequestExtension } from '@/hooks/jobs/useRequestExtension';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { ExtensionOption } from '@/types/models';
import { formatTime } from '@/utils/dateFormats';
import type { RunningJob } from '@/utils/jobState';
import { getPaidTimeEndMs } from '@/utils/paidTime';

import { ExtensionOptionPicker } from './ExtensionOptionPicker';
import { ExtensionPreview } from './ExtensionPreview';
import { ExtensionStatusCard } from './ExtensionStatusCard';

const DEFAULT_EXTENSION_MINUTES = 30;

export function ExtendTimeView({ job }: { job: RunningJob }): ReactElement {
  const navigation = useAppNavigation();
  const openJobTab = useOpenJobTab();
  const extensionRequest = useRequestExtension(job.id);
  const [chosenMinutes, setChosenMinutes] = useState(DEFAULT_EXTENSION_MINUTES);
  const [extensionCountAtRequest, setExtensionCountAtRequest] = useState(0);

  const options = job.extensionOptions;
  const [latestExtension] = job.extensions;
  const isAwaitingDecision = latestExtension?.state === 'pending';
  const selectedMinutes = isAwaitingDecision ? latestExtension.minutes : chosenMinutes;
  const selectedOption = options.find(({ minutes }) => minutes === selectedMinutes) ?? options[0];

  // A new extension means that the request succeeded and only its reply was lost.
  const hasFailed = extensionRequest.isError && job.extensions.length === extensionCountAtRequest;
  const errorMessage = hasFailed
    ? getErrorMessage(extensionRequest.error, 'request more time')
    : null;

  // Button ignores a second tap until the promise settles.
  function requestExtension(option: ExtensionOption): Promise<unknown> {
    setExtensionCountAtRequest(job.extensions.length);
    return Promise.allSettled([extensionRequest.mutateAsync(option)]);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Extend time"
          subtitle={`Paid until ${formatTime(getPaidTimeEndMs(job))}`}
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
      footer={
        selectedOption && !isAwaitingDecision ? (
          <>
            <FieldError message={errorMessage} />
            <Button
              label={`Request ${selectedOption.minutes} more minutes`}
              isLoading={extensionRequest.isPending}
              onPress={() => requestExtension(selectedOption)}
            />
          </>
        ) : (
          <Button key="back" label="Back to job" onPress={openJobTab} />
        )
      }
    >
      {job.lockedAt !== null && <LockNotice job={job} />}
      {selectedOption && (
        <>
          <SectionHeader title="Extra time" trailingText="Added charge, before tax" />
          <ExtensionOptionPicker
            options={options}
            currency={job.currency}
            selectedMinutes={selectedOption.minutes}
            disabled={isAwaitingDecision || extensionRequest.isPending}
            onSelect={setChosenMinutes}
          />
        </>
      )}
      {latestExtension && <ExtensionStatusCard job={job} extension={latestExtension} />}
      {selectedOption ? (
        <ExtensionPreview job={job} option={selectedOption} />
      ) : (
        <EmptyState
          icon="timer-outline"
          title="No more time to add"
          message="This job has reached the longest time that can be billed."
        />
      )}
    </Screen>
  );
}
