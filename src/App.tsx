import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';

export interface SignInShortcutsProps {
  onSignIn: (email: string, password: string) => void;
}

export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  SignInShortcuts?: ComponentType<SignInShortcutsProps>;
}

export function App({ services }: { services: Services }): ReactElement {
  return <Text>Pawtally {services.apiUrl}</Text>;
}
