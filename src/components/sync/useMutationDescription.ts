import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { IconName } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecordView } from '@/sync/hooks';

const optionalText = z.string().optional().catch(undefined);
const optionalNumber = z.number().optional().catch(undefined);

/** The fields that help users recognise a write. A rejected payload may be malformed. */
const payloadSummary = z
  .object({
    id: optionalText,
    petId: optionalText,
    number: optionalText,
    name: optionalText,
    note: optionalText,
    text: optionalText,
    diagnosis: optionalText,
    total: optionalNumber,
    amount: optionalNumber,
    lines: z
      .array(z.object({ itemId: z.string(), qty: z.number(), price: z.number() }))
      .optional()
      .catch(undefined),
  })
  .catch({});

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
  const summary = payloadSummary.parse(payload);

  const id = summary.id ?? '';
  const petId = summary.petId ?? view.get('booking', id)?.petId ?? view.get('visit', id)?.petId;
  const namedRecord = view.get('pet', petId ?? id) ?? view.get('customer', id);
  const subject = summary.number ?? summary.name ?? namedRecord?.name;
  const typeKey = `sync.mutationTypes.${type.replaceAll('.', '_')}` as ParseKeys;
  const typeName = t([typeKey, 'sync.otherMutation']);
  const time = format.dateTime(createdAt);
  const amount = summary.total ?? summary.amount;
  const lineTexts = (summary.lines ?? []).map(({ itemId, qty, price }) => {
    const name = (view.get('item', itemId) ?? view.get('room', itemId))?.name;
    return `${format.quantity(qty)} × ${name ?? t('sync.unknownItem')} · ${format.money(price)}`;
  });

  return {
    title: subject ?? typeName,
    caption: subject ? `${typeName} · ${time}` : time,
    icon: ICONS_BY_SUBJECT[type.split('.')[0] ?? ''] ?? 'document-text-outline',
    amount: amount === undefined ? undefined : format.money(amount),
    details: [...lineTexts, summary.diagnosis, summary.text, summary.note].flatMap(
      (text) => text || [],
    ),
  };
}
