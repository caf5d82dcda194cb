import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet, Visit } from '@/api/types';
import { Button, Row } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { ChargeSheet, type ChargeMode } from './ChargeSheet';

export function ChargeButtons({ visit, pet }: { visit: Visit; pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const [openMode, setOpenMode] = useState<ChargeMode | null>(null);
  const modes: ChargeMode[] = can('examinePets') ? ['treatment', 'prescription'] : ['treatment'];

  return (
    <Row>
      {modes.map((mode) => (
        <Button
          key={mode}
          flex
          size="small"
          variant="secondary"
          icon="add"
          label={t(`clinic.charges.${mode}.name`)}
          aria-label={t(`clinic.charges.${mode}.title`)}
          onPress={() => setOpenMode(mode)}
        />
      ))}
      {openMode && (
        <ChargeSheet mode={openMode} visit={visit} pet={pet} onClose={() => setOpenMode(null)} />
      )}
    </Row>
  );
}
