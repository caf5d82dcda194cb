import { isActiveBooking } from '@domain/bookings/bookingStatus';
import { getChargeAmount, isAwaitingPayment, sumCharges } from '@domain/charges/chargeAmounts';
import { getBookingVisitId } from '@domain/clinic/visitOpening';
import { groupBy } from '@domain/groupBy';
import { sumAmounts } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner, Card, Divider, KeyValueRow } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecordsBy } from '@/sync/hooks';

import { BookingPriceRows } from '../BookingPriceRows';
import { useTotalLabel } from '../useTotalLabel';

/** The expected price until the booking has charges, and then what was charged. */
export function BookingBill({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const totalLabel = useTotalLabel();
  const charges = [
    ...useRecordsBy('charge', 'bookingId', booking.id),
    ...useRecordsBy('charge', 'visitId', getBookingVisitId(booking.id)),
  ].filter((charge) => !charge.reversal);

  if (charges.length === 0) {
    return isActiveBooking(booking) ? (
      <Card>
        <BookingPriceRows booking={booking} />
      </Card>
    ) : null;
  }

  return (
    <>
      <Card gap="sm">
        {[...groupBy(charges, (charge) => charge.name)].map(([name, group]) => (
          <KeyValueRow
            key={name}
            label={group.length > 1 ? `${name} × ${group.length}` : name}
            value={format.money(sumAmounts(group.map(getChargeAmount)))}
          />
        ))}
        <Divider />
        <KeyValueRow
          emphasis="strong"
          label={totalLabel}
          value={format.money(sumCharges(charges))}
        />
      </Card>
      {charges.some(isAwaitingPayment) && (
        <Banner
          icon="receipt-outline"
          message={t('bookings.detail.readyToBill')}
          onPress={can('sell') ? () => navigation.navigate('ReadyToBill') : undefined}
        />
      )}
      {charges.every((charge) => charge.paid) && (
        <Banner tone="success" message={t('bookings.detail.paid')} />
      )}
    </>
  );
}
