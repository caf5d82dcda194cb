import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { joinDetails } from '@/i18n/joinDetails';
import { printDocument, shareDocument } from '@/platform/print';
import type { HtmlDocument } from '@/platform/types';

import { usePatientDetails } from '../usePatientDetails';
import { buildRecordDocument } from './recordDocument';
import type { TimelineEntry } from './timeline';
import { useRecordWording } from './useRecordWording';

interface ExportButtonProps {
  scope: 'visit' | 'record';
  pet: Pet;
  loadEntries: () => Promise<TimelineEntry[]>;
}

export function ExportButton({ scope, pet, loadEntries }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { business, branch } = useSession();
  const wording = useRecordWording();
  const petDetails = usePatientDetails(pet);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`clinic.export.${scope}.title`);

  async function exportWith(send: (document: HtmlDocument) => Promise<void>): Promise<void> {
    const document = buildRecordDocument({
      title,
      businessName: business.name,
      businessDetails: joinDetails([branch.name, branch.address, business.phone]),
      petName: pet.name,
      petDetails,
      alerts: pet.alerts,
      entries: await loadEntries(),
      labels: {
        vitals: t('clinic.steps.vitals'),
        prescriptions: t('clinic.record.prescriptions'),
        photo: t('clinic.photos.name'),
      },
      wording,
    });
    await send(document);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('clinic.export.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              icon="print-outline"
              label={t('common.print')}
              onPress={() => exportWith(printDocument)}
            />
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('common.share')}
              onPress={() =>
                exportWith((document) => shareDocument(document, `${title} ${pet.name}`))
              }
            />
          </>
        }
      >
        <Text tone="muted">{t(`clinic.export.${scope}.description`)}</Text>
      </Sheet>
    </>
  );
}
