import { Op } from 'sequelize';

import type { BranchChanges, BranchInput } from '../../domain/accountInputs';
import { ConflictError } from '../../domain/errors';
import { Branch } from '../../models/Branch';
import { recordAuditEntry } from '../audit/auditLog';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';

export async function createBranch(context: WriteContext, input: BranchInput): Promise<Branch> {
  const { business, transaction } = context;
  const sameCodeCount = await Branch.count({
    where: { businessId: business.id, code: input.code },
    transaction,
  });
  if (sameCodeCount > 0) {
    throw new ConflictError('branch_code_taken', `code ${input.code} belongs to another branch`, {
      code: input.code,
    });
  }

  const branch = await Branch.create({ ...input, businessId: business.id }, { transaction });
  trackChange(context, { type: 'branch', id: branch.id, branchId: branch.id });
  return branch;
}

export async function updateBranch(
  context: WriteContext,
  branchId: string,
  changes: BranchChanges,
): Promise<void> {
  const { business, transaction } = context;
  const branch = await getOwnedRow(context, Branch, branchId);
  const otherActiveCount = await Branch.count({
    where: { businessId: business.id, active: true, id: { [Op.ne]: branchId } },
    transaction,
  });
  if (changes.active === false && otherActiveCount === 0) {
    throw new ConflictError('last_branch', `branch ${branchId} is the last active branch`);
  }

  await recordAuditEntry(
    context,
    { type: 'branch', id: branchId, name: branch.name },
    branch.toJSON(),
    changes,
  );
  await branch.update(changes, { transaction });
  trackChange(context, { type: 'branch', id: branchId, branchId });
}
