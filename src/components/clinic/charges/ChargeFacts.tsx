import { getChargeAmount } from '@domain/charges/chargeAmounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetail } from '@/api/charges';
import { ItemIcon } from '@/components/catalog/ItemIcon';
import {
  Card,
  FittedText,
  KeyValueRow,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord, useTable } from '@/sync/hooks';

import { useFeeRuleText } from '../fees/useFeeRuleText';
import { ChargeStatusBadge } from './ChargeStatusBadge';
import { useTaxCaption } from './useTaxCaption';

export function ChargeFacts({ detail }: { detail: ChargeDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const taxCaption = useTaxCaption();
  const navigation = useNavigation();
  const getRuleText = useFeeRuleText();
  const { charge, reversalReason, sales, feeEntries } = detail;
  const { visitId, bookingId } = charge;
  const staff = useTable('staff');
  const facts = [
    { label: t('common.date'), value: format.date(charge.businessDate) },
    { label: t('common.branch'), value: useRecord('branch', charge.branchId)?.name },
    { label: t('clinic.walkIn.pet'), value: useRecord('pet', charge.petId)?.name },
    { label: t('clinic.charges.customer'), value: useRecord('customer', charge.customerId)?.name },
    { label: t('clinic.charges.performedBy'), value: useRecord('staff', charge.doctorId)?.name },
    { label: t('clinic.writeOff.reason'), value: reversalReason },
  ];

  return (
    <>
      <Card gap="sm">
        <Row gap="md">
          <ItemIcon item={{ type: charge.kind, department: charge.department }} />
          <Stack flex gap="none">
            <Text variant="card">{charge.name}</Text>
            <Text variant="caption" tone="muted">
              {joinDetails([
                `${format.quantity(charge.qty)} × ${format.money(charge.price)}`,
                taxCaption,
              ])}
            </Text>
          </Stack>
        </Row>
        <Row>
          <FittedText flex variant="display">
            {format.money(getChargeAmount(charge))}
          </FittedText>
          <ChargeStatusBadge charge={charge} />
        </Row>
      </Card>
      <ListCard>
        {facts.map(
          ({ label, value }) => value && <KeyValueRow key={label} label={label} value={value} />,
        )}
      </ListCard>
      <ListCard>
        {visitId && (
          <ListRow
            icon="medkit-outline"
            tone="clinic"
            title={t('clinic.visit.title')}
            onPress={() => navigation.navigate('Visit', { visitId })}
          />
        )}
        {bookingId && (
          <ListRow
            icon="calendar-outline"
            title={t('clinic.charges.booking')}
            onPress={() => navigation.navigate('BookingDetail', { bookingId })}
          />
        )}
        {sales.map((sale) => (
          <ListRow
            key={sale.id}
            icon="receipt-outline"
            title={sale.number}
            subtitle={format.date(sale.businessDate)}
            onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
          />
        ))}
      </ListCard>
      {feeEntries.length > 0 && (
        <>
          <SectionHeader title={t('clinic.fees.entries')} />
          <ListCard>
            {feeEntries.map(({ id, kind, doctorId, businessDate, feeType, feeValue, amount }) => (
              <ListRow
                key={id}
                title={t(`clinic.fees.entryKinds.${kind}`)}
                subtitle={joinDetails([staff.get(doctorId)?.name, format.date(businessDate)])}
                value={format.money(amount)}
                valueCaption={getRuleText({ feeType, value: feeValue })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
