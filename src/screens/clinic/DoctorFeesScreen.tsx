import { calculateDoctorFee } from '@domain/charges/chargeAmounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { ItemIcon } from '@/components/catalog/ItemIcon';
import { SERVICE_KINDS, useChargeableItems } from '@/components/clinic/charges/useChargeableItems';
import { FeeSheet, type FeeTarget } from '@/components/clinic/fees/FeeSheet';
import { useFeeRuleText } from '@/components/clinic/fees/useFeeRuleText';
import { useDoctorOptions } from '@/components/clinic/useDoctorOptions';
import { Button, ChipRow, EmptyState, ListRow, Screen, VirtualList } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useRecordsBy, useSyncActions } from '@/sync/hooks';

export function DoctorFeesScreen({ navigation, route }: ScreenProps<'DoctorFees'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getRuleText = useFeeRuleText();
  const { branch } = useSession();
  const { refresh } = useSyncActions();
  const doctors = useDoctorOptions();
  const doctor = doctors.find(({ value }) => value === route.params?.staffId) ?? doctors[0];
  const fees = useRecordsBy('doctorFee', 'staffId', doctor?.value);
  const services = useChargeableItems(branch.id, SERVICE_KINDS).map(({ item }) => item);
  const clinicServices = services.filter((service) => service.serviceCategory === 'clinic');
  const [target, setTarget] = useState<FeeTarget | null>(null);

  function editFees(title: string, targetServices: Item[]): void {
    const targetFees = fees.filter((fee) => targetServices.some(({ id }) => id === fee.serviceId));
    setTarget({ title, services: targetServices, fees: targetFees });
  }

  function renderService(service: Item): ReactElement {
    const fee = fees.find(({ serviceId }) => serviceId === service.id);
    const amount = fee && calculateDoctorFee(fee, { qty: 1, price: service.price });
    return (
      <ListRow
        leading={<ItemIcon item={service} />}
        chevron={false}
        title={service.name}
        subtitle={format.money(service.price)}
        value={amount === undefined ? t('clinic.fees.none') : format.money(amount)}
        valueTone={fee ? 'default' : 'muted'}
        valueCaption={fee && getRuleText(fee)}
        onPress={() => editFees(service.name, [service])}
      />
    );
  }

  if (!doctor) {
    return (
      <Screen title={t('clinic.fees.title')}>
        <EmptyState
          icon="people-outline"
          title={t('clinic.fees.noDoctorsTitle')}
          message={t('clinic.fees.noDoctorsMessage')}
          action={{
            label: t('clinic.fees.openStaff'),
            onPress: () => navigation.navigate('Staff'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('clinic.fees.title')}
      width="form"
      scroll={false}
      toolbar={
        <ChipRow
          label={t('common.roles.doctor')}
          options={doctors}
          value={doctor.value}
          onChange={(staffId) => navigation.setParams({ staffId })}
        />
      }
      footer={
        clinicServices.length > 0 && (
          <Button
            variant="secondary"
            label={t('clinic.fees.applyToAll')}
            onPress={() =>
              editFees(t('clinic.fees.allTitle', { name: doctor.label }), clinicServices)
            }
          />
        )
      }
    >
      <VirtualList
        items={services}
        getKey={(service) => service.id}
        renderItem={renderService}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="medkit-outline"
            title={t('clinic.fees.noServicesTitle')}
            message={t('clinic.fees.noServicesMessage')}
            action={{
              label: t('clinic.fees.addService'),
              onPress: () => navigation.navigate('ItemForm', { type: 'service' }),
            }}
          />
        }
      />
      {target && <FeeSheet {...target} doctorId={doctor.value} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
