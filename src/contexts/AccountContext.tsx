import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { fetchAccount, logOut, type Account } from '@/api/account';
import { tokenStore } from '@/platform/tokenStore';

import { readStoredAccount, removeStoredAccount, storeAccount } from './accountStorage';
import { useServices, type Services } from './ServicesContext';

export type AccountState =
  | { status: 'loading' }
  /** `error` says why the user has to sign in again. */
  | { status: 'signedOut'; error?: unknown }
  | { status: 'signedIn'; account: Account };

export interface AccountActions {
  startSession: (account: Account) => Promise<void>;
  endSession: (account: Account, error?: unknown) => Promise<void>;
}

const AccountContext = createContext<(AccountActions & { state: AccountState }) | null>(null);

async function restoreAccountState(services: Services): Promise<AccountState> {
  try {
    const token = await tokenStore.get();
    if (!token) return { status: 'signedOut' };

    const storedAccount = await readStoredAccount(token);
    if (storedAccount?.membership) return { status: 'signedIn', account: storedAccount };

    const account = await fetchAccount(services, token);
    await storeAccount(account);
    return { status: 'signedIn', account };
  } catch (error) {
    return { status: 'signedOut', error };
  }
}

export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [state, setState] = useState<AccountState>({ status: 'loading' });

  useEffect(() => {
    void restoreAccountState(services).then(setState);
  }, [services]);

  const actions = useMemo<AccountActions>(
    () => ({
      async startSession(account) {
        await storeAccount(account);
        setState({ status: 'signedIn', account });
      },
      async endSession({ token }, error) {
        await removeStoredAccount(token);
        setState({ status: 'signedOut', error });
        // Without a connection the server's session stays until it expires, but no one has its token.
        void Promise.allSettled([logOut(services, token)]);
      },
    }),
    [services],
  );

  const value = useMemo(() => ({ ...actions, state }), [actions, state]);
  return <AccountContext value={value}>{children}</AccountContext>;
}

export function useAccount(): AccountActions & { state: AccountState } {
  const value = useContext(AccountContext);
  if (!value) throw new Error('useAccount requires an AccountProvider ancestor');
  return value;
}
