import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShiftDetail } from '@/api/cash';
import type { Shift } from '@/api/types';
import { hasCompleteActivity } from '@/components/cash/hasCompleteActivity';
import { ShiftView } from '@/components/cash/ShiftView';
import { useShiftActivity } from '@/components/cash/useShiftActivity';
import { QueryView, Screen } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

function LocalShiftView({ shift }: { shift: Shift }): ReactElement {
  return <ShiftView activity={useShiftActivity(shift)} />;
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = route.params;
  const localShift = useRecord('shift', shiftId);
  const today = useToday();
  const isLocal = localShift !== undefined && hasCompleteActivity(localShift, today);
  const query = useShiftDetail(shiftId, { enabled: !isLocal });

  return (
    <Screen title={t('cash.shift.title')} width="form">
      {isLocal ? (
        <LocalShiftView shift={localShift} />
      ) : (
        <QueryView query={query}>
          {(detail) => <ShiftView activity={{ ...detail, shift: localShift ?? detail.shift }} />}
        </QueryView>
      )}
    </Screen>
  );
}
