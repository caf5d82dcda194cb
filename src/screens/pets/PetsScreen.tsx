import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetDetail } from '@/components/pets/PetDetail';
import { PetRow } from '@/components/pets/PetRow';
import {
  EmptyState,
  IconButton,
  NoMatchState,
  Screen,
  SearchField,
  SplitView,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { usePetSearch } from '@/search/customerSearch';
import { useRecord, useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

export function PetsScreen({ navigation }: ScreenProps<'Pets'>): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const canAdd = useSession().can('manageCustomers');
  const { refresh } = useSyncActions();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pets = usePetSearch(query);
  const selectedPet = useRecord('pet', selectedId) ?? pets[0];

  function openPet(petId: string): void {
    if (isWide) setSelectedId(petId);
    else navigation.navigate('PetDetail', { petId });
  }

  const addAction = {
    label: t('customers.pet.new'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('PetForm'),
  };
  const empty = query ? (
    <NoMatchState query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="paw-outline"
      title={t('customers.pet.empty.title')}
      message={t('customers.pet.empty.message')}
      action={canAdd ? addAction : undefined}
    />
  );

  const list = (
    <Screen
      title={t('navigation.destinations.Pets')}
      subtitle={t('customers.pet.count', { count: pets.length, total: quantity(pets.length) })}
      scroll={false}
      actions={canAdd && <IconButton variant="primary" {...addAction} />}
      toolbar={
        <SearchField placeholder={t('customers.pet.search')} value={query} onChange={setQuery} />
      }
    >
      <VirtualList
        items={pets}
        getKey={(pet) => pet.id}
        renderItem={(pet) => (
          <PetRow
            showOwner
            pet={pet}
            selected={isWide && pet.id === selectedPet?.id}
            onPress={() => openPet(pet.id)}
          />
        )}
        empty={empty}
        onRefresh={refresh}
      />
    </Screen>
  );
  const detail = selectedPet ? (
    <PetDetail key={selectedPet.id} pet={selectedPet} />
  ) : (
    <EmptyState icon="paw-outline" title={t('customers.pet.select')} />
  );
  return <SplitView list={list} detail={detail} />;
}
