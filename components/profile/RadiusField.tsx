import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, sizes, spacing, tones } from '@/constants/theme';
import type { ProfileFormControl } from '@/hooks/worker/useProfileForm';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/utils/profileForm';

// Indexed by the slider's value. Without it, a screen reader announces a percentage.
const SPOKEN_VALUES = Array.from({ length: MAX_RADIUS_KM + 1 }, (_, radiusKm) => String(radiusKm));

export function RadiusField({ control }: { control: ProfileFormControl }): ReactElement {
  const { value: radiusKm, onChange } = useController({ control, name: 'radiusKm' }).field;

  return (
    <>
      <SectionHeader title="Service radius" />
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppText variant="display" style={styles.value}>{`${radiusKm} km`}</AppText>
          <IconButton
            variant="inset"
            icon="remove"
            label="Decrease radius"
            disabled={radiusKm <= MIN_RADIUS_KM}
            onPress={() => onChange(radiusKm - 1)}
          />
          <IconButton
            variant="inset"
            icon="add"
            label="Increase radius"
            disabled={radiusKm >= MAX_RADIUS_KM}
            onPress={() => onChange(radiusKm + 1)}
          />
        </View>
        <AppText variant="secondary" color="secondary">
          You’ll get offers within this distance of you.
        </AppText>
        <Slider
          accessibilityLabel="Service radius in kilometers"
          accessibilityUnits="kilometers"
          accessibilityIncrements={SPOKEN_VALUES}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          tapToSeek
          value={radiusKm}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={tones.primary.fill}
          maximumTrackTintColor={colors.controlOutline}
          thumbTintColor={colors.switchThumb}
          style={styles.slider}
        />
        <View aria-hidden style={styles.row}>
          <AppText variant="secondary" color="secondary">{`${MIN_RADIUS_KM} km`}</AppText>
          <AppText variant="secondary" color="secondary">{`${MAX_RADIUS_KM} km`}</AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
