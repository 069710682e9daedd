import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Ticket } from '@/types/models';

import { TicketSummary } from './TicketSummary';

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
      style={styles.card}
    >
      <TicketSummary ticket={ticket} />
      <View style={styles.preview}>
        <AppText color="label" numberOfLines={2} style={styles.description}>
          {ticket.description}
        </AppText>
        <Icon name="chevron-forward" color="secondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});
