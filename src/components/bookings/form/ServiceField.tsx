import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SelectField } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

import { useScheduleView } from '../useScheduleView';
import { listBookableServices } from './draftDefaults';
import type { BookingForm } from './useBookingForm';

export function ServiceField({
  bookingForm: { form, draft, updateDraft },
}: {
  bookingForm: BookingForm;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const view = useScheduleView();
  const isStay = draft.type === 'hotel';

  // The chosen service stays in the list even when it has been archived since.
  const chosenService = view.get('item', draft.serviceId ?? '');
  const bookableServices = listBookableServices(view, draft.type);
  const services = [
    ...new Set(chosenService ? [...bookableServices, chosenService] : bookableServices),
  ];

  if (services.length === 0) {
    const addService = {
      label: t('bookings.form.addService'),
      onPress: () => navigation.navigate('ItemForm', { type: 'service' }),
    };
    return isStay ? null : (
      <Banner
        tone="warning"
        message={t('bookings.form.noServices')}
        action={can('manageBusiness') ? addService : undefined}
      />
    );
  }

  const options = services.map(({ id, name, price, durationMin }) => {
    const duration = !isStay && durationMin ? t('bookings.minutes', { count: durationMin }) : null;
    const description = joinDetails([duration, format.money(price)]);
    return { value: id, label: name, description };
  });

  return (
    <SelectField
      label={t(isStay ? 'bookings.form.extraService' : 'bookings.form.service')}
      options={options}
      value={draft.serviceId}
      hint={options.find(({ value }) => value === draft.serviceId)?.description}
      error={form.formState.errors.serviceId?.message}
      onChange={(serviceId) => updateDraft({ serviceId })}
      onClear={isStay ? () => updateDraft({ serviceId: null }) : undefined}
    />
  );
}
