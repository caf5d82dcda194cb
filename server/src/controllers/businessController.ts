import type { BranchInput, BusinessInput } from '../domain/accountInputs';
import type { ControllerRequest } from '../http/route';
import type { CreateBusinessResponse } from '../schemas/accountSchemas';
import type { IdResponse } from '../schemas/commonSchemas';
import * as branchService from '../services/business/branchService';
import * as businessCreation from '../services/business/createBusiness';
import type { UserContext } from '../services/context';
import { runWriteTransaction } from '../services/transactions';

export function createBusiness({
  context,
  body,
}: ControllerRequest<{ body: BusinessInput }, UserContext>): Promise<CreateBusinessResponse> {
  return businessCreation.createBusiness(context, body);
}

export function createBranch({
  context,
  body,
}: ControllerRequest<{ body: BranchInput }>): Promise<IdResponse> {
  return runWriteTransaction(context, (writeContext) =>
    branchService.createBranch(writeContext, body),
  );
}
