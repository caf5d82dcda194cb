import * as cashController from '../controllers/cashController';
import {
  cashCategoryChanges,
  cashCategoryInput,
  cashReversalInput,
  payoutInput,
} from '../domain/cash/cashInputs';
import { defineRoute } from '../http/route';
import { cashEntryDetail, openingBalances, shiftDetail } from '../schemas/cashSchemas';
import { idParams, idResponse } from '../schemas/commonSchemas';

export const cashRoutes = [
  defineRoute({
    method: 'get',
    path: '/cash-entries/{id}',
    summary: 'Get a cash entry and the id of its reversal',
    access: 'sell',
    params: idParams,
    response: cashEntryDetail,
    controller: cashController.getCashEntry,
  }),
  defineRoute({
    method: 'get',
    path: '/shifts/{id}',
    summary: 'Get a shift with its sales and cash entries',
    access: 'sell',
    params: idParams,
    response: shiftDetail,
    controller: cashController.getShift,
  }),
  defineRoute({
    method: 'get',
    path: '/branches/{id}/opening-balances',
    summary: "Get a branch's opening balance in each account",
    access: 'manageCash',
    params: idParams,
    response: openingBalances,
    controller: cashController.getOpeningBalances,
  }),
  defineRoute({
    method: 'post',
    path: '/doctor-payouts',
    summary: 'Record a payment of fees to a doctor',
    access: 'manageCash',
    body: payoutInput,
    controller: cashController.recordPayout,
  }),
  defineRoute({
    method: 'post',
    path: '/cash-entries/{id}/reversal',
    summary: 'Reverse a wrong cash entry',
    access: 'manageCash',
    params: idParams,
    body: cashReversalInput,
    controller: cashController.reverseCashEntry,
  }),
  defineRoute({
    method: 'post',
    path: '/shifts/{id}/review',
    summary: "Mark a shift's drawer difference as reviewed",
    access: 'manageCash',
    params: idParams,
    controller: cashController.reviewShift,
  }),
  defineRoute({
    method: 'post',
    path: '/cash-categories',
    summary: 'Add a cash category',
    access: 'manageBusiness',
    body: cashCategoryInput,
    response: idResponse,
    controller: cashController.createCategory,
  }),
  defineRoute({
    method: 'patch',
    path: '/cash-categories/{id}',
    summary: 'Rename, archive or restore a cash category',
    access: 'manageBusiness',
    params: idParams,
    body: cashCategoryChanges,
    controller: cashController.updateCategory,
  }),
];
