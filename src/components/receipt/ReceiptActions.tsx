import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, SelectPill, useToast } from '@/components/ui';
import { printDocument, shareDocument } from '@/platform/print';
import { storage } from '@/platform/storage';

import type { Receipt } from './buildReceipt';
import { PAPER_SIZES, renderReceiptDocument, type PaperSize } from './receiptDocument';

/** A printer belongs to the device, so the choice is not per user. */
const PAPER_SIZE_KEY = 'receiptPaperSize';

export function ReceiptActions({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const storedSize = useQuery({
    queryKey: [PAPER_SIZE_KEY],
    queryFn: () => storage.get(PAPER_SIZE_KEY),
  });
  const paperSize = PAPER_SIZES.find((size) => size === storedSize.data) ?? '80mm';

  async function savePaperSize(size: PaperSize): Promise<void> {
    await storage.set(PAPER_SIZE_KEY, size);
    await storedSize.refetch();
  }

  return (
    <Row wrap>
      <SelectPill
        label={t('pos.receipt.paperSize')}
        options={PAPER_SIZES.map((value) => ({
          value,
          label: t(`pos.receipt.paperSizes.${value}`),
        }))}
        value={paperSize}
        onChange={(size) => void savePaperSize(size).catch(toast.showError)}
      />
      <Row style={{ flexGrow: 1, flexBasis: 220 }}>
        <Button
          flex
          size="small"
          variant="secondary"
          icon="print-outline"
          label={t('common.print')}
          onPress={() => printDocument(renderReceiptDocument(receipt, paperSize))}
        />
        <Button
          flex
          size="small"
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareDocument(renderReceiptDocument(receipt, paperSize), receipt.number)}
        />
      </Row>
    </Row>
  );
}
