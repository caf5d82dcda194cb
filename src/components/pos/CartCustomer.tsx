import { compareByName } from '@domain/compare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setCustomer } from '@/cart/cart';
import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { Avatar, Chip, IconButton, ListCard, ListRow, Row } from '@/components/ui';
import { useCart } from '@/contexts/useCart';
import { useRecord, useRecordsBy } from '@/sync/hooks';

export function CartCustomer(): ReactElement {
  const { t } = useTranslation();
  const { cart, updateCart } = useCart();
  const customer = useRecord('customer', cart.customerId);
  const pets = useRecordsBy('pet', 'customerId', cart.customerId)
    .filter((pet) => !pet.deceased)
    .sort(compareByName);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function attachCustomer(customerId: string | null, petId: string | null): void {
    updateCart((current) => setCustomer(current, customerId, petId));
  }

  return (
    <>
      <ListCard>
        {customer ? (
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={customer.phone}
            onPress={openPicker}
            action={
              <IconButton
                variant="plain"
                tone="muted"
                icon="close"
                label={t('pos.customer.remove')}
                onPress={() => attachCustomer(null, null)}
              />
            }
          />
        ) : (
          <ListRow icon="person-add-outline" title={t('pos.customer.add')} onPress={openPicker} />
        )}
      </ListCard>
      {pets.length > 0 && (
        <Row wrap role="group" aria-label={t('pos.receipt.pet')} style={{ rowGap: 0 }}>
          {pets.map((pet) => (
            <Chip
              key={pet.id}
              icon="paw-outline"
              label={pet.name}
              selected={pet.id === cart.petId}
              onPress={() => attachCustomer(cart.customerId, pet.id === cart.petId ? null : pet.id)}
            />
          ))}
        </Row>
      )}
      <CustomerPicker
        visible={isPickerOpen}
        onSelect={attachCustomer}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
