import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { Account } from '@/api/account';
import { navigationTheme } from '@/navigation/navigationTheme';

import { AcceptInviteScreen } from './AcceptInviteScreen';
import { CreateBusinessScreen } from './CreateBusinessScreen';
import type { OnboardingParamList } from './routes';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** For a user who belongs to no business yet. */
export function OnboardingNavigator({ account }: { account: Account }): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome">
          {(props) => <WelcomeScreen {...props} account={account} />}
        </Stack.Screen>
        <Stack.Screen name="CreateBusiness">
          {(props) => <CreateBusinessScreen {...props} account={account} />}
        </Stack.Screen>
        <Stack.Screen name="AcceptInvite">
          {(props) => <AcceptInviteScreen {...props} account={account} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
