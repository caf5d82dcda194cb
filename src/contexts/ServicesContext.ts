import { createContext, useContext, type ComponentType } from 'react';

import type { Billing } from '@/billing/Billing';

export interface SignInShortcutsProps {
  onSignIn: (email: string, password: string) => void;
}

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  /** Without it the app has no subscription screen and locks nothing. */
  billing?: Billing;
  /** Drawn below the sign-in form. */
  SignInShortcuts?: ComponentType<SignInShortcutsProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('ServicesContext has no provider');
  return services;
}
