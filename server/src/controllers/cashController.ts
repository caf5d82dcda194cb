import type {
  CashCategoryChanges,
  CashCategoryInput,
  CashReversalInput,
  PayoutInput,
} from '../domain/cash/cashInputs';
import type { ControllerRequest } from '../http/route';
import type { CashEntryDetail, OpeningBalances, ShiftDetail } from '../schemas/cashSchemas';
import type { IdParams, IdResponse } from '../schemas/commonSchemas';
import * as cashEntryService from '../services/cash/cashEntryService';
import * as cashQueries from '../services/cash/cashQueries';
import * as categoryService from '../services/cash/categoryService';
import * as shiftService from '../services/cash/shiftService';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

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

export function getCashEntry({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<CashEntryDetail> {
  return runReadTransaction(context, (readContext) =>
    cashQueries.getEntryDetail(readContext, params.id),
  );
}

export function getShift({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<ShiftDetail> {
  return runReadTransaction(context, (readContext) =>
    cashQueries.getShiftDetail(readContext, params.id),
  );
}

export function getOpeningBalances({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<OpeningBalances> {
  return runReadTransaction(context, (readContext) =>
    cashQueries.sumOpeningBalances(readContext, params.id),
  );
}
