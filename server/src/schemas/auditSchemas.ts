import { z } from 'zod';

import { idField } from '../domain/fields';

const AUDIT_SUBJECT_TYPES = ['business', 'branch', 'staff', 'item', 'room', 'doctorFee'] as const;
export type AuditSubjectType = (typeof AUDIT_SUBJECT_TYPES)[number];

export const auditQuery = z.object({
  subjectType: z.enum(AUDIT_SUBJECT_TYPES).optional(),
  cursor: idField.optional().describe("The previous page's nextCursor"),
});
export type AuditQuery = z.infer<typeof auditQuery>;

const auditEntry = z
  .object({
    id: z.string(),
    actorId: z.string(),
    subjectType: z.enum(AUDIT_SUBJECT_TYPES),
    subjectName: z.string(),
    changes: z.array(z.object({ field: z.string(), before: z.unknown(), after: z.unknown() })),
    createdAt: z.string(),
  })
  .meta({ id: 'AuditEntry' });

export const auditPage = z.object({
  entries: z.array(auditEntry),
  nextCursor: z.string().nullable(),
});
export type AuditPage = z.infer<typeof auditPage>;
