import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AvailabilityScreen } from '@/app/availability/AvailabilityScreen';
import { ChatScreen } from '@/app/chat/ChatScreen';
import { PayoutsScreen } from '@/app/earnings/PayoutsScreen';
import { InvoiceScreen } from '@/app/invoices/InvoiceScreen';
import { ExtendTimeScreen } from '@/app/jobs/ExtendTimeScreen';
import { PasscodeScreen } from '@/app/jobs/PasscodeScreen';
import { RouteScreen } from '@/app/jobs/RouteScreen';
import { OfferScreen } from '@/app/offers/OfferScreen';
import { EditProfileScreen } from '@/app/profile/EditProfileScreen';
import { LocationAccessScreen } from '@/app/profile/LocationAccessScreen';
import { ProfileSetupScreen } from '@/app/profile/ProfileSetupScreen';
import { NewTicketScreen } from '@/app/support/NewTicketScreen';
import { TicketScreen } from '@/app/support/TicketScreen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWorkerQuery } from '@/hooks/worker/useWorker';
import type { WorkerStackParamList } from '@/types/navigation';

import { AppNavigationContainer } from './AppNavigationContainer';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<WorkerStackParamList>();

export function WorkerNavigator(): ReactElement {
  const workerQuery = useWorkerQuery();

  if (workerQuery.data === undefined) {
    return (
      <Screen header={<ScreenHeader title="Fieldhop" />}>
        <QueryFallback query={workerQuery} />
      </Screen>
    );
  }
  // Every screen is a card. A native modal would cover the toasts that announce new offers.
  // With getId, an alert for another record opens a new screen instead of reusing the open one.
  return (
    <AppNavigationContainer canOpenAlerts={workerQuery.data.isProfileComplete}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {workerQuery.data.isProfileComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Offer"
              component={OfferScreen}
              getId={({ params }) => params.offerId}
            />
            <Stack.Screen name="Route" component={RouteScreen} />
            <Stack.Screen name="Passcode" component={PasscodeScreen} />
            <Stack.Screen name="ExtendTime" component={ExtendTimeScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.jobId} />
            <Stack.Screen name="Invoice" component={InvoiceScreen} />
            <Stack.Screen name="Payouts" component={PayoutsScreen} />
            <Stack.Screen
              name="Ticket"
              component={TicketScreen}
              getId={({ params }) => params.ticketId}
            />
            <Stack.Screen name="NewTicket" component={NewTicketScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Availability" component={AvailabilityScreen} />
            <Stack.Screen name="LocationAccess" component={LocationAccessScreen} />
          </>
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
