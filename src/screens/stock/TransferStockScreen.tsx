import { transferInput } from '@domain/stock/stockInputs';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePostTransfer } from '@/api/stock';
import { DocumentLines } from '@/components/stock/documents/DocumentLines';
import { DocumentScreen } from '@/components/stock/documents/DocumentScreen';
import { useDocumentContext } from '@/components/stock/documents/useDocumentContext';
import { useOutboundLines } from '@/components/stock/documents/useOutboundLines';
import { FormDecimalField, FormSelectField, FormTextField, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';

const schema = transferInput.pick({ toBranchId: true, note: true, lines: true });

export function TransferStockScreen({ route }: ScreenProps<'TransferStock'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const postTransfer = usePostTransfer();
  const { branch, initialItems } = useDocumentContext(route.params);
  const destinations = useSession().branches.filter(({ id }) => id !== branch.id);
  const form = useZodForm(schema, {
    toBranchId: destinations.length === 1 ? destinations[0]?.id : '',
    note: '',
    lines: initialItems.map((item) => ({ itemId: item.id, qty: null })),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { totalValue, warnings } = useOutboundLines(
    branch.id,
    useWatch({ control, name: 'lines' }),
  );

  return (
    <DocumentScreen
      form={form}
      title={t('stock.transfer.title')}
      branchName={t('stock.transfer.source', { name: branch.name })}
      lineCount={fields.length}
      summary={{ label: t('stock.transfer.total'), value: money(totalValue) }}
      submitLabel={t('stock.transfer.submit')}
      successMessage={t('stock.transfer.done')}
      post={(values) => postTransfer({ ...values, branchId: branch.id })}
    >
      <FormSelectField
        control={control}
        name="toBranchId"
        label={t('stock.transfer.to')}
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DocumentLines
        branchId={branch.id}
        emptyMessage={t('stock.transfer.empty')}
        lines={fields}
        renderFields={(item, index) => (
          <FormDecimalField
            control={control}
            name={`lines.${index}.qty`}
            label={t('common.quantity')}
            suffix={item.unit}
            warning={warnings[index]}
          />
        )}
        onAdd={(item) => append({ itemId: item.id, qty: null }, { shouldFocus: false })}
        onRemove={remove}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
    </DocumentScreen>
  );
}
