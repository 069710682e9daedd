import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import type { AuthStackParamList } from '@/types/navigation';

import { AppNavigationContainer } from './AppNavigationContainer';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}
