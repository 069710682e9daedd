import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SignInCodeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SignInCode" />}>{null}</Screen>;
}
