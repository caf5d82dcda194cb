import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Account } from '@/api/account';

export type SignInParamList = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;

export type OnboardingParamList = {
  Welcome: undefined;
  CreateBusiness: undefined;
  AcceptInvite: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
> & { account: Account };
