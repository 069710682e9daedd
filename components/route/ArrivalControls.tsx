import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReasonSheet } from '@/components/jobs/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useTransitionQueue } from '@/hooks/jobs/useJobTransitions';
import { useOpenJobTab } from '@/hooks/jobs/useOpenJobTab';
import { playSuccessHaptic } from '@/services/haptics';
import type { Coordinates } from '@/types/geo';
import { ARRIVAL_RADIUS_METERS, isWithinArrivalRadius } from '@/utils/arrival';
import type { RoutableJob } from '@/utils/jobState';

const SUGGESTED_REASONS = ['Poor GPS signal', 'The pin is wrong', 'Large site'];

interface ArrivalControlsProps {
  job: RoutableJob;
  position: Coordinates | null;
}

export function ArrivalControls({ job, position }: ArrivalControlsProps): ReactElement {
  const { queueTransition, isStoring } = useTransitionQueue(job);
  const openJobTab = useOpenJobTab();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAtSite = position !== null && isWithinArrivalRadius(position, job);

  async function queueArrival(reason?: string): Promise<void> {
    const location = position ? { lat: position.lat, lng: position.lng } : undefined;
    if (await queueTransition({ state: 'arrived', location, reason })) {
      playSuccessHaptic();
      openJobTab();
    }
  }

  if (job.state === 'arrived') {
    return <Button label="Back to job" onPress={openJobTab} />;
  }
  return (
    <View>
      <Button
        label="Arrived"
        icon={isAtSite ? 'flag' : 'lock-closed'}
        isLoading={isStoring}
        disabled={!isAtSite}
        onPress={() => queueArrival()}
      />
      {!isAtSite && (
        <>
          <AppText variant="secondary" color="secondary" align="center" style={styles.hint}>
            Available within {ARRIVAL_RADIUS_METERS} m
          </AppText>
          <Button
            label="I’m already at the site"
            variant="text"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      )}
      <ReasonSheet
        isVisible={isSheetVisible}
        title="Already at the site?"
        message={`We can’t place you within ${ARRIVAL_RADIUS_METERS} m of the site, so your reason is logged with the arrival.`}
        suggestedReasons={SUGGESTED_REASONS}
        confirmLabel="Confirm arrival"
        onConfirm={queueArrival}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.sm },
});
