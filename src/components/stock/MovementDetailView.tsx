import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMovement, type MovementDetail } from '@/api/stock';
import { useItemText } from '@/components/catalog/useItemText';
import {
  Banner,
  Card,
  FittedText,
  IconTile,
  KeyValueRow,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
  SkeletonCard,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { createDateFormat } from '@/i18n/dateFormat';
import { useRecord } from '@/sync/hooks';

import { MOVEMENT_STYLES, useMovementChange } from './MovementRow';
import { getAverageCost } from './stockLevels';

function MovementHeadline({ movement }: { movement: MovementDetail }): ReactElement {
  const { t } = useTranslation();
  const formatChange = useMovementChange();

  return (
    <Card>
      <Row gap="md">
        <IconTile round size={48} {...MOVEMENT_STYLES[movement.reason]} />
        <Stack flex gap="none">
          <Text variant="card">{movement.itemName}</Text>
          <Text variant="caption" tone="muted">
            {t(`common.movementReasons.${movement.reason}`)}
          </Text>
        </Stack>
      </Row>
      <FittedText variant="display" tone={movement.qty > 0 ? 'success' : 'default'}>
        {formatChange(movement, movement.unit)}
      </FittedText>
    </Card>
  );
}

function MovementFigures({ movement }: { movement: MovementDetail }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { formatQty } = useItemText();
  const unitCost = getAverageCost(movement);

  return (
    <ListCard>
      <KeyValueRow label={t('stock.value')} value={money(movement.value, { signed: true })} />
      {unitCost !== null && <KeyValueRow label={t('stock.unitCost')} value={money(unitCost)} />}
      <KeyValueRow
        label={t('stock.movement.qtyAfter')}
        value={formatQty(movement.qtyAfter, movement.unit)}
      />
      <KeyValueRow label={t('stock.movement.valueAfter')} value={money(movement.valueAfter)} />
    </ListCard>
  );
}

function MovementOrigin({ movement }: { movement: MovementDetail }): ReactElement {
  const { t } = useTranslation();
  const { language, timeZone } = useFormat();
  const branch = useRecord('branch', movement.branchId);
  const { dateTime } = createDateFormat(language, branch?.timeZone ?? timeZone);
  const otherBranchLabel = movement.qty > 0 ? t('stock.transfer.from') : t('stock.transfer.to');
  const rows = [
    { label: t('common.date'), value: dateTime(movement.occurredAt) },
    { label: t('common.branch'), value: movement.branchName },
    { label: otherBranchLabel, value: movement.otherBranchName ?? '' },
    { label: t('stock.delivery.supplier'), value: movement.supplier },
    { label: t('stock.movement.actor'), value: movement.actorName },
    { label: t('common.note'), value: movement.note },
  ];

  return (
    <ListCard>
      {rows.map((row) => row.value !== '' && <KeyValueRow key={row.label} {...row} />)}
    </ListCard>
  );
}

interface MovementLinksProps {
  movement: MovementDetail;
  linksToHistory?: boolean;
}

function MovementLinks({ movement, linksToHistory }: MovementLinksProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { saleId, saleNumber, itemId, branchId } = movement;
  const chargeId = can('useMedicalRecords') ? movement.chargeId : null;
  if (!saleId && !chargeId && !linksToHistory) return null;

  return (
    <ListCard>
      {saleId && (
        <ListRow
          icon="receipt-outline"
          title={t('stock.movement.receipt', { number: saleNumber })}
          onPress={can('sell') ? () => navigation.navigate('SaleDetail', { saleId }) : undefined}
        />
      )}
      {chargeId && (
        <ListRow
          icon="medkit-outline"
          title={t('stock.movement.charge')}
          onPress={() => navigation.navigate('ChargeDetail', { chargeId })}
        />
      )}
      {linksToHistory && (
        <ListRow
          icon="time-outline"
          title={t('stock.movement.history')}
          onPress={() => navigation.navigate('ItemMovements', { itemId, branchId })}
        />
      )}
    </ListCard>
  );
}

interface MovementDetailViewProps {
  movementId: number;
  linksToHistory?: boolean;
}

export function MovementDetailView({
  movementId,
  linksToHistory,
}: MovementDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const query = useMovement(movementId);

  return (
    <Screen title={t('stock.movement.title')} width="form" onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCard bodyHeight={220} />}>
        {(movement) => (
          <>
            <MovementHeadline movement={movement} />
            {movement.reason === 'cost_correction' && (
              <Banner message={t('stock.movement.correctionHint')} />
            )}
            {movement.reason === 'count' && (movement.saleId ?? movement.chargeId) && (
              <Banner message={t('stock.movement.offsetHint')} />
            )}
            <MovementFigures movement={movement} />
            <MovementOrigin movement={movement} />
            <MovementLinks movement={movement} linksToHistory={linksToHistory} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
