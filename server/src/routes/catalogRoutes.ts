import * as catalogController from '../controllers/catalogController';
import { itemChangesInput, itemInput } from '../domain/catalog/itemInputs';
import { defineRoute } from '../http/route';
import { idParams, idResponse } from '../schemas/commonSchemas';
import { postingResponse } from '../schemas/stockSchemas';

export const catalogRoutes = [
  defineRoute({
    method: 'post',
    path: '/items',
    summary: 'Create an item; a service or package needs an Owner',
    access: 'manageStock',
    body: itemInput,
    response: postingResponse,
    controller: catalogController.createItem,
  }),
  defineRoute({
    method: 'patch',
    path: '/items/{id}',
    summary: 'Edit, archive or restore an item; a service or package needs an Owner',
    access: 'manageStock',
    params: idParams,
    body: itemChangesInput,
    response: idResponse,
    controller: catalogController.updateItem,
  }),
];
