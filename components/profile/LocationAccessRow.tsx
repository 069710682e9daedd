import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useLocationAccess } from '@/hooks/device/useLocationAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LocationAccess } from '@/services/appServices';

const LABEL_BY_PERMISSION: Record<LocationAccess['permission'], string> = {
  undetermined: 'Not allowed yet',
  denied: 'Not allowed',
  foreground: 'Only while using the app',
  background: 'Always allowed',
};

function formatAccess({ permission, isServiceEnabled }: LocationAccess): string {
  return isServiceEnabled ? LABEL_BY_PERMISSION[permission] : 'Switched off on this phone';
}

export function LocationAccessRow(): ReactElement {
  const navigation = useAppNavigation();
  const { data: access } = useLocationAccess();

  return (
    <ListRow
      icon="location"
      title="Location access"
      subtitle={access && formatAccess(access)}
      onPress={() => navigation.navigate('LocationAccess')}
    />
  );
}
