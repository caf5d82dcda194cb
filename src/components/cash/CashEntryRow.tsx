import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashEntry } from '@/api/types';
import { Badge, ListRow } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsPending } from '@/sync/hooks';

import { ENTRY_ICONS } from './entryIcons';

export function CashEntryRow({ entry }: { entry: CashEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isPending = useIsPending(entry.transferId ?? entry.id);
  const details = [
    format.date(entry.businessDate, 'dayMonth'),
    t(`common.accounts.${entry.account}`),
    entry.note,
  ];

  return (
    <ListRow
      icon={entry.originalEntryId ? 'arrow-undo-outline' : ENTRY_ICONS[entry.cashClass]}
      tone={entry.amount > 0 ? 'success' : 'brand'}
      title={entry.category || t(`common.cashClasses.${entry.cashClass}`)}
      subtitle={joinDetails(details)}
      value={format.amount(entry.amount, { signed: true })}
      valueTone={entry.amount > 0 ? 'success' : 'default'}
      trailing={isPending ? <Badge tone="warning" label={t('common.savedHere')} /> : null}
      chevron={false}
      onPress={() => navigation.navigate('CashEntryDetail', { entryId: entry.id })}
    />
  );
}
