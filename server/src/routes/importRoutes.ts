import * as importController from '../controllers/importController';
import { LIMITS } from '../domain/limits';
import { defineRoute } from '../http/route';
import { fileBody } from '../schemas/fileSchemas';
import {
  customerImportResponse,
  importQuery,
  itemExportQuery,
  itemImportQuery,
  itemImportResponse,
} from '../schemas/importSchemas';

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/imports/items',
    summary: "Preview or import items and one branch's stock from a CSV or XLSX file",
    access: 'manageStock',
    query: itemImportQuery,
    maxFileBytes: LIMITS.importBytes,
    body: fileBody,
    response: itemImportResponse,
    controller: importController.importItemFile,
  }),
  defineRoute({
    method: 'post',
    path: '/imports/customers',
    summary: 'Preview or import customers and their pets from a CSV or XLSX file',
    access: 'manageBusiness',
    query: importQuery,
    maxFileBytes: LIMITS.importBytes,
    body: fileBody,
    response: customerImportResponse,
    controller: importController.importCustomerFile,
  }),
  defineRoute({
    method: 'get',
    path: '/exports/items',
    summary: "Download the catalog with one branch's stock, in the form that the import reads",
    access: 'manageStock',
    query: itemExportQuery,
    responseFileType: 'text/csv',
    controller: importController.downloadItems,
  }),
  defineRoute({
    method: 'get',
    path: '/exports/customers',
    summary: 'Download the customers and their pets, in the form that the import reads',
    access: 'manageBusiness',
    responseFileType: 'text/csv',
    controller: importController.downloadCustomers,
  }),
];
