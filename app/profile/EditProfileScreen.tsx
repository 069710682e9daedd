import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { DiscardChangesGuard } from '@/components/feedback/DiscardChangesGuard';
import { NameField } from '@/components/profile/NameField';
import { RadiusField } from '@/components/profile/RadiusField';
import { SkillsField } from '@/components/profile/SkillsField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileForm } from '@/hooks/worker/useProfileForm';
import type { ScreenProps } from '@/types/navigation';

const HEADER_BY_FIELD = {
  name: { title: 'Edit name', subtitle: 'It appears on your new invoices' },
  skills: { title: 'Edit skills', subtitle: 'You get offers for these services' },
  radiusKm: { title: 'Edit radius', subtitle: 'How far you’ll travel for a job' },
};

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>): ReactElement {
  const { field } = route.params;
  const { control, hasChanges, isSaving, isSaved, errorMessage, saveProfile } =
    useProfileForm(field);
  const isFocused = useIsFocused();

  // An effect, because the guard blocks navigation until it has rendered without changes.
  useEffect(() => {
    if (isSaved && isFocused) {
      navigation.goBack();
    }
  }, [isSaved, isFocused, navigation]);

  return (
    <Screen
      header={<ScreenHeader {...HEADER_BY_FIELD[field]} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
        </>
      }
    >
      {field === 'name' && (
        <NameField control={control} autoFocus onSubmitEditing={() => void saveProfile()} />
      )}
      {field === 'skills' && <SkillsField control={control} />}
      {field === 'radiusKm' && <RadiusField control={control} />}
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
