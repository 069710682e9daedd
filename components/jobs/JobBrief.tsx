import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import type { Job } from '@/types/models';

export function JobBrief({
  instructions,
  requirements,
}: Pick<Job, 'instructions' | 'requirements'>): ReactElement {
  return (
    <Card>
      <View style={styles.section}>
        <AppText variant="label" role="heading">
          Instructions
        </AppText>
        <AppText color={instructions ? 'label' : 'secondary'}>
          {instructions || 'The customer left no instructions.'}
        </AppText>
      </View>
      {requirements.length > 0 && (
        <>
          <Divider />
          <View style={styles.section}>
            <AppText variant="label" role="heading">
              Requirements
            </AppText>
            {requirements.map((requirement, index) => (
              <View key={index} style={styles.requirement}>
                <Icon name="checkmark-circle-outline" color="primary" size={22} />
                <AppText color="label" style={styles.requirementText}>
                  {requirement}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  requirement: { flexDirection: 'row', gap: spacing.sm },
  requirementText: { flex: 1 },
});
