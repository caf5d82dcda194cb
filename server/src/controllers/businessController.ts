import type {
  BranchChanges,
  BranchInput,
  BusinessChanges,
  BusinessInput,
} from '../domain/accountInputs';
import { sendDownload } from '../http/download';
import type { ControllerRequest } from '../http/route';
import type { CreateBusinessResponse } from '../schemas/accountSchemas';
import type { AuditPage, AuditQuery } from '../schemas/auditSchemas';
import type { IdParams, IdResponse } from '../schemas/commonSchemas';
import * as auditLog from '../services/audit/auditLog';
import * as branchService from '../services/business/branchService';
import * as businessCreation from '../services/business/createBusiness';
import { exportBusiness } from '../services/business/exportBusiness';
import * as settingsService from '../services/business/settingsService';
import type { UserContext } from '../services/context';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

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

export function updateBranch({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: BranchChanges }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    branchService.updateBranch(writeContext, params.id, body),
  );
}

export function updateBusiness({
  context,
  body,
}: ControllerRequest<{ body: BusinessChanges }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    settingsService.updateBusiness(writeContext, body),
  );
}

export function listAuditEntries({
  context,
  query,
}: ControllerRequest<{ query: AuditQuery }>): Promise<AuditPage> {
  return runReadTransaction(context, (readContext) =>
    auditLog.listAuditEntries(readContext, query),
  );
}

export function downloadBusiness({ context, response }: ControllerRequest): Promise<void> {
  return runReadTransaction(context, (readContext) =>
    sendDownload(response, 'pawtally-all-data.zip', exportBusiness(readContext)),
  );
}
