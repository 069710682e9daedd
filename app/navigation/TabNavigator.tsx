import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EarningsScreen } from '@/app/earnings/EarningsScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { JobScreen } from '@/app/jobs/JobScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { SupportScreen } from '@/app/support/SupportScreen';
import { TabBar } from '@/components/navigation/TabBar';
import { useCurrentJob } from '@/hooks/jobs/useJob';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { data: currentJob } = useCurrentJob();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen
        name="Job"
        component={JobScreen}
        options={{ tabBarBadge: currentJob?.unreadMessageCount || undefined }}
      />
      <Tab.Screen name="Support" component={SupportScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
