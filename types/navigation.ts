import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Payout, Ticket } from './models';

export type AuthStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type TabParamList = {
  Home: undefined;
  Earnings: undefined;
  Job: undefined;
  Support: undefined;
  Profile: undefined;
};

export type WorkerStackParamList = {
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Offer: { offerId: string };
  Route: { jobId: string };
  Passcode: { jobId: string; otpType: 'start' | 'end' };
  ExtendTime: { jobId: string };
  Chat: { jobId: string };
  Invoice: { jobId: string };
  Payouts: { state: Payout['state'] };
  Ticket: { ticketId: string };
  NewTicket: { category?: Ticket['category']; jobId?: string; description?: string } | undefined;
  EditProfile: { field: 'name' | 'skills' | 'radiusKm' };
  Availability: undefined;
  LocationAccess: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type ScreenProps<Name extends keyof WorkerStackParamList> = NativeStackScreenProps<
  WorkerStackParamList,
  Name
>;
