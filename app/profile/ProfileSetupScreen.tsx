import { useState, type ReactElement } from 'react';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { NameField } from '@/components/profile/NameField';
import { RadiusField } from '@/components/profile/RadiusField';
import { SkillsField } from '@/components/profile/SkillsField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileForm } from '@/hooks/worker/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { control, isSaving, errorMessage, saveProfile } = useProfileForm();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader title="Set up your profile" subtitle="We use this to match you with jobs" />
      }
      banner={<ConnectionBanner />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Save and continue" isLoading={isSaving} onPress={saveProfile} />
        </>
      }
    >
      <NameField control={control} />
      <SkillsField control={control} />
      <RadiusField control={control} />
      <AppText variant="secondary" color="secondary">
        You can change these later in Profile.
      </AppText>
      <Button
        variant="text"
        label="Wrong email? Sign out"
        onPress={() => setIsSignOutVisible(true)}
      />
      {isSignOutVisible && <SignOutSheet onClose={() => setIsSignOutVisible(false)} />}
    </Screen>
  );
}
