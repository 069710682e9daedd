import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function InvoiceScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Invoice" />}>{null}</Screen>;
}
