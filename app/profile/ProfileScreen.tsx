import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { DeleteAccountSheet } from '@/components/profile/DeleteAccountSheet';
import { LocationAccessRow } from '@/components/profile/LocationAccessRow';
import { NotificationsRow } from '@/components/profile/NotificationsRow';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { WorkSettings } from '@/components/profile/WorkSettings';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useWorker } from '@/hooks/worker/useWorker';
import { queryKeys } from '@/services/queries/queryKeys';

export function ProfileScreen(): ReactElement {
  const navigation = useAppNavigation();
  const worker = useWorker();
  const refetchWorker = useRefetchOnFocus(queryKeys.worker);
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <Screen
      header={<ScreenHeader title="Profile" subtitle="Your details and settings" />}
      banner={<ConnectionBanner />}
      onRefresh={refetchWorker}
    >
      <ProfileCard
        worker={worker}
        onEditName={() => navigation.navigate('EditProfile', { field: 'name' })}
      />
      <SectionHeader title="Work" />
      <WorkSettings worker={worker} />
      <SectionHeader title="Settings" />
      <ListGroup>
        <NotificationsRow isEnabled={worker.isAlertingEnabled} />
        <LocationAccessRow />
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title="Sign out"
          onPress={() => setVisibleSheet('signOut')}
        />
      </ListGroup>
      <Button
        variant="dangerText"
        label="Delete account"
        onPress={() => setVisibleSheet('deleteAccount')}
      />
      <AppText variant="caption" color="secondary" align="center">
        Fieldhop version {Constants.expoConfig?.version}
      </AppText>
      {visibleSheet === 'signOut' && <SignOutSheet onClose={() => setVisibleSheet(null)} />}
      {visibleSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={() => setVisibleSheet(null)} />
      )}
    </Screen>
  );
}
