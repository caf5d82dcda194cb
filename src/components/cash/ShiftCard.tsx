import { summarizeShift } from '@domain/cash/shiftSummary';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api/types';
import { Button, FittedText, GradientCard, Row, Stack, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useDeviceShift } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';

import { CloseShiftSheet } from './CloseShiftSheet';
import { OpenShiftSheet } from './OpenShiftSheet';
import { useShiftActivity } from './useShiftActivity';

function OpenShiftFigures({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { salesTotal, transactionCount } = summarizeShift(useShiftActivity(shift));

  return (
    <Stack gap="none">
      <Text variant="label" weight="regular" tone="muted">
        {t('cash.shift.salesSince', { time: format.dateTime(shift.openedAt) })}
      </Text>
      <FittedText variant="display">{format.money(salesTotal)}</FittedText>
      <Text variant="label" weight="regular" tone="muted">
        {t('cash.shift.progress', {
          count: transactionCount,
          amount: format.money(shift.openingCash),
        })}
      </Text>
    </Stack>
  );
}

/** This device's drawer: opens a shift, or shows the open one and closes it. */
export function ShiftCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shift = useDeviceShift(useSession().branch.id);
  const [isOpening, setIsOpening] = useState(false);
  const [closingShiftId, setClosingShiftId] = useState<string | null>(null);

  function showSummary(shiftId: string): void {
    setClosingShiftId(null);
    navigation.navigate('ShiftDetail', { shiftId });
  }

  return (
    <>
      <GradientCard>
        <Stack>
          {shift ? (
            <OpenShiftFigures shift={shift} />
          ) : (
            <Stack gap="xs">
              <Text variant="page">{t('cash.shift.noneTitle')}</Text>
              <Text variant="label" weight="regular" tone="muted">
                {t('cash.shift.noneMessage')}
              </Text>
            </Stack>
          )}
          <Row>
            {shift ? (
              <Button
                variant="secondary"
                icon="lock-closed-outline"
                label={t('cash.closing.title')}
                onPress={() => setClosingShiftId(shift.id)}
              />
            ) : (
              <Button
                variant="secondary"
                icon="lock-open-outline"
                label={t('cash.opening.title')}
                onPress={() => setIsOpening(true)}
              />
            )}
          </Row>
        </Stack>
      </GradientCard>
      {isOpening && <OpenShiftSheet onClose={() => setIsOpening(false)} />}
      {closingShiftId && (
        <CloseShiftSheet
          shiftId={closingShiftId}
          onShiftClosed={() => showSummary(closingShiftId)}
          onClose={() => setClosingShiftId(null)}
        />
      )}
    </>
  );
}
