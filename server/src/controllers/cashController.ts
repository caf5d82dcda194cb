import type {
  CashCategoryChanges,
  CashCategoryInput,
  CashReversalInput,
  PayoutInput,
} from '../domain/cash/cashInputs';
import type { ControllerRequest } from '../http/route';
import type { IdParams, IdResponse } from '../schemas/commonSchemas';
import * as cashEntryService from '../services/cash/cashEntryService';
import * as categoryService from '../services/cash/categoryService';
import * as shiftService from '../services/cash/shiftService';
import { runWriteTransaction } from '../services/transactions';

export function recordPayout({
  context,
  body,
}: ControllerRequest<{ body: PayoutInput }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    cashEntryService.recordPayout(writeContext, body),
  );
}

export function reverseCashEntry({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: CashReversalInput }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    cashEntryService.reverseCashEntry(writeContext, params.id, body),
  );
}

export function reviewShift({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    shiftService.reviewShift(writeContext, params.id),
  );
}

export function createCategory({
  context,
  body,
}: ControllerRequest<{ body: CashCategoryInput }>): Promise<IdResponse> {
  return runWriteTransaction(context, (writeContext) =>
    categoryService.createCategory(writeContext, body),
  );
}

export function updateCategory({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: CashCategoryChanges }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    categoryService.updateCategory(writeContext, params.id, body),
  );
}
