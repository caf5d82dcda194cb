import { MOVEMENT_REASONS } from '@domain/enums';
import { CASH_FLOW_CLASSES } from '@domain/reports/definitions';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';

import { findEnumValue, getCashClassLabel } from './rowLabels';

const REVERSAL_KINDS = ['void', 'refund', 'reversal'] as const;

/** Words what kind of record it is. An ordinary sale or fee needs no label. */
export function getRecordKindLabel({ type, kind }: Schemas['ReportRecord'], t: TFunction): string {
  if (type === 'movement') {
    const reason = findEnumValue(MOVEMENT_REASONS, kind);
    return reason ? t(`common.movementReasons.${reason}`) : '';
  }
  const cashClass = findEnumValue(CASH_FLOW_CLASSES, kind);
  if (cashClass) return getCashClassLabel(cashClass, t);
  const reversalKind = findEnumValue(REVERSAL_KINDS, kind);
  return reversalKind ? t(`reports.records.kinds.${reversalKind}`) : '';
}
