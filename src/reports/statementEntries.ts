import type { Schemas } from '@/api/types';
import { joinDetails } from '@/i18n/joinDetails';

import type { Wording } from './definition';

type Entry = Schemas['DoctorStatementEntry'];
type EntryWording = Pick<Wording, 't' | 'format'>;

export function getEntryTitle({ kind, serviceName, petName }: Entry, { t }: EntryWording): string {
  if (kind === 'payout') return t('reports.fees.payout');
  const title = joinDetails([serviceName, petName]);
  return kind === 'reversal' ? t('reports.fees.reversalOf', { title }) : title;
}

/** How the fee was worked out: "20% of 200,000 × 2". A payout has its note instead. */
export function getEntryRule(entry: Entry, { t, format }: EntryWording): string {
  const { feeType, feeValue, price, qty } = entry;
  if (feeType === null || feeValue === null) return entry.note;

  const rule =
    feeType === 'percent'
      ? t('reports.fees.percentRule', {
          percent: format.percent(feeValue, { maxDecimals: 3 }),
          price: format.amount(price ?? 0),
        })
      : t('reports.fees.fixedRule', { amount: format.amount(feeValue) });
  return qty === null || qty === 1 ? rule : `${rule} × ${format.quantity(qty)}`;
}

export function getEntryState({ kind, chargeState }: Entry, { t }: EntryWording): string {
  return kind === 'accrual' && chargeState ? t(`reports.fees.chargeStates.${chargeState}`) : '';
}
