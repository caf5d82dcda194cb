import * as stockController from '../controllers/stockController';
import {
  countInput,
  deliveryInput,
  revaluationInput,
  transferInput,
  writeOffInput,
} from '../domain/stock/stockInputs';
import { defineRoute } from '../http/route';
import { idResponse } from '../schemas/commonSchemas';
import {
  movementBody,
  movementListQuery,
  movementListResponse,
  movementParams,
  movementResponse,
} from '../schemas/stockSchemas';

export const stockRoutes = [
  defineRoute({
    method: 'get',
    path: '/stock-movements',
    summary: "List an item's movements, latest first",
    access: 'manageStock',
    query: movementListQuery,
    response: movementListResponse,
    controller: stockController.listMovements,
  }),
  defineRoute({
    method: 'get',
    path: '/stock-movements/{id}',
    summary: 'Get one movement',
    access: 'manageStock',
    params: movementParams,
    response: movementResponse,
    controller: stockController.getMovement,
  }),
  defineRoute({
    method: 'post',
    path: '/stock-movements',
    summary: 'Post one movement of one item',
    access: 'manageStock',
    body: movementBody,
    response: idResponse,
    controller: stockController.postMovement,
  }),
  defineRoute({
    method: 'post',
    path: '/stock/deliveries',
    summary: 'Receive a delivery at cost',
    access: 'manageStock',
    body: deliveryInput,
    response: idResponse,
    controller: stockController.postDelivery,
  }),
  defineRoute({
    method: 'post',
    path: '/stock/counts',
    summary: 'Post the differences that a count found',
    access: 'manageStock',
    body: countInput,
    response: idResponse,
    controller: stockController.postCount,
  }),
  defineRoute({
    method: 'post',
    path: '/stock/write-offs',
    summary: 'Write off stock',
    access: 'manageStock',
    body: writeOffInput,
    response: idResponse,
    controller: stockController.postWriteOff,
  }),
  defineRoute({
    method: 'post',
    path: '/stock/transfers',
    summary: "Move stock to another branch at the source's average cost",
    access: 'manageStock',
    body: transferInput,
    response: idResponse,
    controller: stockController.postTransfer,
  }),
  defineRoute({
    method: 'post',
    path: '/stock/revaluations',
    summary: 'Set the unit cost of the stock on hand',
    access: 'manageStock',
    body: revaluationInput,
    response: idResponse,
    controller: stockController.postRevaluation,
  }),
];
