import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecordView } from '@/sync/hooks';

import { summarizePayload } from './payloadSummary';

const ICONS_BY_SUBJECT: Record<string, IconName> = {
  sale: 'receipt-outline',
  booking: 'calendar-outline',
  customer: 'person-outline',
  pet: 'paw-outline',
  shift: 'cash-outline',
  cashEntry: 'cash-outline',
  visit: 'medkit-outline',
};

export interface DescribedMutation {
  type: string;
  payload?: unknown;
  createdAt: string;
}

export interface MutationDescription {
  title: string;
  caption: string;
  icon: IconName;
  amount: string | undefined;
  /** What the user entered, one line each. */
  details: string[];
}

export function useMutationDescription({
  type,
  payload,
  createdAt,
}: DescribedMutation): MutationDescription {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useRecordView();
  const summary = summarizePayload(payload);

  const id = summary.id ?? '';
  const bookingOrVisit = view.get('booking', id) ?? view.get('visit', summary.visitId ?? id);
  const petId = summary.petId ?? bookingOrVisit?.petId;
  const namedRecord = view.get('pet', petId ?? id) ?? view.get('customer', id);
  const subject = summary.label ?? namedRecord?.name;
  const typeKey = `sync.mutationTypes.${type.replaceAll('.', '_')}` as ParseKeys;
  const typeName = t([typeKey, 'sync.otherMutation']);
  const time = format.dateTime(createdAt);
  const lineTexts = summary.lines.map(({ itemId, qty, price }) => {
    const name = (view.get('item', itemId) ?? view.get('room', itemId))?.name;
    return `${format.quantity(qty)} × ${name ?? t('sync.unknownItem')} · ${format.money(price)}`;
  });

  return {
    title: subject ?? typeName,
    caption: subject ? `${typeName} · ${time}` : time,
    icon: ICONS_BY_SUBJECT[type.split('.')[0] ?? ''] ?? 'document-text-outline',
    amount: summary.amount === undefined ? undefined : format.money(summary.amount),
    details: [...lineTexts, ...summary.texts],
  };
}
