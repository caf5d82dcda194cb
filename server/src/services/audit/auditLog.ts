import { isDeepStrictEqual } from 'node:util';

import { Op } from 'sequelize';

import { AuditEntry } from '../../models/AuditEntry';
import type { AuditPage, AuditQuery, AuditSubjectType } from '../../schemas/auditSchemas';
import type { ReadContext, WriteContext } from '../context';
import { getOwnedRow } from '../scope';

const PAGE_SIZE = 50;

export interface AuditSubject {
  type: AuditSubjectType;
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

/** Newest first. */
export async function listAuditEntries(
  context: ReadContext,
  { subjectType, cursor }: AuditQuery,
): Promise<AuditPage> {
  const lastEntry = cursor ? await getOwnedRow(context, AuditEntry, cursor) : null;
  const afterCursor = lastEntry && {
    createdAt: { [Op.lte]: lastEntry.createdAt },
    [Op.not]: { createdAt: lastEntry.createdAt, id: { [Op.gte]: lastEntry.id } },
  };
  const entries = await AuditEntry.findAll({
    where: { businessId: context.business.id, ...(subjectType && { subjectType }), ...afterCursor },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_SIZE,
    raw: true,
    transaction: context.transaction,
  });
  return {
    entries: entries.map((entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() })),
    nextCursor: entries[PAGE_SIZE - 1]?.id ?? null,
  };
}
