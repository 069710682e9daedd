import type { ComponentProps, ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { LocationReasons } from '@/components/home/LocationReasons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocationAccess } from '@/hooks/device/useLocationAccess';
import { useUpgradeLocationAccess } from '@/hooks/device/useUpgradeLocationAccess';
import { getAccessLevel, type AccessLevel } from '@/services/location/locationAccess';
import type { ScreenProps } from '@/types/navigation';

const NOTICE_BY_LEVEL: Record<AccessLevel, ComponentProps<typeof NoticeCard>> = {
  background: {
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'Always allowed',
    message: 'Your location stays up to date while you’re online, even outside the app.',
  },
  foreground: {
    icon: 'location',
    title: 'Allowed only while using the app',
    message: 'Offers stop within 10 minutes of leaving Fieldhop or locking your phone.',
  },
  undetermined: {
    icon: 'location',
    title: 'Not allowed yet',
    message: 'Allow location to go online and receive nearby jobs.',
  },
  denied: {
    icon: 'close-circle',
    tone: 'danger',
    title: 'Not allowed',
    message: 'You can’t receive offers. Allow location for Fieldhop in your phone’s settings.',
  },
  services_off: {
    icon: 'close-circle',
    tone: 'danger',
    title: 'Location is switched off',
    message: 'You can’t receive offers until you turn on location for this phone.',
  },
};

const ACTION_LABEL_BY_LEVEL: Record<AccessLevel, string> = {
  background: 'Change in settings',
  foreground: 'Allow all the time',
  undetermined: 'Allow location',
  denied: 'Open settings',
  services_off: 'Turn on location',
};

export function LocationAccessScreen({ navigation }: ScreenProps<'LocationAccess'>): ReactElement {
  const accessQuery = useLocationAccess();
  const upgradeAccess = useUpgradeLocationAccess();
  const level = accessQuery.data && getAccessLevel(accessQuery.data);

  return (
    <Screen
      header={<ScreenHeader title="Location access" onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
      footer={
        level && (
          <Button
            label={ACTION_LABEL_BY_LEVEL[level]}
            variant={level === 'background' ? 'outline' : 'primary'}
            onPress={upgradeAccess}
          />
        )
      }
    >
      {level ? <NoticeCard {...NOTICE_BY_LEVEL[level]} /> : <QueryFallback query={accessQuery} />}
      <SectionHeader title="Why Fieldhop needs it" />
      <Card>
        <LocationReasons />
      </Card>
    </Screen>
  );
}
