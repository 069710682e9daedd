import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useVerifyPasscode } from '@/hooks/jobs/useVerifyPasscode';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hasErrorCode } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Job } from '@/types/models';
import type { OtpType } from '@/utils/jobState';

import { AttemptCounter } from './AttemptCounter';
import { LockNotice } from './LockNotice';

const PASSCODE_LENGTH = 4;

const TEXT_BY_OTP_TYPE = {
  start: {
    fieldLabel: 'Start code',
    effect: 'It starts the timer and your paid time.',
    submitLabel: 'Start job',
  },
  end: {
    fieldLabel: 'End code',
    effect: 'It stops the timer and issues the invoice.',
    submitLabel: 'Complete job',
  },
};

interface PasscodeFormProps {
  job: Job;
  otpType: OtpType;
  header: ReactNode;
}

export function PasscodeForm({ job, otpType, header }: PasscodeFormProps): ReactElement {
  const navigation = useAppNavigation();
  const verification = useVerifyPasscode(job.id, otpType);
  const [code, setCode] = useState('');
  const { fieldLabel, effect, submitLabel } = TEXT_BY_OTP_TYPE[otpType];
  const isCodeComplete = code.length === PASSCODE_LENGTH;

  function changeCode(nextCode: string): void {
    // `editable={false}` would also close the keyboard.
    if (!verification.isPending) {
      verification.reset();
      setCode(nextCode);
    }
  }

  // Clearing a wrong code keeps the next tap from spending another attempt on it.
  function clearWrongCode(error: Error): void {
    if (hasErrorCode(error, 'otp_incorrect')) {
      setCode('');
    }
  }

  async function submitCode(): Promise<void> {
    if (isCodeComplete && !verification.isPending) {
      await verification.mutateAsync(code).catch(clearWrongCode);
    }
  }

  function openTicket(): void {
    navigation.navigate('NewTicket', {
      category: 'site_issue',
      jobId: job.id,
      description: `The customer can’t give me the ${otpType} code.`,
    });
  }

  return (
    <Screen
      header={header}
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={submitLabel}
          disabled={!isCodeComplete}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <LockNotice job={job} />
      <View style={styles.prompt}>
        <IconTile icon="shield-checkmark" size="large" />
        <AppText variant="heading" align="center" style={styles.promptTitle}>
          Ask {job.customerFirstName} for the {PASSCODE_LENGTH}-digit code
        </AppText>
        <AppText variant="secondary" color="secondary" align="center">
          {effect}
        </AppText>
      </View>
      <CodeField
        label={fieldLabel}
        length={PASSCODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => void submitCode()}
        error={verification.error && getErrorMessage(verification.error, 'verify code')}
        autoFocus
      />
      <AttemptCounter attemptsRemaining={job.attemptsRemaining} />
      <Button label="Customer can’t give the code" variant="text" onPress={openTicket} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  promptTitle: { marginTop: spacing.sm },
});
