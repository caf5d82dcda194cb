import { Op } from 'sequelize';

import type { Role } from '../../domain/enums';
import { ConflictError, ValidationError } from '../../domain/errors';
import { hasRequiredBranches, type StaffChanges } from '../../domain/staffInputs';
import { Staff } from '../../models/Staff';
import { recordAuditEntry } from '../audit/auditLog';
import type { ReadContext, WriteContext } from '../context';
import { getBranch, getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';

export async function assertValidBranches(
  context: ReadContext,
  role: Role,
  branchIds: string[],
): Promise<void> {
  if (!hasRequiredBranches({ role, branchIds })) {
    throw new ValidationError('branch_required', `branchIds must not be empty for role ${role}`);
  }
  for (const branchId of branchIds) await getBranch(context, branchId);
}

async function assertAnotherOwnerExists(context: ReadContext, staffId: string): Promise<void> {
  const ownerCount = await Staff.count({
    where: {
      businessId: context.business.id,
      role: 'owner',
      active: true,
      id: { [Op.ne]: staffId },
    },
    transaction: context.transaction,
  });
  if (ownerCount === 0)
    throw new ConflictError('last_owner', `staff ${staffId} is the last active Owner`);
}

export async function updateStaff(
  context: WriteContext,
  staffId: string,
  changes: StaffChanges,
): Promise<void> {
  const staff = await getOwnedRow(context, Staff, staffId);
  const { role = staff.role, branchIds = staff.branchIds, active = staff.active } = changes;
  if (role !== 'owner' || !active) await assertAnotherOwnerExists(context, staffId);
  await assertValidBranches(context, role, branchIds);

  await recordAuditEntry(
    context,
    { type: 'staff', id: staffId, name: staff.name },
    staff.toJSON(),
    changes,
  );
  await staff.update(changes, { transaction: context.transaction });
  trackChange(context, { type: 'staff', id: staffId });
}
