import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateStaff } from '@/api/staff';
import type { Staff } from '@/api/types';
import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { Banner, Button, ErrorBanner, Sheet, Text } from '@/components/ui';

export function DeactivationSheet({
  member,
  onClose,
}: {
  member: Staff;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const updateStaff = useUpdateStaff(member.id);
  const bookings = useUpcomingBookings('staffId', member.id);

  return (
    <Sheet
      visible
      title={t('staff.deactivation.title', { name: member.name })}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={updateStaff.error} />
          <Button
            variant="danger"
            label={t('staff.deactivation.confirm')}
            loading={updateStaff.isPending}
            onPress={() => updateStaff.mutate({ active: false }, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Text tone="muted">{t('staff.deactivation.message')}</Text>
      {bookings.length > 0 && <Banner tone="warning" message={t('staff.deactivation.bookings')} />}
      <UpcomingBookings bookings={bookings} />
    </Sheet>
  );
}
