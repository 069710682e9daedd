import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import type { Coordinates } from '@/types/geo';

import { DevButton } from '../fakes/DevButton';
import { START_POSITION, type FakeLocation } from '../fakes/fakeLocation';
import { DevSection } from './DevSection';
import { fetchJobSite } from './fetchJobSite';

const PERMISSION_OPTIONS = [
  { permission: 'undetermined', label: 'Not asked' },
  { permission: 'denied', label: 'Denied' },
  { permission: 'foreground', label: 'While in use' },
  { permission: 'background', label: 'Always' },
] as const;

interface LocationControlsProps {
  apiUrl: string;
  location: FakeLocation;
  onMove: () => void;
}

export function LocationControls({
  apiUrl,
  location,
  onMove,
}: LocationControlsProps): ReactElement {
  const { position, access } = useStore(location.store);
  const [errorMessage, setErrorMessage] = useState<string>();

  function moveTo(coordinates: Coordinates): void {
    location.setPosition(coordinates);
    onMove();
  }

  async function moveToJobSite(): Promise<void> {
    try {
      const site = await fetchJobSite(apiUrl);
      if (site) moveTo(site);
      else setErrorMessage('Accept a job first.');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <DevSection
        title="Position"
        detail={`${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}`}
      >
        <DevButton label="Move to job site" isHighlighted onPress={moveToJobSite} />
        <DevButton label="Back to start" onPress={() => moveTo(START_POSITION)} />
        {errorMessage && (
          <AppText variant="secondary" color="danger">
            {errorMessage}
          </AppText>
        )}
      </DevSection>
      <DevSection title="Location permission">
        {PERMISSION_OPTIONS.map(({ permission, label }) => (
          <DevButton
            key={permission}
            label={label}
            isHighlighted={access.permission === permission}
            onPress={() => location.setAccess({ permission })}
          />
        ))}
      </DevSection>
      <DevSection title="Location services">
        {[true, false].map((isServiceEnabled) => (
          <DevButton
            key={String(isServiceEnabled)}
            label={isServiceEnabled ? 'On' : 'Off'}
            isHighlighted={access.isServiceEnabled === isServiceEnabled}
            onPress={() => location.setAccess({ isServiceEnabled })}
          />
        ))}
      </DevSection>
    </>
  );
}
