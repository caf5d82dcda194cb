import { feeRuleInput } from '@domain/charges/doctorFeeInputs';
import { ROLES } from '@domain/enums';
import { CASHIER_SWITCHES, hasPermission } from '@domain/permissions';
import { permissionOverridesSchema } from '@domain/records/businessRecords';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AuditEntry } from '@/api/settings';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

type FieldChange = AuditEntry['changes'][number];

export interface ChangeDescription {
  label: string;
  before: string;
  after: string;
}

const AMOUNT_FIELDS = ['price', 'dailyRate', 'roundingIncrement'];

/** Returns the function that words a logged change. */
export function useChangeDescription(): (change: FieldChange) => ChangeDescription {
  const { t } = useTranslation();
  const format = useFormat();
  const branches = useTable('branch');
  const fieldLabels: Record<string, string> = t('settings.log.fields', { returnObjects: true });

  function describeSwitches(value: unknown): string {
    const cashier = {
      role: 'cashier',
      permissionOverrides: permissionOverridesSchema.parse(value),
    } as const;
    return CASHIER_SWITCHES.filter((permission) => hasPermission(cashier, permission))
      .map((permission) => t(`staff.switches.${permission}`))
      .join(', ');
  }

  function describeFee(value: unknown): string {
    const rule = feeRuleInput.parse(value);
    return rule.feeType === 'fixed' ? format.money(rule.value) : `${format.quantity(rule.value)}%`;
  }

  function describeValue(field: string, value: unknown): string {
    if (value === null) return '';
    if (typeof value === 'boolean') return t(value ? 'settings.log.yes' : 'settings.log.no');
    if (AMOUNT_FIELDS.includes(field)) return format.money(Number(value));
    switch (field) {
      case 'taxRate':
        return `${format.quantity(Number(value))}%`;
      case 'role':
        return t(`common.roles.${z.enum(ROLES).parse(value)}`);
      case 'branchIds':
        return z
          .array(z.string())
          .parse(value)
          .flatMap((id) => branches.get(id)?.name ?? [])
          .join(', ');
      case 'permissionOverrides':
        return describeSwitches(value);
      case 'fee':
        return describeFee(value);
      default:
        return String(value);
    }
  }

  return ({ field, before, after }) => ({
    label: fieldLabels[field] ?? t('settings.log.otherField'),
    before: describeValue(field, before) || t('common.none'),
    after: describeValue(field, after) || t('common.none'),
  });
}
