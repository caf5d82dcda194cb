import * as saleController from '../controllers/saleController';
import { refundInput, voidInput } from '../domain/sales/saleInputs';
import { defineRoute } from '../http/route';
import { idParams } from '../schemas/commonSchemas';
import { salePage, saleQuery, saleWithReversals } from '../schemas/saleSchemas';

export const saleRoutes = [
  defineRoute({
    method: 'get',
    path: '/sales',
    summary: 'List sales, voids and refunds, newest first',
    access: 'sell',
    query: saleQuery,
    response: salePage,
    controller: saleController.listSales,
  }),
  defineRoute({
    method: 'get',
    path: '/sales/{id}',
    summary: 'Read a sale with its void or refunds',
    access: 'sell',
    params: idParams,
    response: saleWithReversals,
    controller: saleController.getSale,
  }),
  defineRoute({
    method: 'post',
    path: '/sales/{id}/void',
    summary: 'Reverse a whole sale',
    access: 'reverseSales',
    params: idParams,
    body: voidInput,
    response: saleWithReversals,
    controller: saleController.voidSale,
  }),
  defineRoute({
    method: 'post',
    path: '/sales/{id}/refunds',
    summary: 'Reverse chosen quantities of a sale',
    access: 'reverseSales',
    params: idParams,
    body: refundInput,
    response: saleWithReversals,
    controller: saleController.refundSale,
  }),
  defineRoute({
    method: 'post',
    path: '/sales/{id}/review',
    summary: "Mark a sale's flags as reviewed",
    access: 'reverseSales',
    params: idParams,
    controller: saleController.markSaleReviewed,
  }),
];
