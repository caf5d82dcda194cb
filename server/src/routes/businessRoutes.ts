import * as businessController from '../controllers/businessController';
import {
  branchChanges,
  branchInput,
  businessChanges,
  businessInput,
} from '../domain/accountInputs';
import { defineRoute } from '../http/route';
import { createBusinessResponse } from '../schemas/accountSchemas';
import { auditPage, auditQuery } from '../schemas/auditSchemas';
import { idParams, idResponse } from '../schemas/commonSchemas';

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
  defineRoute({
    method: 'patch',
    path: '/branches/{id}',
    summary: 'Edit, deactivate or reactivate a branch',
    access: 'manageBusiness',
    params: idParams,
    body: branchChanges,
    controller: businessController.updateBranch,
  }),
  defineRoute({
    method: 'patch',
    path: '/business',
    summary: "Edit the business's details, tax, rounding or receipt text",
    access: 'manageBusiness',
    body: businessChanges,
    controller: businessController.updateBusiness,
  }),
  defineRoute({
    method: 'get',
    path: '/audit-entries',
    summary: 'List changes to prices, fees, roles and settings',
    access: 'manageBusiness',
    query: auditQuery,
    response: auditPage,
    controller: businessController.listAuditEntries,
  }),
  defineRoute({
    method: 'get',
    path: '/business/export',
    summary: "Download all of the business's records and photos",
    access: 'manageBusiness',
    responseFileType: 'application/zip',
    controller: businessController.downloadBusiness,
  }),
];
