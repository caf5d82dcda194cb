import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import {
  Banner,
  Button,
  Card,
  FittedText,
  IconTile,
  KeyValueRow,
  ListCard,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useIsPending, useRecord } from '@/sync/hooks';

import { CashReversalSheet } from './CashReversalSheet';
import { ENTRY_ICONS } from './entryIcons';

export function CashEntryView({ entry, reversalId }: Schemas['CashEntryDetail']): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { can } = useSession();
  const [isReversing, setIsReversing] = useState(false);
  const isPending = useIsPending(entry.transferId ?? entry.id);
  const branch = useRecord('branch', entry.branchId);
  const author = useRecord('staff', entry.actorId);
  const doctor = useRecord('staff', entry.doctorId);
  const { shiftId, originalEntryId } = entry;
  const className = t(`common.cashClasses.${entry.cashClass}`);
  const isReversible = can('manageCash') && !reversalId && !originalEntryId && !isPending;

  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile
            icon={ENTRY_ICONS[entry.cashClass]}
            tone={entry.amount > 0 ? 'success' : 'brand'}
            size={52}
            round
          />
          <Stack flex gap="none">
            <Text tone="muted">{entry.category || className}</Text>
            <FittedText variant="display">
              {format.money(entry.amount, { signed: true })}
            </FittedText>
          </Stack>
        </Row>
        {entry.note ? <Text>{entry.note}</Text> : null}
      </Card>
      {isPending && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.savedHere')} />
      )}
      {reversalId && (
        <Banner
          tone="warning"
          icon="arrow-undo-outline"
          message={t('cash.reversal.wasReversed')}
          onPress={() => navigate('CashEntryDetail', { entryId: reversalId })}
        />
      )}
      {originalEntryId && (
        <Banner
          icon="arrow-undo-outline"
          message={t('cash.reversal.isReversal')}
          onPress={() => navigate('CashEntryDetail', { entryId: originalEntryId })}
        />
      )}
      <ListCard>
        <KeyValueRow label={t('common.date')} value={format.date(entry.businessDate)} />
        <KeyValueRow
          label={t('cash.entry.account')}
          value={t(`common.accounts.${entry.account}`)}
        />
        <KeyValueRow label={t('cash.entry.kind')} value={className} />
        {doctor && <KeyValueRow label={t('common.roles.doctor')} value={doctor.name} />}
        {branch && <KeyValueRow label={t('common.branch')} value={branch.name} />}
        {author && <KeyValueRow label={t('cash.entry.recordedBy')} value={author.name} />}
        {shiftId && (
          <KeyValueRow
            label={t('cash.shift.title')}
            value={t('cash.entry.openShift')}
            valueTone="brand"
            onPress={() => navigate('ShiftDetail', { shiftId })}
          />
        )}
      </ListCard>
      {isReversible && (
        <Button
          variant="dangerGhost"
          icon="arrow-undo-outline"
          label={t('cash.reversal.action')}
          onPress={() => setIsReversing(true)}
        />
      )}
      {isReversing && <CashReversalSheet entry={entry} onClose={() => setIsReversing(false)} />}
    </>
  );
}
