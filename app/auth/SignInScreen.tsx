import { joiResolver } from '@hookform/resolvers/joi';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BrandHeader } from '@/components/auth/BrandHeader';
import { NetworkBanner } from '@/components/feedback/ConnectionBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useRequestSignInCode } from '@/hooks/auth/useRequestSignInCode';
import { hasErrorCode } from '@/services/api/apiError';
import { getCodeRequestErrorMessage } from '@/services/api/errorMessages';
import { useSessionStore } from '@/stores/sessionStore';
import type { AuthScreenProps } from '@/types/navigation';
import { INVALID_EMAIL_MESSAGE, signInSchema, type SignInFormValues } from '@/utils/signInForm';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const hasExpired = useSessionStore((state) => state.status === 'signed_out' && state.hasExpired);
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm<SignInFormValues>({
    resolver: joiResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    // The return key stays active during the request, and a second code would void the first.
    if (codeRequest.isPending) {
      return;
    }
    try {
      await codeRequest.mutateAsync(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      const message = hasErrorCode(error, 'validation_failed')
        ? INVALID_EMAIL_MESSAGE
        : getCodeRequestErrorMessage(error);
      setError('email', { message });
    }
  });

  return (
    <Screen
      header={<BrandHeader />}
      banner={<NetworkBanner />}
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={sendCode} />}
    >
      {hasExpired && (
        <NoticeCard
          icon="time"
          title="You were signed out"
          message="Your session expired, or you signed in on another phone."
        />
      )}
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          Sign in
        </AppText>
        <AppText color="secondary">Enter your email and we’ll send you a 6-digit code.</AppText>
      </View>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            icon="mail-outline"
            hint="New here? The same code creates your account."
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void sendCode()}
            error={fieldState.error?.message}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
});
