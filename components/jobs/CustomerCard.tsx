import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Job } from '@/types/models';
import { canShowRoute } from '@/utils/jobState';

import { ChatButton } from './ChatButton';

export function CustomerCard({ job }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const jobId = job.id;

  return (
    <Card>
      <SummaryRow
        icon="person"
        title={job.customerFirstName}
        subtitle="Customer"
        trailing={
          canShowRoute(job) && (
            <IconButton
              label="View map"
              icon="map-outline"
              variant="inset"
              onPress={() => navigation.navigate('Route', { jobId })}
            />
          )
        }
      />
      <View style={styles.address}>
        <Icon name="location-outline" color="secondary" />
        <AppText color="label" selectable style={styles.addressText}>
          {job.addressFull}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ChatButton job={job} style={styles.action} />
        <Button
          label="Report site issue"
          icon="warning-outline"
          variant="outline"
          isCompact
          style={styles.action}
          onPress={() => navigation.navigate('NewTicket', { category: 'site_issue', jobId })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', gap: spacing.sm },
  addressText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
