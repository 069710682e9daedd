import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function TicketScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Ticket" />}>{null}</Screen>;
}
