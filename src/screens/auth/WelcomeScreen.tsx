import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button, ListCard, ListRow } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';

import type { OnboardingScreenProps } from './routes';

export function WelcomeScreen({
  navigation,
  account,
}: OnboardingScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useAccount();

  return (
    <AuthLayout
      showsBrand
      title={t('account.welcome.title', { name: account.user.name })}
      message={t('account.welcome.message')}
    >
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={t('account.welcome.create')}
          subtitle={t('account.welcome.createHint')}
          onPress={() => navigation.navigate('CreateBusiness')}
        />
        <ListRow
          icon="mail-open-outline"
          tone="clinic"
          title={t('account.welcome.join')}
          subtitle={t('account.welcome.joinHint')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </ListCard>
      <Button variant="ghost" label={t('navigation.signOut')} onPress={() => endSession(account)} />
    </AuthLayout>
  );
}
