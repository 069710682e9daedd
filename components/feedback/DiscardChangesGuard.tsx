import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

/** Asks before any way of leaving the screen, Android's back button included, loses typed input. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function keepEditing(): void {
    setBlockedAction(null);
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <BottomSheet
      isVisible={blockedAction !== null}
      title="Discard changes?"
      onClose={keepEditing}
      footer={
        <>
          <Button label="Discard" variant="danger" onPress={discardChanges} />
          <Button label="Keep editing" variant="outline" onPress={keepEditing} />
        </>
      }
    >
      <AppText color="label">What you entered here hasn’t been saved.</AppText>
    </BottomSheet>
  );
}
