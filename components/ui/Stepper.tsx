import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, FIXED_SHAPE_FONT_SCALE, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_LABEL_WIDTH = 70;

interface StepperProps {
  steps: readonly string[];
  currentIndex: number;
}

interface StepMarkerProps {
  index: number;
  currentIndex: number;
}

function StepMarker({ index, currentIndex }: StepMarkerProps): ReactElement {
  const isComplete = index < currentIndex;
  const isCurrent = index === currentIndex;

  return (
    <View style={[styles.markerOutline, isCurrent && styles.currentMarkerOutline]}>
      <View
        style={[
          styles.marker,
          isComplete && styles.completeMarker,
          isCurrent && styles.currentMarker,
        ]}
      >
        {isComplete ? (
          <Icon name="checkmark" size={18} color="onAccent" />
        ) : (
          <AppText
            variant="caption"
            color={isCurrent ? 'onAccent' : 'secondary'}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {index + 1}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Spans the width of the screen between its gutters. */
export function Stepper({ steps, currentIndex }: StepperProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stepWidth = (width - 2 * spacing.gutter) / steps.length;
  const canFitLabels = stepWidth >= MIN_LABEL_WIDTH * fontScale;

  // The last step is an outcome, so reaching it completes it.
  const markedIndex = currentIndex === steps.length - 1 ? steps.length : currentIndex;

  /** Renders one half of the line that leads to the step at `targetIndex`. */
  function renderConnector(targetIndex: number): ReactElement {
    const isVisible = targetIndex > 0 && targetIndex < steps.length;
    const backgroundColor = targetIndex <= currentIndex ? tones.success.fill : colors.border;
    return <View style={[styles.connector, isVisible && { backgroundColor }]} />;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]}`}
      style={styles.stepper}
    >
      <View style={styles.steps}>
        {steps.map((label, index) => (
          <View key={label} style={styles.step}>
            <View style={styles.track}>
              {renderConnector(index)}
              <StepMarker index={index} currentIndex={markedIndex} />
              {renderConnector(index + 1)}
            </View>
            {canFitLabels && (
              <AppText
                variant="caption"
                color={index === currentIndex ? 'default' : 'secondary'}
                align="center"
                style={styles.label}
              >
                {label}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {!canFitLabels && (
        <AppText variant="label" align="center">
          {steps[currentIndex]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs, marginBottom: spacing.xs },
  steps: { flexDirection: 'row' },
  step: { flex: 1, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2 },
  markerOutline: { padding: spacing.xs, borderRadius: 18, overflow: 'hidden' },
  currentMarkerOutline: { backgroundColor: tones.primary.tint },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  completeMarker: { borderColor: tones.success.fill, backgroundColor: tones.success.fill },
  currentMarker: { borderColor: tones.primary.fill, backgroundColor: tones.primary.fill },
  label: { letterSpacing: -0.3 },
});
