import { fetchAccount, type Account } from '@/api/account';
import { createApiClient, hasErrorCode, type ApiClient } from '@/api/client';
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
    try {
      await request(createApiClient({ ...services, token: account.token }), input);
    } catch (error) {
      // An earlier attempt succeeded, but its answer was lost.
      if (!hasErrorCode(error, 'already_in_business')) throw error;
    }
    await startSession(await fetchAccount(services, account.token));
  });
}
