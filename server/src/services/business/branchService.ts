import type { BranchInput } from '../../domain/accountInputs';
import { ConflictError } from '../../domain/errors';
import { Branch } from '../../models/Branch';
import type { WriteContext } from '../context';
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
