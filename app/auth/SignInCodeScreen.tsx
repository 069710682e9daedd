import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { NetworkBanner } from '@/components/feedback/ConnectionBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { hasErrorCode } from '@/services/api/apiError';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { AuthScreenProps } from '@/types/navigation';

const CODE_LENGTH = 6;

export function SignInCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn(email);

  function submitCodeIfComplete(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH || signIn.isPending) {
      return;
    }
    signIn.mutate(enteredCode, {
      onError(error) {
        // After any other failure the code may still be valid, so it stays for a retry.
        if (hasErrorCode(error, 'code_incorrect')) {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    // Making the field read-only instead would dismiss the keyboard.
    if (signIn.isPending) {
      return;
    }
    setCode(nextCode);
    signIn.reset();
    submitCodeIfComplete(nextCode);
  }

  return (
    <Screen
      header={<ScreenHeader title="Check your email" onBack={navigation.goBack} />}
      banner={<NetworkBanner />}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCodeIfComplete(code)}
        />
      }
    >
      <View accessible style={styles.instructions}>
        <AppText color="secondary" align="center">
          Enter the 6-digit code we sent to
        </AppText>
        <AppText variant="bodyStrong" align="center">
          {email}
        </AppText>
      </View>
      <CodeField
        label="Sign-in code"
        length={CODE_LENGTH}
        autoFocus
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCodeIfComplete(code)}
        error={signIn.error && getErrorMessage(signIn.error, 'sign in')}
      />
      <View style={styles.actions}>
        <ResendCodeButton email={email} onResent={() => changeCode('')} />
        <Button variant="text" label="Change email" onPress={navigation.goBack} />
      </View>
      <AppText variant="secondary" color="secondary" align="center">
        The code works for 10 minutes. Check your spam folder if it doesn’t arrive.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { marginVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
