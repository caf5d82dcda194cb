import { fetchAccount, type Account } from '@/api/account';
import { createApiClient, isConnectionError, type ApiClient } from '@/api/client';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';

import { useAuthRequest, type AuthRequest } from './useAuthRequest';

/** A request that makes the user a member of a business, after which the app opens. */
export function useJoinRequest<Input>(
  account: Account,
  request: (api: ApiClient, input: Input) => Promise<unknown>,
): AuthRequest<Input> {
  const services = useServices();
  const { startSession } = useAccount();

  return useAuthRequest(async (input: Input) => {
    const api = createApiClient({ ...services, token: account.token });
    const [outcome] = await Promise.allSettled([request(api, input)]);
    if (outcome.status === 'rejected' && isConnectionError(outcome.reason)) throw outcome.reason;

    // A refusal does not matter if an earlier attempt, whose answer was lost, succeeded.
    const currentAccount = await fetchAccount(services, account.token);
    if (outcome.status === 'rejected' && !currentAccount.membership) throw outcome.reason;
    await startSession(currentAccount);
  });
}
