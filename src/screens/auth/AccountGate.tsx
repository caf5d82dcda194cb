import type { ReactElement } from 'react';

import { useAccount } from '@/contexts/AccountContext';

import { LaunchScreen } from './LaunchScreen';
import { MemberGate } from './MemberGate';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Shows the part of the app that fits who is signed in. */
export function AccountGate(): ReactElement {
  const { state } = useAccount();
  if (state.status === 'loading') return <LaunchScreen />;
  if (state.status === 'signedOut') return <SignInNavigator />;

  const { account } = state;
  if (!account.membership) return <OnboardingNavigator account={account} />;
  return <MemberGate key={account.token} account={account} membership={account.membership} />;
}
