import { millisecondsInSecond } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRequestSignInCode } from '@/hooks/auth/useRequestSignInCode';
import { useNow } from '@/hooks/useNow';
import { getCodeRequestErrorMessage } from '@/services/api/errorMessages';
import { showToast } from '@/stores/toastStore';

const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const codeRequest = useRequestSignInCode();
  const nowMs = useNow(millisecondsInSecond);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const elapsedSeconds = Math.floor(Math.max(nowMs - sentAtMs, 0) / millisecondsInSecond);
  const remainingSeconds = COOLDOWN_SECONDS - elapsedSeconds;

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        setSentAtMs(Date.now());
        showToast({ tone: 'success', icon: 'mail', title: 'New code sent' });
        onResent();
      },
      onError: (error) =>
        showToast({
          tone: 'danger',
          icon: 'alert-circle',
          title: 'Couldn’t send a new code',
          message: getCodeRequestErrorMessage(error),
        }),
    });
  }

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      disabled={remainingSeconds > 0}
      isLoading={codeRequest.isPending}
      onPress={resendCode}
    />
  );
}
