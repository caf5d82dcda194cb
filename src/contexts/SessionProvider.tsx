import { useMemo, type ReactElement, type ReactNode } from 'react';

import { UiProvider } from '@/components/ui';

import { SessionContext, type Session, type Workplace } from './SessionContext';

interface SessionProviderProps extends Omit<Session, keyof Workplace> {
  workplace: Workplace;
  children: ReactNode;
}

/** Also formats amounts in the business's currency, and times in the branch's time zone. */
export function SessionProvider({
  workplace,
  user,
  branch,
  selectBranch,
  signOut,
  children,
}: SessionProviderProps): ReactElement {
  const session = useMemo(
    () => ({ ...workplace, user, branch, selectBranch, signOut }),
    [workplace, user, branch, selectBranch, signOut],
  );
  const { currency, currencyExponent } = workplace.business;

  return (
    <SessionContext value={session}>
      <UiProvider
        currency={currency}
        currencyExponent={currencyExponent}
        timeZone={branch.timeZone}
      >
        {children}
      </UiProvider>
    </SessionContext>
  );
}
