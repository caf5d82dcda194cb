import { multiplyAmount, sumAmounts } from '@domain/money';
import { calculateRevaluationChange } from '@domain/stock/costing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StockLevel } from '@/components/stock/stockLevels';
import { Card, FormSwitchField, toFiniteNumber } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { ItemForm } from './itemFormModel';

/** Returns the levels whose value a revaluation at `unitCost` would change. */
export function listRevaluableLevels(
  levels: readonly StockLevel[],
  unitCost: number,
): StockLevel[] {
  return levels.filter(
    (level) => level.qty > 0 && calculateRevaluationChange(level, unitCost) !== 0,
  );
}

interface RevaluationOfferProps {
  form: ItemForm;
  initialCost: number | null;
  levels: readonly StockLevel[];
}

export function RevaluationOffer({
  form,
  initialCost,
  levels,
}: RevaluationOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const cost = toFiniteNumber(useWatch({ control: form.control, name: 'cost' }));
  const affectedLevels = listRevaluableLevels(levels, cost);
  if (cost === initialCost || affectedLevels.length === 0) return null;

  const before = sumAmounts(affectedLevels.map((level) => level.value));
  const after = sumAmounts(affectedLevels.map((level) => multiplyAmount(cost, level.qty)));
  return (
    <Card>
      <FormSwitchField
        control={form.control}
        name="revaluesStock"
        label={t('catalog.form.revalue')}
        hint={t('catalog.form.revalueHint', { before: money(before), after: money(after) })}
      />
    </Card>
  );
}
