import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCashEntryDetail } from '@/api/cash';
import { CashEntryView } from '@/components/cash/CashEntryView';
import { QueryView, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRecord, useRecordsBy } from '@/sync/hooks';

export function CashEntryDetailScreen({ route }: ScreenProps<'CashEntryDetail'>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const localEntry = useRecord('cashEntry', entryId);
  const [localReversal] = useRecordsBy('cashEntry', 'originalEntryId', entryId);
  const query = useCashEntryDetail(entryId, { enabled: !localEntry });

  return (
    <Screen title={t('cash.entry.title')} width="form">
      {localEntry ? (
        <CashEntryView entry={localEntry} reversalId={localReversal?.id ?? null} />
      ) : (
        <QueryView query={query}>{(detail) => <CashEntryView {...detail} />}</QueryView>
      )}
    </Screen>
  );
}
