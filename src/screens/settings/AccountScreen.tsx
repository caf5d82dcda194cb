import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessions } from '@/api/sessions';
import { LanguageField } from '@/components/settings/LanguageField';
import { PasswordSheet } from '@/components/settings/PasswordSheet';
import { SessionRow } from '@/components/settings/SessionRow';
import {
  Avatar,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, staff } = useSession();
  const sessionsQuery = useSessions();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <Screen
      title={t('navigation.destinations.Account')}
      width="form"
      onRefresh={sessionsQuery.refetch}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={staff.name} size={52} />}
          title={staff.name}
          subtitle={user.email}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => setIsChangingPassword(true)}
        />
      </ListCard>
      <LanguageField />

      <SectionHeader title={t('settings.devices.title')} />
      <QueryView query={sessionsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {(sessions) => (
          <ListCard>
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListCard>
        )}
      </QueryView>
      <Text variant="caption" tone="muted">
        {t('settings.devices.hint')}
      </Text>
      {isChangingPassword && <PasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
