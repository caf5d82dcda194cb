import * as syncController from '../controllers/syncController';
import { defineRoute } from '../http/route';
import { idParams } from '../schemas/commonSchemas';
import {
  documentedPullResponse,
  documentedPushBody,
  pullQuery,
  pullResponse,
  pushBody,
  pushResponse,
  registerDeviceBody,
  registerDeviceResponse,
} from '../schemas/syncSchemas';

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices',
    summary: 'Register a device and get its sale number prefix',
    access: 'staff',
    body: registerDeviceBody,
    response: registerDeviceResponse,
    controller: syncController.registerDevice,
  }),
  defineRoute({
    method: 'get',
    path: '/sync',
    summary: 'Pull the records that changed after a cursor',
    access: 'staff',
    query: pullQuery,
    response: pullResponse,
    documented: { response: documentedPullResponse },
    controller: syncController.pullChanges,
  }),
  defineRoute({
    method: 'post',
    path: '/sync',
    summary: 'Apply mutations in order, up to the first rejection',
    access: 'staff',
    allowsDeactivatedStaff: true,
    body: pushBody,
    response: pushResponse,
    documented: { body: documentedPushBody },
    controller: syncController.pushMutations,
  }),
  defineRoute({
    method: 'post',
    path: '/rejected-mutations/{id}/record',
    summary: "Apply a rejected mutation with the Owner's permissions",
    access: 'manageBusiness',
    params: idParams,
    controller: syncController.recordRejectedMutation,
  }),
  defineRoute({
    method: 'post',
    path: '/rejected-mutations/{id}/dismiss',
    summary: 'Close a rejected mutation without applying it',
    access: 'manageBusiness',
    params: idParams,
    controller: syncController.dismissRejectedMutation,
  }),
];
