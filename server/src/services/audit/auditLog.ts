import { isDeepStrictEqual } from 'node:util';

import { AuditEntry } from '../../models/AuditEntry';
import type { WriteContext } from '../context';

export interface AuditSubject {
  type: 'business' | 'branch' | 'staff' | 'item' | 'room' | 'doctorFee';
  id: string;
  name: string;
}

type FieldValues = Record<string, unknown>;

/** Logs the fields of `after` that differ from `before`; logs nothing when none does. */
export async function recordAuditEntry(
  context: WriteContext,
  subject: AuditSubject,
  before: FieldValues,
  after: FieldValues,
): Promise<void> {
  const changes = Object.entries(after)
    .filter(([field, value]) => value !== undefined && !isDeepStrictEqual(value, before[field]))
    .map(([field, value]) => ({ field, before: before[field] ?? null, after: value }));
  if (changes.length === 0) return;

  await AuditEntry.create(
    {
      businessId: context.business.id,
      actorId: context.actor.staffId,
      subjectType: subject.type,
      subjectId: subject.id,
      subjectName: subject.name,
      changes,
      createdAt: context.now,
    },
    { transaction: context.transaction },
  );
}
