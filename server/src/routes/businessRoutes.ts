import * as businessController from '../controllers/businessController';
import { branchInput, businessInput } from '../domain/accountInputs';
import { defineRoute } from '../http/route';
import { createBusinessResponse } from '../schemas/accountSchemas';
import { idResponse } from '../schemas/commonSchemas';

export const businessRoutes = [
  defineRoute({
    method: 'post',
    path: '/businesses',
    summary: 'Create a business and become its Owner',
    access: 'user',
    body: businessInput,
    response: createBusinessResponse,
    controller: businessController.createBusiness,
  }),
  defineRoute({
    method: 'post',
    path: '/branches',
    summary: 'Add a branch',
    access: 'manageBusiness',
    body: branchInput,
    response: idResponse,
    controller: businessController.createBranch,
  }),
];
