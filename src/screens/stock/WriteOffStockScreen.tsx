import { writeOffInput } from '@domain/stock/stockInputs';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePostWriteOff } from '@/api/stock';
import { DocumentLines } from '@/components/stock/documents/DocumentLines';
import { DocumentScreen } from '@/components/stock/documents/DocumentScreen';
import { useDocumentContext } from '@/components/stock/documents/useDocumentContext';
import { useOutboundLines } from '@/components/stock/documents/useOutboundLines';
import {
  Chip,
  FormDecimalField,
  FormTextField,
  Row,
  useConfirm,
  useZodForm,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';

const COMMON_REASONS = ['expired', 'damaged', 'lost', 'internalUse'] as const;

const schema = writeOffInput.pick({ note: true, lines: true });

export function WriteOffStockScreen({ route }: ScreenProps<'WriteOffStock'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const confirm = useConfirm();
  const postWriteOff = usePostWriteOff();
  const { branch, initialItems } = useDocumentContext(route.params);
  const form = useZodForm(schema, {
    note: '',
    lines: initialItems.map((item) => ({ itemId: item.id, qty: null })),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, note] = useWatch({ control, name: ['lines', 'note'] });
  const { totalValue, warnings } = useOutboundLines(branch.id, lines);

  return (
    <DocumentScreen
      form={form}
      title={t('stock.writeOff.title')}
      branchName={branch.name}
      lineCount={fields.length}
      summary={{ label: t('stock.writeOff.total'), value: money(totalValue) }}
      submitLabel={t('stock.writeOff.submit')}
      successMessage={t('stock.writeOff.done')}
      confirm={() =>
        confirm({
          title: t('stock.writeOff.confirmTitle'),
          message: t('stock.writeOff.confirmMessage', { amount: money(totalValue) }),
          confirmLabel: t('stock.actions.writeOff'),
          destructive: true,
        })
      }
      post={(values) => postWriteOff({ ...values, branchId: branch.id })}
    >
      <FormTextField control={control} name="note" label={t('stock.writeOff.reason')} />
      <Row wrap style={{ rowGap: 0 }}>
        {COMMON_REASONS.map((reason) => {
          const label = t(`stock.writeOff.reasons.${reason}`);
          return (
            <Chip
              key={reason}
              label={label}
              selected={note === label}
              onPress={() =>
                form.setValue('note', label, { shouldDirty: true, shouldValidate: true })
              }
            />
          );
        })}
      </Row>
      <DocumentLines
        branchId={branch.id}
        emptyMessage={t('stock.writeOff.empty')}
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
    </DocumentScreen>
  );
}
