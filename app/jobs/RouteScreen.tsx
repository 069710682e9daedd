import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function RouteScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Route" />}>{null}</Screen>;
}
