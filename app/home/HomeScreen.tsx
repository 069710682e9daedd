import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { HomeHeader } from '@/components/home/HomeHeader';
import { OfferList } from '@/components/home/OfferList';
import { OnlineToggle } from '@/components/home/OnlineToggle';
import { Screen } from '@/components/ui/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen
      isScrollable={false}
      header={<HomeHeader />}
      banner={<ConnectionBanner />}
      footer={<OnlineToggle />}
    >
      <OfferList />
    </Screen>
  );
}
