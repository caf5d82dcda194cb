import * as customerController from '../controllers/customerController';
import * as photoController from '../controllers/photoController';
import { LIMITS } from '../domain/limits';
import { defineRoute } from '../http/route';
import { idParams } from '../schemas/commonSchemas';
import { customerSummaryResponse, segmentQuery, segmentResponse } from '../schemas/customerSchemas';
import { fileBody } from '../schemas/fileSchemas';

export const customerRoutes = [
  defineRoute({
    method: 'get',
    path: '/customers/{id}/summary',
    summary: "Count a customer's visits and spend in the caller's branches",
    access: 'sell',
    params: idParams,
    response: customerSummaryResponse,
    controller: customerController.readSummary,
  }),
  defineRoute({
    method: 'get',
    path: '/marketing/segment',
    summary: "Count the contacts that match a filter, by activity in the caller's branches",
    access: 'exportMarketing',
    query: segmentQuery,
    response: segmentResponse,
    controller: customerController.readSegment,
  }),
  defineRoute({
    method: 'get',
    path: '/marketing/segment/export',
    summary: 'Download the contacts that match a filter',
    access: 'exportMarketing',
    query: segmentQuery,
    responseFileType: 'text/csv',
    controller: customerController.downloadSegment,
  }),
  defineRoute({
    method: 'put',
    path: '/photos/{id}',
    summary: 'Upload a JPEG, PNG or WebP photo; a repeat changes nothing',
    access: 'useMedicalRecords',
    params: idParams,
    maxFileBytes: LIMITS.photoBytes,
    body: fileBody,
    controller: photoController.uploadPhoto,
  }),
  defineRoute({
    method: 'get',
    path: '/photos/{id}',
    summary: 'Download a photo',
    access: 'viewCustomers',
    params: idParams,
    responseFileType: 'image/*',
    controller: photoController.downloadPhoto,
  }),
];
