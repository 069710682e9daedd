import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import type { Job } from '@/types/models';
import { MAX_PASSCODE_ATTEMPTS } from '@/utils/jobState';
import { formatCount } from '@/utils/text';

export function AttemptCounter({
  attemptsRemaining,
}: Pick<Job, 'attemptsRemaining'>): ReactElement {
  const hasWrongAttempt = attemptsRemaining < MAX_PASSCODE_ATTEMPTS;

  return (
    <View accessible style={styles.counter}>
      <View style={styles.countRow}>
        {hasWrongAttempt && <Icon name="alert-circle" color="warning" />}
        <AppText variant="label" color={hasWrongAttempt ? 'warning' : 'label'}>
          {formatCount(attemptsRemaining, 'attempt')} remaining
        </AppText>
      </View>
      <AppText variant="secondary" color="secondary" align="center">
        The job locks after {MAX_PASSCODE_ATTEMPTS} wrong codes.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
