import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useIsOutsideWorkingHours } from '@/hooks/availability/useIsOutsideWorkingHours';
import { useUpgradeLocationAccess } from '@/hooks/device/useUpgradeLocationAccess';
import { useOfferReadiness } from '@/hooks/home/useOfferReadiness';
import { useOnlineToggle } from '@/hooks/home/useOnlineToggle';
import { usePendingStatusChanges } from '@/hooks/useOutboxEntries';
import { useSession } from '@/hooks/useSession';
import { useWorker } from '@/hooks/worker/useWorker';
import type { OfferReadiness } from '@/services/location/offerReadiness';

import { LocationConsentSheet } from './LocationConsentSheet';
import { ProblemLine, ReadyLine, StatusLine } from './StatusLine';

const PROBLEM_BY_READINESS: Partial<
  Record<OfferReadiness, { message: string; actionLabel: string }>
> = {
  services_off: { message: 'Offers paused · location is switched off', actionLabel: 'Turn on' },
  denied: { message: 'Location needed to receive nearby jobs', actionLabel: 'Open settings' },
  undetermined: { message: 'Location needed to receive nearby jobs', actionLabel: 'Allow' },
  disconnected: { message: 'Offers paused · not connected', actionLabel: 'Reconnect' },
  location_stale: {
    message: 'Offers paused · your location is out of date',
    actionLabel: 'Update',
  },
  foreground: { message: 'Offers stop when you leave the app', actionLabel: 'Allow always' },
};

export function OnlineToggle(): ReactElement {
  const session = useSession();
  const { status } = useWorker();
  const { isGoingOnline, failureMessage, goOnline, goOffline } = useOnlineToggle();
  const { readiness, uploadedAtMs } = useOfferReadiness();
  const upgradeAccess = useUpgradeLocationAccess();
  const isOutsideWorkingHours = useIsOutsideWorkingHours();
  const isOfflineQueued = usePendingStatusChanges().some(({ type }) => type === 'go_offline');
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const problem = status === 'online' ? PROBLEM_BY_READINESS[readiness] : undefined;

  function changeStatus(nextStatus: 'offline' | 'online'): void {
    if (nextStatus === 'offline') {
      goOffline();
    } else if (readiness === 'undetermined') {
      setIsConsentVisible(true);
    } else {
      goOnline();
    }
  }

  function continueAfterConsent(): void {
    setIsConsentVisible(false);
    if (status === 'offline') {
      goOnline();
    } else {
      upgradeAccess();
    }
  }

  function fixProblem(): void {
    if (readiness === 'disconnected' || readiness === 'location_stale') {
      session.synchronize();
    } else if (readiness === 'undetermined' || readiness === 'foreground') {
      setIsConsentVisible(true);
    } else {
      upgradeAccess();
    }
  }

  function renderOfflineLine(): ReactElement {
    if (isGoingOnline) {
      return <StatusLine isLoading>Going online…</StatusLine>;
    }
    if (failureMessage !== null) {
      return <ProblemLine message={failureMessage} actionLabel="Retry" onAction={goOnline} />;
    }
    if (isOfflineQueued) {
      return <StatusLine>You’re offline · waiting to send</StatusLine>;
    }
    if (readiness === 'denied' || readiness === 'services_off') {
      return <StatusLine>Allow location to go online</StatusLine>;
    }
    return <StatusLine>You’re offline · location isn’t shared</StatusLine>;
  }

  function renderOnlineLine(): ReactElement {
    if (status === 'busy') {
      return <StatusLine>On a job · finish it to go offline</StatusLine>;
    }
    if (problem !== undefined) {
      return <ProblemLine {...problem} onAction={fixProblem} />;
    }
    if (readiness === 'ready') {
      return <ReadyLine uploadedAtMs={uploadedAtMs} />;
    }
    return (
      <StatusLine isLoading>
        {readiness === 'locating' ? 'Updating your location…' : 'Connecting…'}
      </StatusLine>
    );
  }

  return (
    <Card style={styles.card}>
      <SegmentedControl
        isLarge
        label="Work status"
        value={status === 'offline' ? 'offline' : 'online'}
        options={[
          { value: 'offline', label: 'Offline', icon: 'moon', tone: 'neutral' },
          {
            value: 'online',
            label: 'Online',
            icon: 'radio',
            tone: problem ? 'warning' : 'success',
          },
        ]}
        disabled={isGoingOnline}
        onChange={changeStatus}
      />
      {status === 'offline' ? renderOfflineLine() : renderOnlineLine()}
      {isOutsideWorkingHours && (status === 'online' || isGoingOnline) && (
        <AppText variant="caption" color="warning" align="center">
          You’re outside your working hours
        </AppText>
      )}
      <LocationConsentSheet
        isVisible={isConsentVisible}
        onContinue={continueAfterConsent}
        onClose={() => setIsConsentVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
});
