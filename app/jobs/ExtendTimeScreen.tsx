import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ExtendTimeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ExtendTime" />}>{null}</Screen>;
}
